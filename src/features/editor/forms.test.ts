import { range } from 'es-toolkit/math';
import { routeFormSchema, typedRoute } from './forms';

const ROUTE = { name: 'Grey Heron', type: 'sport', gradeLabel: '7a', pitches: 2, bolts: 0 };
const read = (units, typed, route = ROUTE) =>
  routeFormSchema(units).safeParse({ ...typedRoute(route, units), ...typed });

test('no length drifts on its way through feet', () => {
  const schema = routeFormSchema('imperial');
  const drifts = (lengthM) => schema.parse(typedRoute({ ...ROUTE, lengthM }, 'imperial')).lengthM !== lengthM;
  expect(range(1, 9001).filter(drifts)).toEqual([]);
});

test('every length typed in feet reads back as typed, until the metres are corrected', () => {
  const schema = routeFormSchema('imperial');
  const stored = (feet) => schema.parse({ ...typedRoute(ROUTE, 'imperial'), lengthM: String(feet) });
  const shown = (route) => Number(typedRoute(route, 'imperial').lengthM);
  expect(range(3, 3001).filter((feet) => shown(stored(feet)) !== feet)).toEqual([]);
  expect(stored(100)).toMatchObject({ lengthM: 30, lengthFt: 100 });
  expect(shown({ ...stored(100), lengthM: 40 })).toBe(131);
});

test('a length is read, and refused, in the user’s units', () => {
  expect(read('imperial', { lengthM: '82' }).data.lengthM).toBe(25);
  expect(read('imperial', { lengthM: '1' }).error.issues[0].message).toMatch('from 3 to 29,528');
  expect(read('metric', { lengthM: '12,5' }).error.issues[0].message).toMatch('whole number from 1 to 9,000');
});

test('one wrong field does not hide another', () => {
  const { issues } = read('metric', { name: '', grade: '', lengthM: 'x', bolts: '9999' }).error;
  expect(issues.map(({ path }) => path[0])).toEqual(['name', 'lengthM', 'bolts', 'grade']);
});

test('no bolts is not the same as an unknown number of them', () => {
  expect(read('metric', {}).data.bolts).toBe(0);
  expect(read('metric', { bolts: ' ' }).data.bolts).toBeNull();
});

test('what a boulder’s form hides cannot hold back its save', () => {
  expect(read('metric', { type: 'boulder', bolts: 'many' }).data).toMatchObject({ pitches: 1, bolts: null });
});
