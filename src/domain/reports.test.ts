import { reportHoldingBack, reportInputSchema, validReports } from './reports';

const NOW = Date.UTC(2027, 0, 10, 12);
const reported = (minutesAgo, userId = 'ana') => ({ userId, createdAt: NOW - minutesAgo * 60_000 });

test('reports come newest first, and one of 6 hours has expired', () => {
  const reports = [359, 420, 5, 360].map((minutesAgo) => reported(minutesAgo));
  expect(validReports(reports, NOW)).toEqual([reported(5), reported(359)]);
});

test('only a climber’s own report holds them back, and for 30 minutes', () => {
  expect(reportHoldingBack('ana', [reported(1, 'ben'), reported(29)], NOW)).toEqual(reported(29));
  expect(reportHoldingBack('ana', [reported(1, 'ben'), reported(30)], NOW)).toBeUndefined();
});

test('a report without crowd or parking, or with an endless note, is refused in words', () => {
  const { error } = reportInputSchema.safeParse({ note: 'x'.repeat(4001) });
  expect(error.issues.map(({ message }) => message)).toEqual([
    'Say how busy it is.',
    'Say how the parking is.',
    'A note can have at most 4,000 characters.',
  ]);
});
