import fc from 'fast-check';
import { newestFirst } from './ascents';
import { byOuting, byRoute, mergeFeeds } from './crewFeed';

const log = (id, day, more = {}) => ({ id, date: `2026-05-1${day}`, createdAt: 0, ...more });
const CREWS = [0, 1, 2];

test('a merged feed is always the start of the whole one, with no gap and no double', () => {
  const shared = fc.record({
    day: fc.nat(4),
    createdAt: fc.nat(3),
    crews: fc.subarray(CREWS, { minLength: 1 }),
  });
  fc.assert(
    fc.property(
      fc.array(shared, { maxLength: 30, size: 'max' }),
      fc.integer({ min: 1, max: 20 }),
      (drawn, most) => {
        const whole = drawn.map(({ day, ...more }, at) => log(`log-${at}`, day, more)).sort(newestFirst);
        const pages = CREWS.map((crew) =>
          whole.filter(({ crews }) => crews.includes(crew)).slice(0, most),
        ).map((docs) => ({ docs, hasMore: docs.length === most }));
        const merged = mergeFeeds(pages);
        expect(merged).toEqual(whole.slice(0, merged.length));
        expect(merged.length).toBeGreaterThanOrEqual(
          pages.some(({ hasMore }) => hasMore) ? most : whole.length,
        );
      },
    ),
    { seed: 7 },
  );
});

test('groups keep the order of their newest logs, also under ids that are numbers', () => {
  const logs = [
    log('a', 2, { userId: 'ann', routeId: '9' }),
    log('b', 2, { userId: 'bo', routeId: '1' }),
    log('c', 2, { userId: 'ann', routeId: '1' }),
    log('d', 1, { userId: 'ann', routeId: '9' }),
  ];
  const idsIn = (groups) => groups.map((group) => group.logs.map(({ id }) => id).join(''));
  expect(idsIn(byOuting(logs))).toEqual(['ac', 'b', 'd']);
  expect(idsIn(byRoute(logs))).toEqual(['ad', 'bc']);
});
