import { sortBy } from 'es-toolkit/array';
import fc from 'fast-check';
import { digestOf } from './area';
import { filtersSchema, FIRST_FILTERS, passes } from './filters';
import { cardsIn, findByCounts, findMatches, isAnsweredByCounts, leadingRoutes } from './finding';
import { ROUTE_TYPES } from './routes';

function worldOf(crags, filters) {
  const placed = crags.map(({ km, routes: seeds }, at) => {
    const id = `crag-${at}`;
    const routes = seeds.map((seed, number) => ({
      stars: null,
      ...seed,
      id: `${id}-${number}`,
      cragId: id,
      km,
    }));
    return {
      km,
      routes,
      crag: digestOf({ crag: { id, notices: [] }, walls: [{ sectors: [{ routes }] }] }, 'v'),
    };
  });
  const marks = (flag) =>
    new Map(
      placed
        .map(({ crag, routes }) => [
          crag.id,
          new Set(routes.filter((route) => route[flag]).map(({ id }) => id)),
        ])
        .filter(([, ids]) => ids.size > 0),
    );
  const search = {
    filters: { ...FIRST_FILTERS, ...filters },
    nameHits: null,
    savedCragIds: new Set(),
    savedRoutes: marks('saved'),
    sentRoutes: marks('sent'),
    routesAt: (cragId) => placed.find(({ crag }) => crag.id === cragId).routes,
  };
  return { placed, search };
}

const gradeIndex = fc.integer({ min: 8, max: 14 });
const span = fc.option(
  fc.tuple(gradeIndex, gradeIndex).map((ends) => ends.sort((a, b) => a - b)),
  { freq: 2 },
);
const anyRoute = fc.record({
  type: fc.constantFrom(...ROUTE_TYPES),
  gradeIndex,
  stars: fc.constantFrom(null, 2.5, 4, 4.1),
  saved: fc.boolean(),
  sent: fc.boolean(),
});
const anyCrags = fc.array(fc.record({ km: fc.constantFrom(0, 3, 20, 50, 70), routes: fc.array(anyRoute) }), {
  maxLength: 9,
});
const anyFilters = fc.record({
  view: fc.constant('routes'),
  types: fc.subarray([...ROUTE_TYPES]),
  grades: fc.record({ route: span, boulder: span }),
  savedOnly: fc.boolean(),
  unclimbedOnly: fc.boolean(),
  sort: fc.constantFrom(...filtersSchema.shape.sort.options),
});

const SORT_KEYS = {
  distance: [],
  easiest: [(route) => route.type === 'boulder', 'gradeIndex'],
  hardest: [(route) => route.type === 'boulder', (route) => -route.gradeIndex],
  stars: [(route) => -(route.stars ?? 0)],
};

test('the count and any page of the lazy list equal filtering and sorting every route', () => {
  fc.assert(
    fc.property(anyCrags, anyFilters, fc.integer({ min: 1, max: 30 }), (crags, filters, wanted) => {
      // No two crags at one distance, since the order of ties is free.
      const apart = crags.map((crag, at) => ({ ...crag, km: crag.km + at / 100 }));
      const { placed, search } = worldOf(apart, filters);
      const matching = placed
        .flatMap(({ routes }) => routes)
        .filter((route) => passes(filters, route) && !(filters.unclimbedOnly && route.sent))
        .filter((route) => (filters.savedOnly ? route.saved : route.km <= 50));
      const expected = sortBy(matching, [({ km }) => km > 50, ...SORT_KEYS[filters.sort], 'km']);

      const matches = findMatches(search, placed);
      expect(cardsIn(matches)).toBe(expected.length);
      expect(leadingRoutes(search, matches, wanted).results.map(({ route }) => route)).toEqual(
        expected.slice(0, wanted),
      );
    }),
    { seed: 1, numRuns: 400 },
  );
});

test('whenever counts are said to be enough, they find what guides, saves and the logbook do', () => {
  const anyView = fc.constantFrom('crags', 'routes');
  fc.assert(
    fc.property(anyCrags, anyFilters, anyView, (crags, filters, view) => {
      const { placed, search } = worldOf(crags, { ...filters, view });
      fc.pre(isAnsweredByCounts(search.filters));
      for (const wanted of [1, 3, 100])
        expect(findByCounts(search.filters, placed, wanted)).toEqual(
          findMatches(search, placed).slice(0, wanted),
        );
    }),
    { seed: 1, numRuns: 50 },
  );
});

const sport = (index) => ({ type: 'sport', gradeIndex: index });

test('the list waits at a guide that is not loaded, or skips it when told to', () => {
  const { placed, search } = worldOf(
    [1, 2, 3].map((km) => ({ km, routes: [sport(10)] })),
    { view: 'routes' },
  );
  const partial = { ...search, routesAt: (id) => (id === 'crag-1' ? undefined : search.routesAt(id)) };
  const distances = (skip) =>
    leadingRoutes(partial, findMatches(partial, placed), 10, skip).results.map(({ km }) => km);
  expect([distances(false), distances(true)]).toEqual([[1], [1, 3]]);
});

test('a crag needs one route that meets all the filters together, or no filters at all', () => {
  const crags = [
    { km: 1, routes: [sport(10), { type: 'trad', gradeIndex: 17 }] },
    { km: 2, routes: [sport(17)] },
    { km: 3, routes: [] },
  ];
  const found = (filters) => {
    const { placed, search } = worldOf(crags, filters);
    return findMatches(search, placed).map(({ km }) => km);
  };
  expect(found({ types: ['sport'], grades: { route: [17, 17], boulder: null } })).toEqual([2]);
  expect(found({})).toEqual([1, 2, 3]);
});
