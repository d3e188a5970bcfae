/** The sample valley's ground, as a function of position. Positions are kilometres east and north of its centre. */
import { clamp } from 'es-toolkit/math';
import { createNoise2D } from 'simplex-noise';
import { kmBetween, type Point } from '@/domain/geo';
import { RIVER, VALLEY_CENTRE } from '../../valley/geography';
import { HILLS_RADIUS_KM } from './coverage';

export type Spot = [east: number, north: number];

const KM_PER_LAT = kmBetween(VALLEY_CENTRE, { ...VALLEY_CENTRE, lat: VALLEY_CENTRE.lat + 1 });
const KM_PER_LON = kmBetween(VALLEY_CENTRE, { ...VALLEY_CENTRE, lon: VALLEY_CENTRE.lon + 1 });

export const spotOf = ({ lat, lon }: Point): Spot => [
  (lon - VALLEY_CENTRE.lon) * KM_PER_LON,
  (lat - VALLEY_CENTRE.lat) * KM_PER_LAT,
];
export const placeOf = ([east, north]: Spot): Point => ({
  lat: VALLEY_CENTRE.lat + north / KM_PER_LAT,
  lon: VALLEY_CENTRE.lon + east / KM_PER_LON,
});

let seed = 11;
export const noise = createNoise2D(() => (seed = (seed * 48271) % 2147483647) / 2147483647);

function smoothStep(value: number, from: number, to: number) {
  const share = clamp((value - from) / (to - from), 0, 1);
  return share * share * (3 - 2 * share);
}

const BENDS = RIVER.map(spotOf);
const [[, FIRST_BEND] = [0, 0], [, SECOND_BEND] = [0, 0]] = BENDS;

/** Past its last given bends the river wanders on, south-west to north-east. */
function bendEast(bend: number) {
  const known = clamp(bend, 0, BENDS.length - 1);
  return (BENDS[known]?.[0] ?? 0) + (known - bend) * 0.45 + Math.sin((known - bend) * 1.1) * 0.7;
}

/** How far east the river is at a northing: a Catmull-Rom spline through its bends. */
export function riverEast(north: number) {
  const along = (north - FIRST_BEND) / (SECOND_BEND - FIRST_BEND);
  const bend = Math.floor(along);
  const t = along - bend;
  const [a, b, c, d] = [bendEast(bend - 1), bendEast(bend), bendEast(bend + 1), bendEast(bend + 2)];
  return b + (t * (c - a + t * (2 * a - 5 * b + 4 * c - d + t * (3 * (b - c) + d - a)))) / 2;
}

/** A side valley, from the northing where it meets the river up to its head. */
function dale(name: string, mouthNorth: number, [headEast, headNorth]: Spot) {
  const mouthEast = riverEast(mouthNorth);
  const shareAt = (east: number) => clamp((east - mouthEast) / (headEast - mouthEast), 0, 1);
  const eastAt = (share: number) => mouthEast + (headEast - mouthEast) * share;
  const northAt = (share: number) => {
    const km = eastAt(share) - mouthEast;
    return (
      mouthNorth + (headNorth - mouthNorth) * share + Math.sin(km * 1.3) * 0.22 + Math.sin(km * 3.7) * 0.06
    );
  };
  return { name, shareAt, eastAt, northAt };
}

export const DALES = [
  dale('Mill Beck', -0.9, [8, 1.7]),
  dale('Owl Gill', -2.4, [-5.5, -2.3]),
  dale('Fleece Water', 2.6, [-12, 4.2]),
  dale('Abbot’s Beck', -3.9, [14, -4.2]),
  dale('Kiln Beck', -6.7, [6, -7]),
  dale('Ferry Gill', 5.6, [7, 6.6]),
  dale('Signal Beck', -8, [-12, -9.8]),
  dale('Otter Water', -13.2, [-9, -16]),
  dale('Tor Burn', 9.6, [-14, 11]),
  dale('Falcon Gill', 16.6, [11, 18]),
  dale('Thunder Burn', 18.8, [-3, 21.5]),
];

/** Kilometres from the nearest valley floor. A dale's floor counts as farther towards its head, so it climbs. */
function kmFromFloor(east: number, north: number) {
  const softness = 0.45;
  let nearness = Math.exp(-Math.abs(east - riverEast(north)) / softness);
  for (const { shareAt, eastAt, northAt } of DALES) {
    const share = shareAt(east);
    const km = Math.sqrt((east - eastAt(share)) ** 2 + (north - northAt(share)) ** 2);
    nearness += Math.exp(-(km + 0.15 + share * share * 1.1) / softness);
  }
  return Math.max(0, -Math.log(nearness) * softness);
}

/** 1 among the hills, and 0 on the plain around them. */
export const hilliness = (east: number, north: number) =>
  smoothStep(
    Math.sqrt(east * east + north * north) + (noise(east / 17, north / 17) + 1) * 5,
    HILLS_RADIUS_KM,
    HILLS_RADIUS_KM - 16,
  );

const ridge = (east: number, north: number) => 1 - Math.sqrt(noise(east, north) ** 2 + 0.01);

export const FLOOR_METRES = 310;

export function metresAt(east: number, north: number) {
  const [x, y] = [
    east + noise(east / 3, north / 3 + 40) * 0.35,
    north + noise(east / 3 + 70, north / 3) * 0.35,
  ];
  const massif = 520 + noise(x / 19, y / 19) * 220 + ridge(x / 9, y / 11) ** 2 * 520;
  const spurs = ridge(x / 3.4, y / 3.4) * 190 + noise(x / 1.2, y / 1.2) * 34 + noise(x / 0.45, y / 0.45) * 8;
  const km = kmFromFloor(east, north);
  const rise = (km * km) / (km * km + 2.2);
  return FLOOR_METRES + hilliness(east, north) * (massif * rise + spurs * Math.sqrt(rise));
}
