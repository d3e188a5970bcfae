import { FIRST_SECTOR_NAME, routeFieldsOf } from './crags';
import { guideRows, guideSearch, placeInGuide } from './guideRows';

const route = (name, grade, type = 'sport') => ({ id: name, ...routeFieldsOf({ name, grade, type }) });
const sector = (name, ...routes) => ({ id: name, name, routes });
const wall = (name, topoPhotoKey, ...sectors) => ({ id: name, name, topoPhotoKey, sectors });

const GUIDE = {
  walls: [
    wall(
      'Heron',
      'topo',
      sector('Left', route('Grey Heron', '7a'), route('Été', '6c')),
      sector('Right', route('Eel Pie', '5.11b')),
    ),
    wall(
      'Boulder 12',
      null,
      sector(FIRST_SECTOR_NAME, route('La Boule', '7A', 'boulder'), route('Toit', '5B', 'boulder')),
    ),
    wall('New wall', null, sector(FIRST_SECTOR_NAME)),
  ],
};
const lines = (matches?) =>
  guideRows(GUIDE, matches).map((row) => [row.number, (row.route ?? row.wall ?? row).name].join(' ').trim());

test('routes are numbered across the sectors of a wall with a topo, and a lone plain sector has no heading', () => {
  expect(lines().join(', ')).toBe(
    'Heron, Left, 1 Grey Heron, 2 Été, Right, 3 Eel Pie, Boulder 12, La Boule, Toit, New wall',
  );
  expect(placeInGuide(GUIDE, 'Eel Pie')).toMatchObject({ number: 3, sector: { name: 'Right' } });
});

test('a match keeps its number and its headings, and the other headings go', () => {
  expect(lines(new Set(guideSearch(GUIDE)('eel')))).toEqual(['Heron', 'Right', '3 Eel Pie']);
});

test.each([
  ['ete', ['Été']],
  ['7a', ['Grey Heron']],
  ['7A', ['La Boule']],
  ['v6', ['La Boule']],
  ['5b', ['Toit']],
  ['6c', ['Été', 'Eel Pie']],
  ['boul', ['La Boule']],
  ['boulder 1', ['La Boule', 'Toit']],
  ['heron', ['Grey Heron', 'Été', 'Eel Pie']],
  ['9a', []],
])('searching “%s” finds %j', (text, names) => {
  expect(guideSearch(GUIDE)(text).map(({ name }) => name)).toEqual(names);
});

test('a crag’s only wall has no heading when that would only repeat the crag’s name', () => {
  const kinds = (name, topo) =>
    guideRows({
      crag: { name: 'Armory' },
      walls: [wall(name, topo, sector(FIRST_SECTOR_NAME, route('A', '6a')))],
    }).map(({ kind }) => kind);
  expect(kinds('Armory', null)).toEqual(['route']);
  expect(kinds('Armory', 'topo')).toEqual(['wall', 'route']);
  expect(kinds('North Face', null)).toEqual(['wall', 'route']);
});
