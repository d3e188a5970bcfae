import { logbookOf } from '../../../tests/support/ascents';
import { plotMonths } from './monthPlot';

const FRAME = { left: 0, right: 250, top: 0, bottom: 90 };
const plot = (system, ...sketches) =>
  plotMonths(logbookOf(...sketches).reverse(), '2025-03-15', system, FRAME);
const labels = (marks) => marks.map(({ label }) => label);

test('a month without a send keeps its place, and January shows its year', () => {
  const { points, monthLabels, gradeLines } = plot(
    'french',
    { date: '2024-11-30', grade: '6a' },
    { date: '2025-02-01', grade: '6b+' },
  );
  expect(points).toEqual([
    [50, 90],
    [200, 0],
  ]);
  expect(labels(monthLabels)).toEqual(['Mar', 'Feb', '2025', 'Dec', 'Nov', 'Oct']);
  expect(labels(gradeLines)).toEqual(['6a', '6a+', '6b', '6b+']);
});

test('two grades that the viewer calls V4 are level', () => {
  const { points } = plot(
    'v',
    { routeType: 'boulder', date: '2025-01-01', grade: '6B' },
    { routeType: 'boulder', date: '2025-02-01', grade: '6B+' },
  );
  expect(points.map(([, y]) => y)).toEqual([0, 0]);
});

test('one send of the easiest grade, dated ahead of this phone’s clock, is inside the frame', () => {
  expect(plot('v', { routeType: 'boulder', grade: 'VB', date: '2025-04-01' }).points).toEqual([[250, 90]]);
});

test('forty years get a few labels, all of them years', () => {
  expect(labels(plot('yds', { date: '1985-06-01' }).monthLabels).join(' ')).toMatch(/^(\d{4} ?){4,7}$/);
});
