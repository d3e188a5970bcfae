import { round } from 'es-toolkit/math';
import type { Feature, FeatureCollection, GeoJsonProperties, Geometry, Position } from 'geojson';
import { EARTH_RADIUS_KM, type Point, wrapLongitude } from '@/domain/geo';

export const RADIANS = Math.PI / 180;

export const positionOf = ({ lat, lon }: Point): [number, number] => [lon, lat];

/** A map that has been panned round the world reports longitudes beyond 180. */
export const pointAt = ([lon = 0, lat = 0]: Position): Point => ({ lat, lon: wrapLongitude(lon) });

export const toNearestMetre = ({ lat, lon }: Point): Point => ({ lat: round(lat, 5), lon: round(lon, 5) });

export const featureOf = (geometry: Geometry, properties: GeoJsonProperties = {}): Feature => ({
  type: 'Feature',
  geometry,
  properties,
});

export const pointFeature = (point: Point, properties?: GeoJsonProperties) =>
  featureOf({ type: 'Point', coordinates: positionOf(point) }, properties);

export const collectionOf = (features: Feature[]): FeatureCollection => ({
  type: 'FeatureCollection',
  features,
});

export const keysOf = (features: Pick<Feature, 'properties'>[]): string[] =>
  features.flatMap(({ properties }) => properties?.key ?? []);

/** Where a great circle leads. The longitude is left unwrapped, so that a shape stays whole at the antimeridian. */
export function travel(from: Point, bearing: number, km: number): Point {
  const [lat, course, arc] = [from.lat * RADIANS, bearing * RADIANS, km / EARTH_RADIUS_KM];
  const sinLat = Math.sin(lat) * Math.cos(arc) + Math.cos(lat) * Math.sin(arc) * Math.cos(course);
  const east = Math.atan2(
    Math.sin(course) * Math.sin(arc) * Math.cos(lat),
    Math.cos(arc) - Math.sin(lat) * sinLat,
  );
  return { lat: Math.asin(sinLat) / RADIANS, lon: from.lon + east / RADIANS };
}
