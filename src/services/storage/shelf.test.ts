import { z } from 'zod';
import { memoryPhotoCopies, memoryStorage } from '../../../tests/support/device';
import { keysOf, SESSION_KEY } from './keys';
import { roomMaker } from './room';
import { openShelf } from './shelf';

const [mine, theirs] = [keysOf('rosa'), keysOf('cache')];

const LEAST_NEEDED_FIRST = [
  `${theirs.guides}saved`,
  `${mine.weather}here`,
  `${mine.guides}scrolled-past`,
  `${mine.guides}nearby`,
  'topo',
  `${mine.logbook}0`,
  `${mine.guides}saved`,
  `${mine.guides}here`,
  `${mine.areas}u09`,
];
const IRREPLACEABLE = [
  SESSION_KEY,
  `${mine.outbox}1`,
  `${theirs.outbox}1`,
  mine.profile,
  `${mine.choices}trips`,
  'firebase:authUser',
];

function fullPhone() {
  const stored = [...IRREPLACEABLE, ...LEAST_NEEDED_FIRST].sort();
  const storage = memoryStorage(new Map(stored.map((key) => [key, '1234567890'])));
  storage.capacity = storage.size();
  const dropped = [];
  const { multiRemove } = storage;
  storage.multiRemove = (keys) => multiRemove(keys).then(() => dropped.push(...keys));
  const photoCopies = {
    ...memoryPhotoCopies(new Set(['topo'])),
    remove: (key) => storage.multiRemove([key]),
  };
  const wanted = () => ({ chosen: ['saved'], handy: ['here', 'nearby'] });
  return { storage, dropped, shelf: openShelf(storage, roomMaker({ storage, photoCopies }, mine, wanted)) };
}

test('a full disk gives up no more cache than a change needs, and none for more cache', async () => {
  const { shelf, dropped } = fullPhone();
  expect(await shelf.cache({ [`${mine.guides}new`]: 1 })).toBe(false);
  await shelf.keep({ [`${mine.outbox}2`]: 'sixteen letters!' });
  expect(dropped).toEqual(LEAST_NEEDED_FIRST.slice(0, 2));
});

test('what matters least goes first, no queue ever does, and then the change is refused', async () => {
  const { shelf, dropped } = fullPhone();
  await expect(shelf.keep({ [`${mine.outbox}2`]: 'x'.repeat(500) })).rejects.toThrow('storage is full');
  expect(dropped).toEqual(LEAST_NEEDED_FIRST);
});

test('a row that is damaged, or too large for Android to read, costs only itself', async () => {
  const storage = memoryStorage(
    new Map(Object.entries({ a: '1', huge: '2', torn: '[3', odd: '"4"', zero: '0' })),
  );
  const multiGet = (keys) =>
    keys.includes('huge') ? Promise.reject(new Error('Row too big')) : storage.multiGet(keys);
  const shelf = openShelf({ ...storage, multiGet });
  expect(await shelf.read([...storage.entries.keys(), 'missing'], z.number())).toEqual([1, 0]);
});

test('a write under way, or one that follows, does not bring back what was erased', async () => {
  const storage = memoryStorage(new Map([[theirs.profile, '1']]));
  const multiSet = (pairs) => new Promise(setImmediate).then(() => storage.multiSet(pairs));
  const shelf = openShelf({ ...storage, multiSet });
  const underWay = shelf.cache({ [mine.profile]: 1 });
  await shelf.erase(mine.everything);
  await Promise.allSettled([
    underWay,
    shelf.cache({ [mine.profile]: 2 }),
    shelf.keep({ [`${mine.outbox}1`]: 3 }),
  ]);
  expect([...storage.entries.keys()]).toEqual([theirs.profile]);
});
