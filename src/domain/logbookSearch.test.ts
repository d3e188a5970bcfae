import { logbookOf } from '../../tests/support/ascents';
import { logbookSearch } from './logbookSearch';

const logbook = logbookOf(
  { routeName: 'L’Homme Pressé', cragName: 'Cuvier', routeType: 'boulder', grade: '6B+' },
  { routeName: 'Grey Heron', grade: '7a', notes: 'Heel hook at the lip' },
  { routeName: 'Eel Pie', grade: '6a' },
);
const names = (ascents) => ascents.map(({ routeName }) => routeName);

test.each([
  ["l'homme presse", ['L’Homme Pressé']],
  ['heron', ['Eel Pie', 'Grey Heron']],
  ['HOOK grey', ['Grey Heron']],
  ['5.11d', ['Grey Heron']],
  ['v4', ['L’Homme Pressé']],
  ['?', []],
])('“%s” finds %j, newest first', (query, found) => {
  expect(names(logbookSearch().find(logbook, query))).toEqual(found);
});

test('an edited note is found by its new words only', () => {
  const search = logbookSearch();
  search.learn(logbook);
  const edited = logbook.map((ascent) => (ascent.notes ? { ...ascent, notes: 'Knee bar' } : ascent));
  expect([names(search.find(edited, 'knee')), names(search.find(edited, 'hook'))]).toEqual([
    ['Grey Heron'],
    [],
  ]);
});
