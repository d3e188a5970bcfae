import { clamp, range } from 'es-toolkit/math';
import { distanceBetween, geohashForLocation } from 'geofire-common';
import { z } from 'zod';

const degrees = (subject: string, bound: number) => {
  const message = `${subject} must be a number from −${bound} to ${bound}.`;
  return z.number(message).min(-bound, message).max(bound, message);
};

export const pointSchema = z.object({ lat: degrees('Latitude', 90), lon: degrees('Longitude', 180) });
export type Point = z.infer<typeof pointSchema>;

/** Haversine distance. */
export const kmBetween = (a: Point, b: Point): number => distanceBetween([a.lat, a.lon], [b.lat, b.lon]);

export const wrapLongitude = (lon: number) => ((((lon + 180) % 360) + 360) % 360) - 180;

const AREA_PRECISION = 3;
/** A three-character geohash is this many degrees tall and wide. */
const AREA_DEGREES = 180 / 128;
export const EARTH_RADIUS_KM = 6371;
const RADIANS = Math.PI / 180;

export const areaIdOf = ({ lat, lon }: Point): string => geohashForLocation([lat, lon], AREA_PRECISION);

const cellCentres = (from: number, to: number) =>
  range(Math.floor(from / AREA_DEGREES), Math.floor(to / AREA_DEGREES) + 1).map(
    (cell) => (cell + 0.5) * AREA_DEGREES,
  );

/** Every area that the circle's bounding box touches, across the antimeridian and the poles too. */
export function areaIdsAround(centre: Point, radiusKm: number): string[] {
  const angle = radiusKm / EARTH_RADIUS_KM;
  const latReach = angle / RADIANS;
  const coversPole = Math.abs(centre.lat) + latReach >= 90;
  const lonReach = coversPole ? 180 : Math.asin(Math.sin(angle) / Math.cos(centre.lat * RADIANS)) / RADIANS;
  const lons = cellCentres(centre.lon - lonReach, centre.lon + lonReach).map(wrapLongitude);
  const ids = cellCentres(centre.lat - latReach, centre.lat + latReach).flatMap((lat) =>
    lons.map((lon) => areaIdOf({ lat: clamp(lat, -90, 90), lon })),
  );
  return [...new Set(ids)];
}
