import fc from 'fast-check';
import { areaIdOf, areaIdsAround, kmBetween, wrapLongitude } from './geo';

test('distance is the great circle, also across the antimeridian', () => {
  expect(kmBetween({ lat: 48.8566, lon: 2.3522 }, { lat: 51.5074, lon: -0.1278 })).toBeCloseTo(343.6, 1);
  expect(kmBetween({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })).toBeCloseTo(111.2, 1);
});

test('the areas around a centre hold every point within the radius', () => {
  const hundredths = (bound) =>
    fc.integer({ min: -bound * 100, max: bound * 100 }).map((value) => value / 100);
  fc.assert(
    fc.property(hundredths(90), hundredths(180), hundredths(4), hundredths(8), (lat, lon, north, east) => {
      fc.pre(Math.abs(lat + north) <= 90);
      const point = { lat: lat + north, lon: wrapLongitude(lon + east) };
      expect(areaIdsAround({ lat, lon }, kmBetween({ lat, lon }, point) + 0.01)).toContain(areaIdOf(point));
    }),
    { seed: 1, numRuns: 500 },
  );
});
