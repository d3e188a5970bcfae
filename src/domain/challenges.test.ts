import { challengeInputSchema, countsToward, phaseOf, progressOf } from './challenges';

const LOS_ANGELES = { firstDay: '2026-06-01', lastDay: '2026-06-30', utcOffsetMinutes: -7 * 60 };

test.each([
  ['2026-05-31T23:59:59-07:00', 'upcoming'],
  ['2026-06-01T00:00:00-07:00', 'active'],
  ['2026-06-30T20:30:00-07:00', 'active'],
  ['2026-06-30T23:59:59-07:00', 'active'],
  ['2026-07-01T00:00:00-07:00', 'ended'],
])('at %s a June challenge in Los Angeles is %s', (moment, phase) => {
  expect(phaseOf(LOS_ANGELES, Date.parse(moment))).toBe(phase);
});

test.each([
  ['redpoint', '2026-05-31', false],
  ['onsight', '2026-06-01', true],
  ['flash', '2026-06-30', true],
  ['redpoint', '2026-07-01', false],
  ['project', '2026-06-15', false],
  ['attempt', '2026-06-15', false],
])('a %s on %s counts: %s', (style, date, counts) => {
  expect(countsToward(LOS_ANGELES, { style, date })).toBe(counts);
});

test('progress holds each sent target once, in the order of the challenge', () => {
  expect(progressOf({ routeIds: ['a', 'b', 'c'] }, ['c', 'elsewhere', 'a', 'c'])).toEqual({
    completedRouteIds: ['a', 'c'],
    completedCount: 2,
  });
});

test.each([
  [{ lastDay: '2026-05-31' }, 'The last day can’t be before the first.'],
  [{ routeIds: [] }, 'Pick at least one route.'],
  [
    { routeIds: Array.from({ length: 201 }, (_, index) => `r${index}`) },
    'A challenge can have at most 200 routes.',
  ],
])('bad input %# is refused in words', (changes, words) => {
  const input = { ...LOS_ANGELES, title: 'June', rules: '', routeIds: ['a'], ...changes };
  expect(challengeInputSchema.safeParse(input).error.issues[0].message).toBe(words);
});
