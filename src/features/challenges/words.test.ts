import { datesInWords, timeLeftInWords } from './words';

const LOS_ANGELES = { firstDay: '2026-05-03', lastDay: '2026-06-14', utcOffsetMinutes: -420 };

test.each([
  ['2026-04-30T12:00-07:00', 'Starts in 3 days'],
  ['2026-05-02T23:59-07:00', 'Starts tomorrow'],
  ['2026-05-03T00:00-07:00', '42 days left'],
  ['2026-06-13T12:00-07:00', '1 day left'],
  ['2026-06-14T20:30-07:00', 'Last day'],
  ['2026-06-15T00:00-07:00', 'Ended'],
])('at %s it says "%s"', (moment, words) =>
  expect(timeLeftInWords(LOS_ANGELES, Date.parse(moment))).toBe(words),
);

test.each([
  ['2026-05-03', '3 May 2026'],
  ['2026-06-14', '3 May – 14 Jun 2026'],
  ['2027-01-02', '3 May 2026 – 2 Jan 2027'],
])('a window until %s reads "%s"', (lastDay, words) =>
  expect(datesInWords({ ...LOS_ANGELES, lastDay })).toBe(words),
);
