import { randomUUID } from 'node:crypto';
import { uniq } from 'es-toolkit/array';
import { random, round } from 'es-toolkit/math';
import { FIRST_SECTOR_NAME, FIRST_WALL_NAME, newGuideCrag, routeFieldsOf } from '@/domain/crags';
import { kmBetween, type Point } from '@/domain/geo';
import type { Guide, GuideCrag } from '@/domain/guide';
import type { RouteFacts, RouteInput } from '@/domain/routes';
import { writeGuides } from '../../scripts/catalogue/writeGuides';

const PLACES_APART_KM = 150;
const handedOut: Point[] = [];

/** A random place south of the sample valley and the benchmark's catalogue, for one test to have to itself. */
export function freshPlace(): Point {
  const place = { lat: round(random(-65, 25), 4), lon: round(random(-175, 175), 4) };
  if (handedOut.some((other) => kmBetween(place, other) < PLACES_APART_KM)) return freshPlace();
  handedOut.push(place);
  return place;
}

interface RouteSeed extends Partial<RouteInput> {
  name: string;
  wall?: string;
  stars?: number | null;
}

interface CragSeed extends Partial<Omit<GuideCrag, 'id' | 'lat' | 'lon'>> {
  at?: Point;
  stewardId?: string;
  routes?: readonly RouteSeed[];
}

const PLAIN_ROUTE = {
  type: 'sport',
  grade: '6a',
  lengthM: null,
  pitches: 1,
  bolts: null,
  description: '',
} as const;

/** Puts a crag straight into the emulators. Its routes come back in the order given. */
export async function seedCrag(seed: CragSeed = {}) {
  const { name = 'Test Crag', at = freshPlace(), stewardId, routes: routeSeeds = [], ...details } = seed;
  const crag: GuideCrag = {
    ...newGuideCrag(randomUUID(), { name, lat: at.lat, lon: at.lon }, stewardId),
    ...details,
  };
  const wallNames = uniq(routeSeeds.map(({ wall = FIRST_WALL_NAME }) => wall));
  const sectorIdOn = (wall: string) => `sector-${Math.max(wallNames.indexOf(wall), 0)}`;
  const routes = routeSeeds.map(({ wall = FIRST_WALL_NAME, stars = null, ...input }): RouteFacts => ({
    ...routeFieldsOf({ ...PLAIN_ROUTE, ...input }),
    id: randomUUID(),
    cragId: crag.id,
    sectorId: sectorIdOn(wall),
    stars,
  }));
  const walls = (wallNames.length > 0 ? wallNames : [FIRST_WALL_NAME]).map((wall, index) => {
    const id = sectorIdOn(wall);
    const sector = { id, name: FIRST_SECTOR_NAME, routes: routes.filter(({ sectorId }) => sectorId === id) };
    return { id: `wall-${index}`, name: wall, topoPhotoKey: null, sectors: [sector] };
  });
  const guide: Guide = { crag, walls };
  await writeGuides([guide], stewardId);
  return { crag, routes, guide, at, wallId: 'wall-0', sectorId: 'sector-0' };
}
