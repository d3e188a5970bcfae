import { useEffect } from 'react';
import type { PlacedCrag, RankedRoute } from '@/domain/finding';
import type { RouteFacts } from '@/domain/routes';
import { foldName, indexByName, nameRank } from '@/domain/search';

/** Searches a list by name, indexing it on first use and for as long as the list lives. */
function rankedSearch<Item>(nameOf: (item: Item) => string) {
  const build = (items: readonly Item[]) =>
    indexByName(items.map((item) => ({ item, name: nameOf(item), folded: foldName(nameOf(item)) })));
  const indexes = new WeakMap<readonly Item[], ReturnType<typeof build>>();
  return (items: readonly Item[], text: string) => {
    const find = indexes.get(items) ?? build(items);
    indexes.set(items, find);
    const foldedText = foldName(text);
    return find(text).map(({ item, folded }) => ({ item, rank: nameRank(folded, foldedText) }));
  };
}

const searchCrags = rankedSearch<PlacedCrag>(({ crag }) => crag.name);
const searchRoutes = rankedSearch<RouteFacts>(({ name }) => name);

export const cragRanksFor = (text: string, crags: readonly PlacedCrag[]) =>
  new Map(searchCrags(crags, text).map(({ item, rank }) => [item.crag.id, rank]));

export function routeHitsFor(text: string, routeLists: readonly RouteFacts[][]) {
  const byCrag = new Map<string, RankedRoute[]>();
  for (const routes of routeLists) {
    for (const { item: route, rank } of searchRoutes(routes, text)) {
      const hits = byCrag.get(route.cragId);
      if (hits) hits.push({ route, rank });
      else byCrag.set(route.cragId, [{ route, rank }]);
    }
  }
  return byCrag;
}

const AFTER_FIRST_PAINT_MS = 400;

/** Indexes one crag at a time between frames, so that the first keystroke finds the work done. */
export function useIndexWarmUp(routeLists: readonly RouteFacts[][]) {
  useEffect(() => {
    function warm(at: number) {
      const routes = routeLists[at];
      if (!routes) return;
      searchRoutes(routes, '');
      next = setTimeout(warm, 0, at + 1);
    }
    let next = setTimeout(warm, AFTER_FIRST_PAINT_MS, 0);
    return () => clearTimeout(next);
  }, [routeLists]);
}
