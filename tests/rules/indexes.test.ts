import { sortBy, uniqBy } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import declared from '../../firestore.indexes.json';
import { queriesIn } from './queries';
import { parse, shippedSources } from './source';

const MATCHES = ['==', 'in', 'array-contains', 'array-contains-any'];

/** The fields of the index that serves a query: those matched, in any order, and then those scanned. */
function fieldsFor({ clauses }) {
  const ofKind = (...kinds) => clauses.filter(({ kind }) => kinds.includes(kind));
  const matched = ofKind('where')
    .filter(({ detail }) => MATCHES.includes(detail))
    .map(({ field, detail }) => ({ field, mode: detail.startsWith('array') ? 'CONTAINS' : 'ASCENDING' }));
  const orders = ofKind('orderBy').map(({ field, detail }) => ({
    field,
    mode: detail === 'desc' ? 'DESCENDING' : 'ASCENDING',
  }));
  const unordered = [...sortBy(ofKind('where'), ['field']), ...ofKind('sum', 'average')]
    .filter(({ detail }) => !MATCHES.includes(detail))
    .map(({ field }) => ({ field, mode: orders.at(-1)?.mode ?? 'ASCENDING' }));
  return { matched, scanned: uniqBy([...orders, ...unordered], ({ field }) => field) };
}

function hasFieldIndex({ collection, scope }, { field, mode }) {
  const override = declared.fieldOverrides.find(
    (each) => each.collectionGroup === collection && each.fieldPath === field,
  );
  if (!override) return scope === 'COLLECTION';
  return override.indexes.some(
    (index) => index.queryScope === scope && (index.order ?? index.arrayConfig) === mode,
  );
}

function isServed(query) {
  const { matched, scanned } = fieldsFor(query);
  const fields = [...matched, ...scanned];
  // Firestore merges single-field indexes for any number of matches, but not for a scan as well.
  if (scanned.length === 0 || fields.length === 1)
    return fields.every((field) => hasFieldIndex(query, field));
  return declared.indexes
    .filter((index) => index.collectionGroup === query.collection && index.queryScope === query.scope)
    .map((index) =>
      index.fields.map((each) => ({ field: each.fieldPath, mode: each.order ?? each.arrayConfig })),
    )
    .some(
      (indexed) =>
        isEqual(new Set(indexed.slice(0, matched.length)), new Set(matched)) &&
        isEqual(indexed.slice(matched.length), scanned),
    );
}

// The emulator answers any query, so only this test stands between a missing index and production.
test('every query has its index', () => {
  const queries = shippedSources().flatMap(queriesIn);
  const lacking = queries
    .filter((query) => !isServed(query))
    .map((query) => `${query.place} needs ${query.collection}: ${JSON.stringify(fieldsFor(query))}`);
  expect(queries.length).toBeGreaterThan(20);
  expect(lacking).toEqual([]);
});

test.each([
  [`collection('ascents').where('userId', '==', me).where('routeId', 'in', ids)`, [true]],
  [`collection('ascents').where('userId', '==', me).orderBy('attempts')`, [false]],
  [`collection('ascents').where('notes', '==', '')`, [false]],
  [
    `collection('ascents').where('userId', '==', me).aggregate({ xp: AggregateField.sum('xpAwarded') })`,
    [false],
  ],
  [`database().collectionGroup('feed').where('userId', '==', me)`, [true]],
  [`database().collectionGroup('feed').where('routeId', '==', id)`, [false]],
  [`const mine = collection('saves').where('userId', '==', me); mine.orderBy('createdAt')`, [false]],
  [`query(collectionOf(db, 'ascents'), where('userId', '==', me), where('revision', '>', 3))`, [true]],
  [`query(collectionOf(db, 'ascents'), where('userId', '==', me), orderBy('revision', 'desc'))`, [false]],
  [
    `query(collectionOf(db, 'crews'), ...(id ? [where('id', '==', id)] : []), orderBy('name'))`,
    [false, true],
  ],
  [`query(unknown, where('userId', '==', me), where('revision', '>', 3))`, [false]],
])('the check judges %s', (code, served) => {
  expect(queriesIn(parse('sample.ts', code)).map(isServed)).toEqual(served);
});

test('the check does not pass over a clause that it cannot place', () => {
  expect(() => queriesIn(parse('sample.ts', `clauses.push(orderBy('name'))`))).toThrow('sample.ts:1');
});
