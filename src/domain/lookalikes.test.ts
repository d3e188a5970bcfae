import { lookalikesOf } from './lookalikes';

const here = { lat: 45, lon: 5 };
const areAlike = (typed, listed) => lookalikesOf(typed, here, [{ name: listed, ...here }]).length > 0;

test.each([
  ['heron buttress', 'Heron Buttress'],
  ['The Heron Crag', 'Heron Buttress'],
  ['Heron Butress', 'Heron Buttress'],
  ['Elephant', 'L’Éléphant'],
  ['Cuvier', 'Bas-Cuvier'],
  ['Franchart Isatis', 'Franchard Isatis'],
  ['the quarry', 'The Quarry'],
])('%s may be %s', (typed, listed) => expect(areAlike(typed, listed)).toBe(true));

test.each([
  ['Raven Buttress', 'Heron Buttress'],
  ['Rocher Canon', 'Rocher Fin'],
  ['He', 'Heron Buttress'],
  ['', '?'],
])('%j is not %s', (typed, listed) => expect(areAlike(typed, listed)).toBe(false));

test('namesakes come nearest first, and one in the next valley is another crag', () => {
  const crags = [45.03, 45.1, 45.01].map((lat) => ({ name: 'Owl Slabs', lat, lon: 5 }));
  expect(lookalikesOf('Owl Slab', here, crags).map(({ crag }) => crag.lat)).toEqual([45.01, 45.03]);
});
