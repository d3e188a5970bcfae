import { readFileSync } from 'node:fs';
import { collection, deleteDoc, doc, getDoc, getDocs, query, setDoc, where } from 'firebase/firestore';
import { ACCESS_TABLE, SURROUNDINGS } from './accessTable';
import { declaredCollections } from './source';
import { allowed, rulesWorld, USER } from './world';

const { as, seed } = rulesWorld('access');

/** Tries all five operations on a row's document, and names those that were allowed. */
async function operationsOpenTo(userId, row, account = {}) {
  const { path, data = { userId: 'owner' }, change = {}, filter = {} } = row;
  const ref = doc(as(userId), path);
  const filters = Object.entries(filter).map(([field, value]) => where(field, '==', value));
  const write = () => allowed(setDoc(ref, { ...data, ...change }));

  await seed({ ...SURROUNDINGS, ...account, [path]: null });
  const create = await write();
  await seed({ [path]: data, ...account });
  const [get, list] = await Promise.all([
    allowed(getDoc(ref)),
    allowed(getDocs(query(collection(as(userId), ref.parent.path), ...filters))),
  ]);
  const outcomes = { get, list, create, update: await write(), delete: await allowed(deleteDoc(ref)) };
  return Object.keys(outcomes)
    .filter((operation) => outcomes[operation])
    .join(' ');
}

test.each(ACCESS_TABLE)('$path', async (row) => {
  const leftOver = row.path === 'users/owner' ? 'get' : '';
  expect({
    owner: await operationsOpenTo('owner', row),
    other: await operationsOpenTo('other', row),
    steward: await operationsOpenTo('steward', row),
    signedOut: await operationsOpenTo(null, row),
    deleting: await operationsOpenTo('owner', row, { 'users/owner': { ...USER, deleting: true } }),
    deleted: await operationsOpenTo('owner', row, { 'users/owner': null }),
  }).toEqual({
    owner: '',
    other: '',
    steward: '',
    signedOut: '',
    deleting: leftOver,
    deleted: leftOver,
    ...row.may,
  });
});

test('every collection in the types and in the rules has a row', () => {
  const collectionOf = (path) =>
    path
      .split('/')
      .filter((_, place) => place % 2 === 0)
      .join('/*/');
  const matches = readFileSync('firestore.rules', 'utf8').match(/(?<=match \/)(?!databases)\S+/g);
  const rows = ACCESS_TABLE.map(({ path }) => collectionOf(path));
  expect(new Set(rows)).toEqual(new Set([...declaredCollections(), ...matches.map(collectionOf)]));
});
