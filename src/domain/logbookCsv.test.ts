import { parse } from 'papaparse';
import { logbookOf } from '../../tests/support/ascents';
import { logbookCsv } from './logbookCsv';

const exported = (sketch) =>
  parse(logbookCsv(logbookOf(sketch), { route: 'yds', boulder: 'v' }), { header: true }).data;

test('a row holds the ascent in the climber’s grades, with its text intact', () => {
  const notes = 'Said "never again",\nthen went again';
  expect(exported({ routeName: 'Arête', grade: '7a', feltGradeIndex: 10, attempts: 3, notes })).toEqual([
    {
      Date: '2025-09-12',
      Route: 'Arête',
      Crag: 'Heron Buttress',
      Type: 'Sport',
      Grade: '5.11d',
      Style: 'Redpoint',
      Attempts: '3',
      Rating: '',
      'Felt like': '5.10a',
      XP: '95',
      Notes: notes,
    },
  ]);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1+1\nsecond line', '  =1+1', '\n=1+1', '\tx'])(
  '%j stays text in every column that people write',
  (text) => {
    const asText = `'${text}`;
    expect(exported({ routeName: text, cragName: text, notes: text })).toMatchObject([
      { Route: asText, Crag: asText, Notes: asText },
    ]);
  },
);
