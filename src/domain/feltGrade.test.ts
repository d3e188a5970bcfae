import { stepFeltGrade } from './feltGrade';
import { readGrade, TOP_GRADE_INDEX } from './grades';

const at = (grade) => readGrade(grade, 'boulder').index;

test('a step is one grade of the viewer’s system, and a step back agrees with the route', () => {
  const route = at('6B+');
  expect(stepFeltGrade(route, -1, route, 'font')).toBe(at('6B'));
  expect(stepFeltGrade(route, -1, route, 'v')).toBe(at('V3'));
  expect(stepFeltGrade(route, 1, route, 'v')).toBe(at('V5'));
  expect(stepFeltGrade(at('V3'), 1, route, 'v')).toBe(route);
});

test('there is no step off the scale', () => {
  expect(stepFeltGrade(0, -1, 5, 'french')).toBeNull();
  expect(stepFeltGrade(TOP_GRADE_INDEX, 1, 5, 'yds')).toBeNull();
});
