import fc from 'fast-check';
import { daySchema, latestDayOnEarth, localDay } from './days';

const dayIn = (timeZone, moment) => moment.toLocaleDateString('sv-SE', { timeZone });

test('a day is the one on the climber’s wall, from its first minute to its last', () => {
  expect(localDay(new Date(2025, 2, 15, 0, 0))).toBe('2025-03-15');
  expect(localDay(new Date(2025, 2, 15, 23, 59))).toBe('2025-03-15');
});

test('the latest day on Earth turns at 10:00 UTC', () => {
  expect(latestDayOnEarth(new Date('2025-12-31T09:59Z'))).toBe('2025-12-31');
  expect(latestDayOnEarth(new Date('2025-12-31T10:00Z'))).toBe('2026-01-01');
});

test('nobody’s today is in the server’s future, in Auckland at 00:30 or anywhere else', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('Pacific/Kiritimati', 'Pacific/Auckland', 'Asia/Kathmandu', 'America/Los_Angeles'),
      fc.date({ min: new Date('2020-01-01'), max: new Date('2040-01-01'), noInvalidDate: true }),
      (zone, moment) => dayIn(zone, moment) <= latestDayOnEarth(moment),
    ),
    { seed: 1, examples: [['Pacific/Auckland', new Date('2025-03-15T00:30+13:00')]] },
  );
});

test.each(['', '2025-02-29', '2025-3-5', '15/03/2025', '2025-03-15T10:00Z'])('“%s” is not a day', (text) => {
  expect(daySchema.safeParse(text).error?.issues[0].message).toBe('Pick a date.');
});
