/**
 * Rows have no ids, so each imported crag keeps a ledger of all the rows it ever had. A row's place in the
 * ledger is its route's id, and comparing with the ledger tells a changed file from a steward's correction.
 */
import { groupBy, uniqBy } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { FIRST_SECTOR_NAME, FIRST_WALL_NAME, newGuideCrag, routeFieldsOf } from '@/domain/crags';
import { kmBetween } from '@/domain/geo';
import type { Guide, GuideWall } from '@/domain/guide';
import type { RouteFacts } from '@/domain/routes';
import { foldName } from '@/domain/search';
import { type Listing, type RouteRow, wallKeyOf } from './readCatalogue';

/** Its walls and routes only ever grow at the end. */
export interface Ledger extends Listing {
  walls: string[];
}

const SAME_SPOT_KM = 1;

/** Catalogues reuse each other's `crag_id`s, so two of name, position and routes must agree as well. */
export function isSameCrag(known: Listing, listing: Listing): boolean {
  if (known.sourceId !== listing.sourceId) return false;
  const sameName = foldName(known.name) === foldName(listing.name);
  const sameSpot = kmBetween(known, listing) <= SAME_SPOT_KM;
  if (sameName === sameSpot) return sameName;
  const knownNames = new Set(known.routes.map(({ name }) => name));
  const shared = new Set(listing.routes.map(({ name }) => name).filter((name) => knownNames.has(name)));
  return shared.size > Math.min(knownNames.size, listing.routes.length) / 2;
}

const fieldsOf = ({ wall, ...route }: RouteRow) => routeFieldsOf({ ...route, description: '' });

const namesakeKeyOf = (row: RouteRow) => `${wallKeyOf(row.wall)}\n${foldName(row.name)}`;

export const ROUTE_TRAITS = ['name', 'type', 'lengthM', 'pitches', 'bolts'] as const;

const graded = (row: RouteRow, place: number) => ({ row, place, gradeIndex: fieldsOf(row).gradeIndex });
type Graded = ReturnType<typeof graded>;

/** Between namesakes on one wall, any other difference counts for more than a change of grade. */
function unlikeness(a: Graded, b: Graded): number {
  const differences = ROUTE_TRAITS.filter((trait) => a.row[trait] !== b.row[trait]);
  return (
    differences.length * 100 + Math.abs(a.gradeIndex - b.gradeIndex) + Number(a.row.grade !== b.row.grade)
  );
}

/** Pairs rows with their namesakes in the ledger, the most alike first. The rows left over are new. */
function enterRoutes(known: RouteRow[], rows: RouteRow[]): RouteRow[] {
  if (known.length === 0 || isEqual(known, rows)) return rows;
  const namesakes = groupBy(known.map(graded), ({ row }) => namesakeKeyOf(row));
  const pairs = rows
    .map(graded)
    .flatMap((next) =>
      (namesakes[namesakeKeyOf(next.row)] ?? []).map((old) => ({ old, next, cost: unlikeness(old, next) })),
    );

  const replacements = new Map<number, RouteRow>();
  const paired = new Set<number>();
  for (const { old, next } of pairs.sort((a, b) => a.cost - b.cost)) {
    if (replacements.has(old.place) || paired.has(next.place)) continue;
    replacements.set(old.place, next.row);
    paired.add(next.place);
  }
  return [
    ...known.map((row, place) => replacements.get(place) ?? row),
    ...rows.filter((_, place) => !paired.has(place)),
  ];
}

export function enterListing(listing: Listing, known?: Ledger): Ledger {
  const walls = uniqBy([...(known?.walls ?? []), ...listing.routes.map(({ wall }) => wall)], wallKeyOf);
  return {
    ...listing,
    walls: walls.length > 0 ? walls : [FIRST_WALL_NAME],
    routes: enterRoutes(known?.routes ?? [], listing.routes),
  };
}

export const routeIdAt = (cragId: string, place: number) => cragId + place.toString(36);

/** The crag as its ledger alone would have it, with one sector on each wall. */
export function guideOf(cragId: string, { name, lat, lon, walls, routes }: Ledger): Guide {
  const onWall = new Map(walls.map((wall): [string, [number, RouteRow][]] => [wallKeyOf(wall), []]));
  for (const entry of routes.entries()) onWall.get(wallKeyOf(entry[1].wall))?.push(entry);

  const wallAt = (wall: string, index: number): GuideWall => {
    const sectorId = `s${index}`;
    const routes = (onWall.get(wallKeyOf(wall)) ?? []).map(([place, row]): RouteFacts => ({
      id: routeIdAt(cragId, place),
      cragId,
      sectorId,
      stars: null,
      ...fieldsOf(row),
    }));
    return {
      id: `w${index}`,
      name: wall,
      topoPhotoKey: null,
      sectors: [{ id: sectorId, name: FIRST_SECTOR_NAME, routes }],
    };
  };
  return { crag: newGuideCrag(cragId, { name, lat, lon }), walls: walls.map(wallAt) };
}
