import { inWaves } from './waves';

test.each([
  ['small crags travel by the dozen', Array(100).fill(18), [60, 40]],
  ['large ones a few at a time', [600, 600, 600, 600], [2, 2]],
  ['one at the limit of routes alone', [5, 2000, 5], [1, 1, 1]],
  ['those of unknown size by tens', Array(12).fill(null), [10, 2]],
])('%s', (_, routeCounts, sizes) => {
  const ids = routeCounts.map((__, at) => `crag-${at}`);
  const listed = ids.flatMap((id, at) =>
    routeCounts[at] ? { id, tallies: [{ count: routeCounts[at] }] } : [],
  );
  const waves = inWaves(ids, listed);
  expect([waves.map(({ length }) => length), waves.flat()]).toEqual([sizes, ids]);
});
