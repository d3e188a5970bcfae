import { useEffect } from 'react';
import type { RankedRoute } from '@/domain/finding';
import type { PlacedCrag } from '@/domain/nearness';
import type { RouteFacts } from '@/domain/routes';
import { foldName, indexByName, nameRank } from '@/domain/search';

/** Gives a list's search by name, indexing it on first use and for as long as the list lives. */
function indexer<Item>(nameOf: (item: Item) => string) {
  const build = (items: readonly Item[]) =>
    indexByName(items.map((item) => ({ item, name: nameOf(item), folded: foldName(nameOf(item)) })));
  const indexes = new WeakMap<readonly Item[], ReturnType<typeof build>>();
  return (items: readonly Item[]) => {
    const find = indexes.get(items) ?? build(items);
    indexes.set(items, find);
    return find;
  };
}

const cragIndexOf = indexer<PlacedCrag>(({ crag }) => crag.name);
const routeIndexOf = indexer<RouteFacts>(({ name }) => name);

export function cragRanksFor(text: string, crags: readonly PlacedCrag[]) {
  const foldedText = foldName(text);
  return new Map(
    cragIndexOf(crags)(text).map(({ item, folded }) => [item.crag.id, nameRank(folded, foldedText)]),
  );
}

export function routeHitsFor(text: string, routeLists: readonly RouteFacts[][]) {
  const foldedText = foldName(text);
  const byCrag = new Map<string, RankedRoute[]>();
  for (const routes of routeLists) {
    for (const { item: route, folded } of routeIndexOf(routes)(text)) {
      const hit = { route, rank: nameRank(folded, foldedText) };
      const hits = byCrag.get(route.cragId);
      if (hits) hits.push(hit);
      else byCrag.set(route.cragId, [hit]);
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
      routeIndexOf(routes);
      next = setTimeout(warm, 0, at + 1);
    }
    let next = setTimeout(warm, AFTER_FIRST_PAINT_MS, 0);
    return () => clearTimeout(next);
  }, [routeLists]);
}
