import { roundDistanceWithin } from './scale';

test.each([
  [999, 'metric', '500 m', 500],
  [1000, 'metric', '1 km', 1000],
  [49_000, 'metric', '20 km', 20_000],
  [400, 'imperial', '1000 ft', 304.8],
  [9000, 'imperial', '5 mi', 8046.72],
])('%d m in %s units holds %s', (most, units, label, metres) => {
  expect(roundDistanceWithin(most, units)).toEqual({ label, metres: expect.closeTo(metres) });
});
