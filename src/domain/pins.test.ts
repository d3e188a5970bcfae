import { sum } from 'es-toolkit/math';
import fc from 'fast-check';
import { digestOf } from './area';
import { FIRST_FILTERS, isNarrowed, passes } from './filters';
import { findMatches, leadingRoutes } from './finding';
import { areaIdOf, areaIdsAround, kmBetween, wrapLongitude } from './geo';
import { clusterPins, pinHolding, pinLevel, pinPressed, RING_PARTS, ringShares } from './pins';
import { ROUTE_TYPES } from './routes';

const AREA_DEGREES = 180 / 128;

const between = (min, max) => fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000);
const onAreaBorder = (most) => fc.integer({ min: -most, max: most }).map((border) => border * AREA_DEGREES);
const centres = fc.record({
  lat: fc.oneof(between(-80, 80), onAreaBorder(56)),
  lon: fc.oneof(between(-180, 180), onAreaBorder(128), fc.constantFrom(-180, 179.999, 180)),
});

const grade = fc.integer({ min: 8, max: 14 });
const span = fc.option(
  fc.tuple(grade, grade).map((ends) => ends.sort((a, b) => a - b)),
  { freq: 2 },
);
const anyFilters = fc.record({
  view: fc.constantFrom('crags', 'routes'),
  types: fc.subarray([...ROUTE_TYPES]),
  grades: fc.record({ route: span, boulder: span }),
  maxKm: fc.integer({ min: 1, max: 500 }),
  savedOnly: fc.constantFrom(false, false, false, true),
  unclimbedOnly: fc.boolean(),
  sort: fc.constantFrom('distance', 'easiest', 'hardest', 'stars'),
});

const offset = fc.oneof(fc.constant(0), between(-0.02, 0.02), between(-5, 5));
const marks = { saved: fc.boolean(), named: fc.boolean() };
const anyRoute = fc.record({
  type: fc.constantFrom(...ROUTE_TYPES),
  gradeIndex: grade,
  sent: fc.boolean(),
  ...marks,
});
const anySites = fc.array(fc.record({ north: offset, east: offset, routes: fc.array(anyRoute), ...marks }), {
  maxLength: 40,
  size: 'max',
});

const cragsAt = (centre, sites) =>
  sites.map((site, order) => ({
    ...site,
    id: `crag-${order}`,
    lat: centre.lat + site.north,
    lon: wrapLongitude(centre.lon + site.east),
    notices: [],
    routes: site.routes.map((route, at) => ({ ...route, id: `route-${order}-${at}`, stars: null })),
  }));

/** Searches as the app does: through the digests of the areas in reach, and of crags found by name or saved. */
function searchLikeTheApp(crags, centre, filters, byName) {
  const byCrag = (valueOf) => new Map(crags.map((crag) => [crag.id, valueOf(crag)]));
  const marked = (mark) =>
    new Map(
      [...byCrag(({ routes }) => new Set(routes.filter((route) => route[mark]).map(({ id }) => id)))].filter(
        ([, ids]) => ids.size > 0,
      ),
    );
  const routes = byCrag((crag) => crag.routes);
  const nameHits = {
    cragRanks: new Map(crags.filter(({ named }) => named).map(({ id }) => [id, 0])),
    routes: byCrag((crag) => crag.routes.filter(({ named }) => named).map((route) => ({ route, rank: 0 }))),
  };
  const search = {
    filters,
    nameHits: byName ? nameHits : null,
    savedCragIds: new Set(crags.filter(({ saved }) => saved).map(({ id }) => id)),
    savedRoutes: marked('saved'),
    sentRoutes: marked('sent'),
    routesAt: (id) => routes.get(id),
  };
  const areaIds = areaIdsAround(centre, filters.maxKm);
  const loaded = crags
    .filter((crag) => byName || filters.savedOnly || areaIds.includes(areaIdOf(crag)))
    .map((crag) => ({
      crag: digestOf({ crag, walls: [{ sectors: [crag] }] }, ''),
      km: kmBetween(centre, crag),
    }));
  return { search, matches: findMatches(search, loaded) };
}

/** The cards that the list owes the climber, found by looking at every route in the world. */
function expectedCards(crags, centre, filters, byName) {
  const inReach = crags.filter(
    (crag) => byName || filters.savedOnly || kmBetween(centre, crag) <= filters.maxKm,
  );
  const isAskedFor = ({ saved, named }) => (saved || !filters.savedOnly) && (named || !byName);
  const suits = (route) => passes(filters, route) && !(filters.unclimbedOnly && route.sent);
  const cards =
    filters.view === 'routes'
      ? inReach.flatMap(({ routes }) => routes.filter(suits))
      : inReach.filter(({ routes }) => (routes.length > 0 ? routes.some(suits) : !isNarrowed(filters)));
  return cards.filter(isAskedFor).map(({ id }) => id);
}

test('for any filters, centre and zoom, the pins add up to the list and each opens its number of cards', () => {
  fc.assert(
    fc.property(
      centres,
      anySites,
      anyFilters,
      fc.constantFrom(false, false, true),
      between(1, 20),
      (centre, sites, filters, byName, zoom) => {
        const crags = cragsAt(centre, sites);
        const { search, matches } = searchLikeTheApp(crags, centre, filters, byName);
        const pins = clusterPins(matches, pinLevel(zoom));

        const opened = pins.map((pin) => {
          const chosen = matches.filter((match) => pin.matches.includes(match));
          return filters.view === 'crags'
            ? chosen.map(({ crag }) => crag.id)
            : leadingRoutes(search, chosen, Infinity).results.map(({ route }) => route.id);
        });
        expect(opened.map((cards) => cards.length)).toEqual(pins.map(({ count }) => count));
        expect(opened.flat().sort()).toEqual(expectedCards(crags, centre, filters, byName).sort());
        expect(new Set(pins.map(({ key }) => key)).size).toBe(pins.length);
      },
    ),
    { seed: 3, numRuns: 400 },
  );
});

function pinsFor(centre, offsetsEast) {
  const crags = cragsAt(
    centre,
    offsetsEast.map((east) => ({ north: 0, east, routes: [] })),
  );
  return (level) => clusterPins(searchLikeTheApp(crags, centre, FIRST_FILTERS, false).matches, level);
}

test('crags on one point share a pin however far one zooms in', () => {
  expect(pinsFor({ lat: 45, lon: 5 }, [0, 0, 0])(22)).toMatchObject([{ count: 3 }]);
});

test('neighbours on either side of the antimeridian share a pin that lies between them', () => {
  expect(pinsFor({ lat: -17, lon: 180 }, [-0.01, 0.03])(8)).toMatchObject([
    { count: 2, lon: expect.closeTo(-179.99) },
  ]);
});

test('a chosen cluster has a pin only until zooming parts it', () => {
  const pinsAt = pinsFor({ lat: 45, lon: 5 }, [0, 0.01]);
  expect(pinHolding(pinsAt(8), ['crag-0', 'crag-1'])).toMatchObject({ count: 2 });
  expect(pinHolding(pinsAt(15), ['crag-0', 'crag-1'])).toBeUndefined();
  expect(pinHolding(pinsAt(15), [])).toBeUndefined();
});

test('a press that touches two pins takes the nearer', () => {
  const pins = pinsFor({ lat: 45, lon: 5 }, [0, 0.01])(15);
  expect(pinPressed(pins, ['crag-0', 'crag-1'], { lat: 45, lon: 5.008 }).key).toBe('crag-1');
});

test('a ring is whole, in proportion, and shows every discipline that is there', () => {
  expect(ringShares({ boulder: 10, sport: 20, trad: 30 })).toEqual([2, 4, 6]);
  expect(ringShares({ boulder: 0, sport: 0, trad: 0 })).toEqual([0, 0, 0]);
  const lopsided = ringShares({ boulder: 900, sport: 0, trad: 1 });
  expect([lopsided, sum(lopsided)]).toEqual([[11, 0, 1], RING_PARTS]);
});
