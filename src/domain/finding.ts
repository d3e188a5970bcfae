import { sumBy } from 'es-toolkit/math';
import type { CragDigest } from './area';
import { type Filters, isNarrowed, passes } from './filters';
import type { PlacedCrag } from './nearness';
import type { RouteFacts, RouteType } from './routes';

/** Lower ranks come first, and equal ones nearest first. */
export interface RankedRoute {
  route: RouteFacts;
  rank: number;
}

/** What a name in the search box matched, by crag id. */
export interface NameHits {
  cragRanks: ReadonlyMap<string, number>;
  routes: ReadonlyMap<string, RankedRoute[]>;
}

/** Some of the user's routes, by crag id. */
export type RouteMarks = ReadonlyMap<string, ReadonlySet<string>>;

export interface Search {
  filters: Filters;
  nameHits: NameHits | null;
  savedCragIds: ReadonlySet<string>;
  savedRoutes: RouteMarks;
  sentRoutes: RouteMarks;
  /** A crag's routes, if its guide is loaded. */
  routesAt(cragId: string): RouteFacts[] | undefined;
}

export interface CragMatch extends PlacedCrag {
  /** Past the distance filter, where only a name or Saved reaches. */
  far: boolean;
  /** The routes that match. */
  byType: Record<RouteType, number>;
  /** The cards that it puts in the list: one in Crags, its matching routes in Routes. */
  count: number;
  /** No card of this crag stands before this place in the list. */
  order: number;
}

export interface RouteResult extends CragMatch {
  route: RouteFacts;
}

/** Near before far, then by rank, then by distance, as one number. */
const orderOf = (far: boolean, rank: number, km: number) => (far ? 1e9 : 0) + rank * 1e5 + km;

function rankOf(
  sort: Filters['sort'],
  { type, gradeIndex }: { type: RouteType; gradeIndex: number },
  stars: number | null,
) {
  if (sort === 'distance') return 0;
  if (sort === 'stars') return -Math.round((stars ?? 0) * 10);
  // Boulder grades are not comparable with roped ones, so boulders follow as a run of their own.
  return (type === 'boulder' ? 100 : 0) + (sort === 'easiest' ? gradeIndex : -gradeIndex);
}
const UNGRADED_RANK = 999;

function matchingRoutes(search: Search, cragId: string): RankedRoute[] | undefined {
  const { filters, nameHits } = search;
  const savedOnly = filters.savedOnly && filters.view === 'routes';
  const saved = search.savedRoutes.get(cragId);
  const sent = filters.unclimbedOnly ? search.sentRoutes.get(cragId) : undefined;
  const matches = (route: RouteFacts) =>
    passes(filters, route) && !sent?.has(route.id) && (!savedOnly || saved?.has(route.id));
  if (nameHits && filters.view === 'routes') {
    const hits = nameHits.routes.get(cragId) ?? [];
    return isNarrowed(filters) || savedOnly || sent ? hits.filter(({ route }) => matches(route)) : hits;
  }
  return search
    .routesAt(cragId)
    ?.filter(matches)
    .map((route) => ({ route, rank: rankOf(filters.sort, route, route.stars) }));
}

/** A crag's counts cannot tell which of its routes the user has saved or sent, so its guide is needed. */
export const needsGuide = (
  { filters, savedRoutes, sentRoutes }: Pick<Search, 'filters' | 'savedRoutes' | 'sentRoutes'>,
  cragId: string,
): boolean =>
  (filters.unclimbedOnly && sentRoutes.has(cragId)) || (filters.savedOnly && savedRoutes.has(cragId));

/** The crag's matching routes in groups: from its counts wherever those are enough. */
function matchingGroups(search: Search, crag: CragDigest) {
  const { filters, nameHits } = search;
  const handPicked = filters.view === 'routes' && (nameHits !== null || filters.savedOnly);
  const routes = handPicked || needsGuide(search, crag.id) ? matchingRoutes(search, crag.id) : undefined;
  if (routes || handPicked)
    return (routes ?? []).map(({ route, rank }) => ({ type: route.type, count: 1, rank }));
  return crag.tallies
    .filter((tally) => passes(filters, tally))
    .map((tally) => ({
      type: tally.type,
      count: tally.count,
      rank: rankOf(filters.sort, tally, crag.topStars),
    }));
}

function isCandidate({ filters, nameHits, savedCragIds, savedRoutes }: Search, cragId: string, far: boolean) {
  const [named, saved] =
    filters.view === 'crags' ? [nameHits?.cragRanks, savedCragIds] : [nameHits?.routes, savedRoutes];
  if (named && !named.has(cragId)) return false;
  return filters.savedOnly ? saved.has(cragId) : !far || named !== undefined;
}

/** The crags with something to show, in list order. The list and the map's pins both come from these. */
export function findMatches(search: Search, crags: readonly PlacedCrag[]): CragMatch[] {
  const { filters, nameHits } = search;
  const matches: CragMatch[] = [];
  for (const { crag, km } of crags) {
    const far = km > filters.maxKm;
    if (!isCandidate(search, crag.id, far)) continue;
    const groups = matchingGroups(search, crag);
    const showsBare = filters.view === 'crags' && crag.tallies.length === 0 && !isNarrowed(filters);
    if (groups.length === 0 && !showsBare) continue;

    const byType = { boulder: 0, sport: 0, trad: 0 };
    let rank = filters.sort === 'distance' ? 0 : UNGRADED_RANK;
    groups.forEach((group, at) => {
      byType[group.type] += group.count;
      rank = at === 0 ? group.rank : Math.min(rank, group.rank);
    });
    if (filters.view === 'crags') rank = nameHits?.cragRanks.get(crag.id) ?? rank;
    const count = filters.view === 'crags' ? 1 : routesIn(byType);
    matches.push({ crag, km, far, byType, count, order: orderOf(far, rank, km) });
  }
  return matches.sort((a, b) => a.order - b.order || (a.crag.id < b.crag.id ? -1 : 1));
}

/** Whether the crags' counts are all that the list needs: no guide, no logbook and no saves. */
export const isAnsweredByCounts = ({ view, savedOnly, unclimbedOnly }: Filters) =>
  view === 'crags' && !savedOnly && !unclimbedOnly;

/** The first `wanted` matches. Nearest first, it looks past the nearest crags only if some of those fail. */
export function findByCounts(filters: Filters, crags: readonly PlacedCrag[], wanted: number) {
  const unmarked = { savedCragIds: new Set<string>(), savedRoutes: new Map(), sentRoutes: new Map() };
  const search = { ...unmarked, filters, nameHits: null, routesAt: () => undefined };
  const reach =
    filters.sort === 'distance' ? Float64Array.from(crags, ({ km }) => km).sort()[wanted - 1] : undefined;
  const nearest = findMatches(search, reach === undefined ? [] : crags.filter(({ km }) => km <= reach));
  return (nearest.length >= wanted ? nearest : findMatches(search, crags)).slice(0, wanted);
}

export const routesIn = ({ boulder, sport, trad }: CragMatch['byType']) => boulder + sport + trad;

export const cardsIn = (matches: readonly CragMatch[]) => sumBy(matches, ({ count }) => count);

/**
 * The first `wanted` route cards, looking into as few guides as it takes to be sure of their order.
 * It stops short at a guide that is not loaded, unless told to skip those. `cragsUsed` is how many
 * of the matches it looked into.
 */
export function leadingRoutes(
  search: Search,
  matches: readonly CragMatch[],
  wanted: number,
  skipMissing = false,
) {
  const gathered: { match: CragMatch; route: RouteFacts; order: number }[] = [];
  const certainBefore = (next?: CragMatch) => gathered.filter(({ order }) => !next || order <= next.order);
  let used = 0;
  let checkAt = wanted;
  for (const match of matches) {
    if (gathered.length >= checkAt) {
      if (certainBefore(match).length >= wanted) break;
      checkAt = gathered.length * 1.5;
    }
    const routes = matchingRoutes(search, match.crag.id);
    if (!routes && !skipMissing) break;
    for (const { route, rank } of routes ?? [])
      gathered.push({ match, route, order: orderOf(match.far, rank, match.km) });
    used++;
  }
  const results = certainBefore(matches[used])
    .sort((a, b) => a.order - b.order)
    .slice(0, wanted)
    .map(({ match, route }): RouteResult => ({ ...match, route }));
  return { results, cragsUsed: used };
}
