import fc from 'fast-check';
import { logbookOf } from '../../tests/support/ascents';
import {
  ascentFieldsSchema,
  ascentProblem,
  newestFirst,
  openProject,
  projectingSince,
  withAscentChanges,
} from './ascents';

const TODAY = '2025-09-12';

function problemOf(...sketches) {
  const logbook = logbookOf(...sketches);
  return ascentProblem(logbook[0], logbook, TODAY);
}

test.each([
  ['onsight', 'onsight', 'already onsighted'],
  ['onsight', 'flash', 'already onsighted'],
  ['flash', 'onsight', 'already flashed'],
  ['flash', 'flash', 'already flashed'],
])('after one %s, another as %s is refused', (first, second, words) => {
  expect(problemOf({ style: first }, { style: second })).toEqual({
    field: 'style',
    message: expect.stringContaining(words),
  });
});

test('an onsight can be edited and repeated', () => {
  expect(problemOf({ style: 'onsight' })).toBeNull();
  expect(problemOf({ style: 'onsight' }, { style: 'redpoint', attempts: 4 })).toBeNull();
});

test('a first go takes one attempt, and no ascent is dated after today', () => {
  expect(problemOf({ style: 'flash', attempts: 2 })?.field).toBe('attempts');
  expect(problemOf({ date: '2025-09-13' })?.field).toBe('date');
});

test('attempts are whole numbers from 1 to 999', () => {
  const accepts = (attempts) => ascentFieldsSchema.safeParse(logbookOf({ attempts })[0]).success;
  expect([0, 1, 1.5, 999, 1000, NaN].filter(accepts)).toEqual([1, 999]);
});

test.each([
  [['project'], true],
  [['project', 'attempt'], true],
  [['project', 'redpoint'], false],
  [['project', 'flash'], false],
  [['redpoint', 'project'], true],
  [['attempt'], false],
])('after %j, a project is open: %s', (styles, open) => {
  expect(openProject(logbookOf(...styles.map((style) => ({ style })))) !== undefined).toBe(open);
});

test('projecting reaches back 90 days', () => {
  expect(projectingSince(new Date(2025, 3, 1, 12))).toBe('2025-01-01');
});

test('any puts and deletions leave each remaining ascent once, newest first', () => {
  const dated = fc.record({
    id: fc.constantFrom(...'abcdefgh'),
    date: fc.constantFrom('2024-12-31', '2025-01-01', TODAY),
    createdAt: fc.nat(3),
  });
  fc.assert(
    fc.property(fc.array(fc.array(fc.tuple(dated, fc.boolean()))), (rounds) => {
      const batches = rounds.map(
        (round) => new Map(round.map(([ascent, kept]) => [ascent.id, kept ? ascent : null])),
      );
      const endResults = new Map(batches.flatMap((batch) => [...batch]));
      expect(batches.reduce((ascents, batch) => withAscentChanges(ascents, batch), [])).toEqual(
        [...endResults.values()].filter(Boolean).sort(newestFirst),
      );
    }),
    { seed: 1 },
  );
});
