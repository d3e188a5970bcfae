import { logbookOf } from '../../tests/support/ascents';
import { sendTiers, statisticsOf } from './statistics';

const grades = (ascents) => ascents.map(({ gradeLabel }) => gradeLabel);

test('three redpoints of one route are one send, and tries are none', () => {
  const { route } = statisticsOf(
    logbookOf(
      { routeName: 'Grey Heron', date: '2025-05-01' },
      { routeName: 'Grey Heron', date: '2025-05-01' },
      { routeName: 'Grey Heron', date: '2025-06-01' },
      { grade: '8a', style: 'project', date: '2025-07-01' },
      { grade: '9a', style: 'attempt', date: '2025-07-01' },
    ),
  );
  expect([route.sent.length, route.daysOut, grades(route.records)]).toEqual([1, 3, ['6a']]);
});

test('5.11d and V7 never share a series', () => {
  const { route, boulder } = statisticsOf(
    logbookOf({ grade: 'V7', routeType: 'boulder' }, { grade: '5.11d', routeType: 'trad' }),
  );
  expect([grades(route.monthlyBests), grades(route.records)]).toEqual([['5.11d'], ['5.11d']]);
  expect([grades(boulder.monthlyBests), grades(boulder.records)]).toEqual([['V7'], ['V7']]);
});

test('months and records go by the day of the climb, not the order of logging', () => {
  const { route } = statisticsOf(
    logbookOf(
      { grade: '6b', date: '2025-02-01' },
      { grade: '7a', date: '2025-01-31' },
      { grade: '6c', date: '2025-01-01' },
      { grade: '6a', date: '2024-01-15' },
      { grade: '7a', date: '2025-04-09' },
    ),
  );
  expect(grades(route.monthlyBests)).toEqual(['6a', '7a', '6b', '7a']);
  expect(grades(route.records)).toEqual(['6a', '6c', '7a']);
});

test('the pyramid counts a route once, in its best style, at the viewer’s grades', () => {
  const bloc = (routeName, grade, style) => ({ routeType: 'boulder', routeName, grade, style });
  const { sent } = statisticsOf(
    logbookOf(bloc('Egg', '6B', 'flash'), bloc('Egg', '6B', 'redpoint'), bloc('Prow', '6B+', 'redpoint')),
  ).boulder;
  const [flash, redpoint] = [
    { style: 'flash', count: 1 },
    { style: 'redpoint', count: 1 },
  ];
  expect(sendTiers(sent, 'v')).toEqual([{ label: 'V4', total: 2, parts: [flash, redpoint] }]);
  expect(sendTiers(sent, 'font')).toEqual([
    { label: '6B+', total: 1, parts: [redpoint] },
    { label: '6B', total: 1, parts: [flash] },
  ]);
});
