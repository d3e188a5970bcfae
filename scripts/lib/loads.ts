import { range } from 'es-toolkit/math';

const LOADS_AT_ONCE = 4;

function* loadsOf<Item>(items: Item[], shareOf: (item: Item) => number) {
  let load: Item[] = [];
  let filled = 0;
  for (const item of items) {
    load.push(item);
    filled += shareOf(item);
    if (filled < 1) continue;
    yield load;
    [load, filled] = [[], 0];
  }
  if (load.length > 0) yield load;
}

/** Works through items a few loads at a time. `shareOf` says how much of a load an item fills, from 0 to 1. */
export async function inLoads<Item>(
  items: Item[],
  shareOf: (item: Item) => number,
  work: (load: Item[]) => Promise<void>,
) {
  const loads = loadsOf(items, shareOf);
  await Promise.all(
    range(LOADS_AT_ONCE).map(async () => {
      for (const load of loads) await work(load);
    }),
  );
}
