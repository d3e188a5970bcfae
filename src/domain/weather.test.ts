import { isFresh, skyOf } from './weather';

test.each(
  Object.entries({
    clear: [0],
    'partly-cloudy': [1, 2],
    overcast: [3],
    fog: [45, 48],
    drizzle: [51, 57],
    rain: [61, 67],
    snow: [71, 77, 85, 86],
    showers: [80, 82],
    thunder: [95, 99],
  }),
)('the sky is %s for the codes %j', (sky, codes) => {
  expect(new Set(codes.map(skyOf))).toEqual(new Set([sky]));
});

test('a number outside the codes is no sky', () => {
  expect([-999, 100].map(skyOf)).toEqual([null, null]);
});

test('a forecast is fresh for 60 minutes', () => {
  expect([59, 60].map((minutes) => isFresh({ fetchedAt: 0 }, minutes * 60_000))).toEqual([true, false]);
});
