import { randomUUID } from 'node:crypto';
import { appendFileSync, mkdirSync, readFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { uniq } from 'es-toolkit/array';
import { random, round } from 'es-toolkit/math';
import { FIRST_SECTOR_NAME, FIRST_WALL_NAME, newGuideCrag, routeFieldsOf } from '@/domain/crags';
import type { Point } from '@/domain/geo';
import type { Guide, GuideCrag } from '@/domain/guide';
import type { RouteFacts, RouteInput } from '@/domain/routes';
import { writeGuides } from '../../scripts/catalogue/writeGuides';

/** South of the sample valley and of the benchmark's catalogue. */
const GRID = { south: -55, west: -174, rows: 40, columns: 116, latStep: 2, lonStep: 3 };
/** Shares no factor with the number of cells, so it visits them all, each far from the last. */
const STRIDE = 1777;
const TURNS_FILE = '.cache/place-turns';

/** Counts across processes, since parallel tests share one database. Appending to a file is atomic. */
function takeTurn(): number {
  const ticket = randomUUID();
  mkdirSync(dirname(TURNS_FILE), { recursive: true });
  appendFileSync(TURNS_FILE, ticket);
  return readFileSync(TURNS_FILE).lastIndexOf(ticket) / ticket.length;
}

/** A place for one test to have to itself: no other test's is within 150 km. */
export function freshPlace(): Point {
  const cell = (takeTurn() * STRIDE) % (GRID.rows * GRID.columns);
  const near = (degrees: number) => round(degrees + random(0.3), 4);
  return {
    lat: near(GRID.south + (cell % GRID.rows) * GRID.latStep),
    lon: near(GRID.west + Math.floor(cell / GRID.rows) * GRID.lonStep),
  };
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

export const routeInput = (name: string, changes: Partial<RouteInput> = {}): RouteInput => ({
  name,
  type: 'sport',
  grade: '6a',
  lengthM: null,
  pitches: 1,
  bolts: null,
  description: '',
  ...changes,
});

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
    ...routeFieldsOf(routeInput(input.name, input)),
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
