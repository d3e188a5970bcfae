import fc from 'fast-check';
import { cragsWithin, placeCrags, placedWithin } from './nearness';
import { nearestFrom, neighbourhoodOf } from './neighbourhood';

const degrees = fc.integer({ min: 0, max: 9999 }).map((step) => 45 + step / 10_000);
const point = fc.record({ lat: degrees, lon: degrees });
const cragsAt = (points) => points.map((at, id) => ({ ...at, id: `crag-${id}`, tallies: [] }));

test('from anywhere, a neighbourhood gives the nearest crags and leaves out none that is nearer', () => {
  fc.assert(
    fc.property(fc.array(point, { minLength: 20, maxLength: 80 }), point, point, (points, centre, origin) => {
      const crags = cragsAt(points);
      const found = nearestFrom(neighbourhoodOf(centre, placeCrags(crags, centre), 50), origin);
      const farthestKm = Math.max(...found.map(({ km }) => km));
      const idsOf = (some) => some.map(({ id }) => id).sort();
      expect(idsOf(placedWithin(found, Infinity))).toEqual(idsOf(cragsWithin(crags, origin, farthestKm)));
    }),
    { seed: 1 },
  );
});

test('at its centre it gives 24, and a damaged one gives none', () => {
  const centre = { lat: 45, lon: 5 };
  const crags = cragsAt(Array.from({ length: 40 }, (_, step) => ({ lat: 45 + step / 100, lon: 5 })));
  const stored = neighbourhoodOf(centre, placeCrags(crags, centre), 50);
  expect(nearestFrom(stored, centre)).toHaveLength(24);
  expect(nearestFrom({ ...stored, crags: { broken: '[' } }, centre)).toEqual([]);
});
