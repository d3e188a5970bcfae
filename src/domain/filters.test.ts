import { filtersSchema, FIRST_FILTERS, gradeReadings, passes, withReading } from './filters';

const readAs = (text, types = []) => gradeReadings(text, types).map(({ kind, span }) => `${kind} ${span}`);

test('the search box reads 7a as roped first, and 7A, f7a or 7a among boulders as Font first', () => {
  expect(readAs('7a')).toEqual(['route 17,17', 'boulder 21,21']);
  for (const font of [readAs('7A'), readAs('f7a'), readAs('7a', ['boulder'])]) {
    expect(font).toEqual(['boulder 21,21', 'route 17,17']);
  }
});

test('a label covers its whole span, and a name is no grade', () => {
  expect([readAs('V4'), readAs('6c')[0], readAs('5.11a'), readAs('7a arête')]).toEqual([
    ['boulder 17,18'],
    'route 14,15',
    ['route 14,14'],
    [],
  ]);
});

test('a grade search never matches the other kind at the same index', () => {
  const filters = withReading({ ...FIRST_FILTERS, types: ['boulder', 'sport'] }, gradeReadings('7a', [])[0]);
  expect(['boulder', 'sport', 'trad'].map((type) => passes(filters, { type, gradeIndex: 17 }))).toEqual([
    false,
    true,
    false,
  ]);
});

test('a range for routes leaves boulders out unless Boulder is ticked', () => {
  const grades = { route: [10, 17], boulder: null };
  const boulder = { type: 'boulder', gradeIndex: 12 };
  expect([
    passes({ types: [], grades }, boulder),
    passes({ types: ['boulder', 'sport'], grades }, boulder),
  ]).toEqual([false, true]);
});

test('the distance runs from 1 to 500 km', () => {
  expect(
    [0, 1, 500, 501].map((maxKm) => filtersSchema.safeParse({ ...FIRST_FILTERS, maxKm }).success),
  ).toEqual([false, true, true, false]);
});

test('5.10 finds 5.10a to 5.10d', () => {
  expect([readAs('5.10'), readAs('5.10+'), readAs('5.1')]).toEqual([
    ['route 10,13'],
    ['route 12,12'],
    ['route 1,1'],
  ]);
});
