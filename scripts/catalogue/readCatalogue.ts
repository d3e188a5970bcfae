import { z } from 'zod';
import { expectRoom, FIRST_WALL_NAME } from '@/domain/crags';
import type { Point } from '@/domain/geo';
import { nameSchema } from '@/domain/limits';
import { parseOrRefuse, Refusal } from '@/domain/refusal';
import { type RouteInput, routeInputSchema } from '@/domain/routes';
import { readTable } from '../lib/table';
import { countCell, cragIdCell, metresCell, pointCells } from './cells';

export type RouteRow = Omit<RouteInput, 'description'> & { wall: string };

/** A crag as a catalogue's files have it. */
export interface Listing extends Point {
  /** Its `crag_id`, which means something only within its own catalogue. */
  sourceId: string;
  name: string;
  routes: RouteRow[];
}

const CRAGS = {
  required: ['crag_id', 'name', 'lat', 'lon'],
  row: z.object({ crag_id: cragIdCell, name: nameSchema, ...pointCells }),
};

const ROUTES = {
  required: ['crag_id', 'name', 'type', 'grade'],
  row: z.object({
    crag_id: cragIdCell,
    wall: z
      .string()
      .transform((name) => name || FIRST_WALL_NAME)
      .pipe(nameSchema),
    name: z.string(),
    type: z.string().toLowerCase(),
    grade: z.string(),
    length_m: metresCell,
    pitches: countCell,
    bolts: countCell,
  }),
};

export const wallKeyOf = (name: string) => name.toLowerCase();

/** Reads both files whole, so that a bad one is refused before anything is written. */
export function readCatalogue(cragsFile: string, routesFile: string) {
  const found = new Map<string, { listing: Listing; line: number; walls: Set<string> }>();

  const skippedCrags = readTable(cragsFile, CRAGS, ({ crag_id: sourceId, ...crag }, line) => {
    const first = found.get(sourceId);
    if (first) throw new Refusal(`Line ${first.line} already has the crag_id “${sourceId}”.`);
    found.set(sourceId, { listing: { sourceId, ...crag, routes: [] }, line, walls: new Set() });
  });
  if (found.size === 0) {
    const cause = skippedCrags.slice(0, 1).map(({ line, reason }) => ` Line ${line}: ${reason}`);
    throw new Refusal(`${cragsFile}: It holds no crag that can be imported.${cause.join('')}`);
  }

  const skippedRoutes = readTable(routesFile, ROUTES, (row) => {
    const crag = found.get(row.crag_id);
    if (!crag) throw new Refusal(`No crag has the crag_id “${row.crag_id}”.`);
    const typed = { ...row, lengthM: row.length_m, pitches: row.pitches ?? 1, description: '' };
    const { description, ...route } = parseOrRefuse(routeInputSchema, typed);
    expectRoom('routes', crag.listing.routes.length);
    if (!crag.walls.has(wallKeyOf(row.wall))) expectRoom('walls', crag.walls.size);
    crag.walls.add(wallKeyOf(row.wall));
    crag.listing.routes.push({ wall: row.wall, ...route });
  });

  return {
    listings: [...found.values()].map(({ listing }) => listing),
    skipped: skippedCrags.concat(skippedRoutes),
    lineOf: ({ sourceId }: Listing) => found.get(sourceId)?.line ?? 0,
  };
}
