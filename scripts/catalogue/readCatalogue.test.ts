import { mkdtempSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { range } from 'es-toolkit/math';
import { LIMITS } from '@/domain/limits';
import { readCatalogue } from './readCatalogue';

const folder = mkdtempSync(join(tmpdir(), 'cragling-'));
const [cragsFile, routesFile] = [join(folder, 'crags.csv'), join(folder, 'routes.csv')];
afterAll(() => rmSync(folder, { recursive: true }));

const CRAGS = 'crag_id,name,lat,lon\n1,Éléphant,48.25,-2.5\n';
const HEADER = 'crag_id,wall,name,type,grade,length_m,pitches,bolts\n';
const ROUTES = `${HEADER}1,,"The ""Fang"" &amp; Fist",trad,5.10a,242,6,0\n1,Bloc,Cœur,Boulder,7a,,,\n`;

function read(crags, routes) {
  writeFileSync(cragsFile, crags);
  writeFileSync(routesFile, routes);
  const { listings, skipped } = readCatalogue(cragsFile, routesFile);
  return { listings, skipped: skipped.map(({ line, reason }) => `${line}: ${reason}`) };
}

test.each(
  Object.entries({
    'as they are': (text) => text,
    'with semicolons and decimal commas': (text) => text.replaceAll(',', ';').replace(/\.(?=2?5)/g, ','),
    'with tabs': (text) => text.replaceAll(',', '\t'),
    'with bars': (text) => text.replaceAll(',', '|'),
    'with a shouted header': (text) =>
      text.replace(/.*/, (header) => header.toUpperCase().replaceAll('_', ' ')),
    'from Windows': (text) => `\ufeff${text.replaceAll('\n', '\r\n')}`,
    'with empty rows': (text) => text.replaceAll('\n', '\n\n , ,,\n'),
    'under a title': (text) => `Our "crags; by name\n\n${text}`,
    'with stray spaces': (text) => text.replaceAll(',', ' , '),
    'with the header repeated': (text) => text + text.split('\n')[0],
    'with other columns, in another order': (text) =>
      text.replace(/.+/g, (line) => ['x', ...line.split(',').reverse()].join()),
    'with decomposed accents': (text) => text.normalize('NFD'),
    'with a spreadsheet’s numbers': (text) =>
      text.replace('1,Bloc', '1.0,Bloc').replace('242,6', '2.42E+02,6.0'),
  }),
)('files read the same %s', (_, vary) => {
  const routes = [
    {
      wall: 'Main Wall',
      name: 'The "Fang" & Fist',
      type: 'trad',
      grade: '5.10a',
      lengthM: 242,
      pitches: 6,
      bolts: 0,
    },
    { wall: 'Bloc', name: 'Cœur', type: 'boulder', grade: '7a', lengthM: null, pitches: 1, bolts: null },
  ];
  expect(read(vary(CRAGS), vary(ROUTES))).toEqual({
    listings: [{ sourceId: '1', name: 'Éléphant', lat: 48.25, lon: -2.5, routes }],
    skipped: [],
  });
});

test('a bad row is skipped with its line and its reason', () => {
  const crags = `Title\n${CRAGS}1,Twice,1,1\n2,Nowhere,,1\n3,Commas,48,25,2,5\n`;
  const routes = [
    '1,,"Two\nlines",sport,6a',
    '1,,A,sport,?',
    '1,,A,boulder,',
    '1,,A,ice,6a',
    '1,,,sport,6a',
    '2,,A,sport,6a',
    '1,,A,sport,6a,long',
    '1,,A,sport,6a,1.200',
    '1,,A,sport,6a,,1.5',
    `1,${'w'.repeat(121)},A,sport,6a`,
  ];
  const { listings, skipped } = read(crags, HEADER + routes.join('\n'));

  expect(listings).toMatchObject([{ routes: [{ name: 'Two lines' }] }]);
  expect(skipped).toEqual([
    '4: Line 3 already has the crag_id “1”.',
    '5: Latitude must be a number from −90 to 90.',
    '6: It has more cells than the header. Put quotes round text that holds the separator.',
    '4: “?” is not a route grade. Use one like 6b+ or 5.10d.',
    '5: Enter a grade, like 6B+ or V4.',
    '6: The type must be boulder, sport or trad.',
    '7: Enter a name.',
    '8: No crag has the crag_id “2”.',
    '9: “long” is not a number.',
    '10: “1.200” could be thousands or a decimal. Write it without a separator.',
    '11: Pitches must be a whole number from 1 to 200.',
    '12: A name can have at most 120 characters.',
  ]);
});

test('rows past a crag’s limits are skipped by name', () => {
  const rows = (count, wallOf) =>
    HEADER +
    range(count)
      .map((index) => `1,${wallOf(index)},A,sport,6a`)
      .join('\n');
  expect(
    read(
      CRAGS,
      rows(2001, () => 'Wall'),
    ).skipped,
  ).toEqual(['2002: A crag can have at most 2,000 routes.']);
  expect(read(CRAGS, rows(501, String)).skipped).toEqual(['502: A crag can have at most 500 walls.']);
});

test.each([
  ['The file is empty.', CRAGS, '\n'],
  ['The header lacks lat, lon.', ROUTES, CRAGS],
  ['The header has two name columns.', CRAGS, `name,${HEADER}`],
  ['line 3: A quote is left open', CRAGS, `${HEADER}1,,A,sport,6a\n1,,"B,sport,6a\n1,,C,sport,6a`],
  ['This is not UTF-8 text.', Buffer.from(CRAGS, 'latin1'), ROUTES],
  ['no crag that can be imported. Line 2: Latitude', 'crag_id,name,lat,lon\n1,Swapped,-105,40', ROUTES],
])('a bad file is refused: %s', (cause, crags, routes) => {
  expect(() => read(crags, routes)).toThrow(cause);
});

test('a missing file and an oversized one are refused unread', () => {
  expect(() => readCatalogue(join(folder, 'none.csv'), routesFile)).toThrow(
    'none.csv: There is no such file.',
  );
  writeFileSync(cragsFile, '');
  truncateSync(cragsFile, LIMITS.importBytes + 1);
  expect(() => readCatalogue(cragsFile, routesFile)).toThrow('An import file can have at most 100 MB.');
});
