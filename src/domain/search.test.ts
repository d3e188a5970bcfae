import fc from 'fast-check';
import { nameSchema } from './limits';
import { foldName, indexByName, namePrefixOf, nameRank, nameSearchFields, prefixesToTry } from './search';

const NAMES = [
  'La Fausse Marie-Rose',
  'La Marie-Rose (assis)',
  'La Marie-Rose',
  'L’Homme Pressé',
  "L'Homme Presse",
  'Cœur de Bœuf',
  'Don’t Look Down',
  'Dont Stop',
  'Große Wand',
  'Primrose',
  '𠮷野の壁',
  '???',
];
const find = indexByName(NAMES.map((name) => ({ name })));
const names = (query, limit = 10) => find(query, limit).map(({ name }) => name);

test.each([
  ['la marie rose', ['La Marie-Rose', 'La Marie-Rose (assis)', 'La Fausse Marie-Rose']],
  ['ROSE fau', ['La Fausse Marie-Rose']],
  ["l'homme presse", ['L’Homme Pressé', "L'Homme Presse"]],
  ['lhomme', ['L’Homme Pressé', "L'Homme Presse"]],
  ['coeur', ['Cœur de Bœuf']],
  ["don't", ['Dont Stop', 'Don’t Look Down']],
  ['grosse', ['Große Wand']],
  ['𠮷野', ['𠮷野の壁']],
  ['rimrose', []],
  ['  ', []],
  ['.*', []],
])('%p finds %p', (query, expected) => {
  expect(names(query)).toEqual(expected);
});

test('agrees with a plain scan, in the order of nameRank, for any limit', () => {
  const words = fc.array(fc.stringMatching(/^[abc]{1,4}$/), { minLength: 1, maxLength: 3 });
  fc.assert(
    fc.property(fc.array(words, { minLength: 30, maxLength: 60 }), words, fc.nat(8), (all, query, limit) => {
      const rank = (name) => nameRank(foldName(name), query.join(''));
      const scanned = all
        .filter((name) => query.every((typed) => name.some((word) => word.startsWith(typed))))
        .map((name) => name.join(' '))
        .sort((a, b) => rank(a) - rank(b));
      const found = indexByName(all.map((name) => ({ name: name.join(' ') })))(query.join(' '), limit);
      expect(found.map(({ name }) => name)).toEqual(scanned.slice(0, limit));
    }),
    { seed: 1 },
  );
});

test('the server’s prefixes find a name from any of its words', () => {
  const { namePrefixes } = nameSearchFields('La Fausse Marie-Rose');
  for (const query of ['la f', 'FAUSSE', 'marie rose', 'La Fausse Marie-Rose']) {
    expect(namePrefixes).toContain(namePrefixOf(query));
  }
  expect(namePrefixOf('l')).toBeNull();
});

test.each([
  ['roche sabots', ['rochesabots', 'sabots']],
  ['Sabots', ['sabots']],
  ['l a', ['la']],
  ['l', []],
])('for “%s” the server is asked for %j', (query, prefixes) => {
  expect(prefixesToTry(query)).toEqual(prefixes);
});

test('nothing that is stored holds half a character', () => {
  const stored = [
    ...nameSearchFields('a𠮷野').namePrefixes,
    namePrefixOf(`a${'𠮷'.repeat(20)}`),
    nameSchema.parse('x\ud83e'),
  ];
  expect(stored.filter((text) => !text.isWellFormed())).toEqual([]);
});
