import fc from 'fast-check';
import { cragPyramid, isInBand } from './cragPyramid';
import { TOP_GRADE_INDEX } from './grades';
import { ROUTE_TYPES } from './routes';

const EUROPE = { route: 'french', boulder: 'font' };
const AMERICA = { route: 'yds', boulder: 'v' };
const TALLIES = [
  { type: 'sport', gradeIndex: 10, count: 4 },
  { type: 'trad', gradeIndex: 10, count: 1 },
  { type: 'sport', gradeIndex: 17, count: 2 },
  { type: 'boulder', gradeIndex: 17, count: 3 },
  { type: 'boulder', gradeIndex: 18, count: 6 },
];
const bars = (kind, systems) =>
  cragPyramid(TALLIES, kind, systems).map(({ label, count }) => `${label} ${count}`);

test('boulders and roped routes are counted apart, hardest first, in the viewer’s grades', () => {
  expect(bars('route', EUROPE)).toEqual(['7a 2', '6a 5']);
  expect(bars('boulder', EUROPE)).toEqual(['6B+ 6', '6B 3']);
  expect(bars('boulder', AMERICA)).toEqual(['V4 9']);
});

test('at most five tiers hold each route once, and every bar counts the routes that it filters to', () => {
  const route = fc.record({
    type: fc.constantFrom(...ROUTE_TYPES),
    gradeIndex: fc.nat(TOP_GRADE_INDEX),
    count: fc.constant(1),
  });
  fc.assert(
    fc.property(fc.array(route, { size: 'medium' }), fc.constantFrom(EUROPE, AMERICA), (routes, systems) => {
      const pyramids = ['route', 'boulder'].map((kind) => cragPyramid(routes, kind, systems));
      const tiers = pyramids.flat();
      for (const pyramid of pyramids) expect(pyramid.length).toBeLessThanOrEqual(5);
      for (const bands of [tiers, tiers.flatMap(({ grades }) => grades)]) {
        const filtered = bands.map((band) => routes.filter((each) => isInBand(each, band)));
        expect(filtered.map(({ length }) => length)).toEqual(bands.map(({ count }) => count));
        expect([filtered.flat().length, new Set(filtered.flat()).size]).toEqual([
          routes.length,
          routes.length,
        ]);
      }
    }),
    { seed: 2 },
  );
});
