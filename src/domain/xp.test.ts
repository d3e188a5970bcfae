import { levelFor, xpAtLevel, xpFor } from './xp';

test.each([
  [10, 'onsight', 120],
  [10, 'flash', 90],
  [10, 'redpoint', 60],
  [10, 'project', 12],
  [10, 'attempt', 0],
  [1, 'flash', 23],
  [0, 'project', 2],
])('gradeIndex %i as %s earns %i XP', (gradeIndex, style, xp) => {
  expect(xpFor(gradeIndex, style)).toBe(xp);
});

test('each level starts exactly at its threshold', () => {
  expect([0, 49, 50, 120, 200].map(levelFor)).toEqual([1, 1, 2, 2, 3]);
  for (let level = 2; level <= 300; level++) {
    expect([levelFor(xpAtLevel(level) - 1), levelFor(xpAtLevel(level))]).toEqual([level - 1, level]);
  }
});
