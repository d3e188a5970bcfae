import { gradeSteps, labelAt, readGrade, showGrade, spanAt } from './grades';
import { GRADE_TABLE } from './gradeTable';

test.each([
  ['french', 'route'],
  ['yds', 'route'],
  ['font', 'boulder'],
  ['v', 'boulder'],
])('every %s label reads as the lowest index that has it', (system, kind) => {
  GRADE_TABLE.forEach((row) => {
    const lowest = GRADE_TABLE.findIndex((other) => other[system] === row[system]);
    expect(readGrade(row[system], kind)).toEqual({ index: lowest, label: row[system] });
  });
});

test.each(
  Object.entries({
    '6a': 10,
    ' 7 A ': 17,
    F7a: 17,
    '6c': 14,
    '6b/b+': 12,
    '6b/+': 12,
    '6c+/7a': 16,
    '5c+': 9,
    '3b': 3,
    '5': 7,
    '5+': 9,
    '4': 4,
    '4+': 6,
    '5.1': 1,
    '5.10a': 10,
    '5.10a/b': 10,
    '5.10d/11a': 13,
    '5.10d/5.11a': 13,
    '5.11-': 14,
    '5.11': 15,
    '5.11+': 16,
    '5.9+': 9,
    '5.8-': 8,
    '5.10c PG13': 12,
    '5.10c PG-13': 12,
    '5.9 R': 9,
    '5.11- X': 14,
    '5.8 R/X': 8,
    '3rd': 0,
    '4th': 0,
    'Easy 5th': 0,
  }),
)('the route grade %p is index %i', (text, index) => {
  expect(readGrade(text, 'route')?.index).toBe(index);
});

test.each(
  Object.entries({
    '7a': 21,
    f7A: 21,
    'Font 6a+': 16,
    '5': 12,
    '5+': 14,
    '4': 9,
    '5c+': 14,
    '6B/B+': 17,
    V4: 17,
    'V4-': 17,
    'v0+': 9,
    'V3-4': 15,
    'V3/V4': 15,
    'V9-10': 25,
    'V5 R': 19,
    'V-easy': 0,
    vb: 0,
  }),
)('the boulder grade %p is index %i', (text, index) => {
  expect(readGrade(text, 'boulder')?.index).toBe(index);
});

test.each([
  '',
  ' ',
  '?',
  'V?',
  'V',
  'R',
  'f',
  '-',
  '0',
  '7',
  '5.',
  '5.16a',
  '5.9a',
  '6d',
  '9c+',
  '10a',
  'V18',
  'E5',
  'WI4',
  '6a/x',
  '7a/',
  'constructor',
])('%p is refused, never read as the easiest grade', (text) => {
  expect([readGrade(text, 'route'), readGrade(text, 'boulder')]).toEqual([null, null]);
});

test('a grade of the other kind is refused', () => {
  expect([readGrade('V4', 'route'), readGrade('5.10a', 'boulder')]).toEqual([null, null]);
});

test('a route shows its author’s label only in the author’s system', () => {
  const grade = readGrade('5.10A/B', 'route');
  expect(showGrade(grade, 'route', { route: 'yds', boulder: 'v' })).toBe('5.10a/b');
  expect(showGrade(grade, 'route', { route: 'french', boulder: 'v' })).toBe('6a');
});

test('a label covers every index that it spans, and is one stop in a picker', () => {
  expect([spanAt(18, 'v'), spanAt(14, 'french'), spanAt(17, 'french')]).toEqual([
    [17, 18],
    [14, 15],
    [17, 17],
  ]);
  expect(
    gradeSteps('v')
      .slice(0, 3)
      .map((index) => labelAt(index, 'v')),
  ).toEqual(['VB', 'V0', 'V1']);
});
