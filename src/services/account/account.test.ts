import { initializeApp } from 'firebase/app';
import { getFirestore } from 'firebase/firestore';
import { memoryPhotoCopies, memoryStorage } from '../../../tests/support/device';
import { TRIPS } from '../catalogue/keeper';
import { watchSession } from '../session';
import { keysOf } from '../storage/keys';
import versionOne from '../storage/sample-v1.json';
import { openAccount } from './account';

jest.mock('react-native-web/dist/exports/AppState', () => ({ addEventListener: () => ({ remove() {} }) }));
jest.mock('firebase/auth', () => ({ onAuthStateChanged: () => () => {}, signOut: async () => {} }));
jest.mock('./follow', () => ({ followServer: jest.fn(() => []) }));
jest.mock('./logbookChanges', () => ({ readLogbookChanges: jest.fn() }));

const db = getFirestore(initializeApp({ projectId: 'demo-unused' }));
const sampleStorage = () =>
  memoryStorage(new Map(Object.entries(versionOne).map(([key, value]) => [key, JSON.stringify(value)])));

/** A phone with no signal, on which Auth has yet to answer. */
const servicesWith = (storage) => ({
  storage,
  firebase: () => ({ db, auth: { authStateReady: () => new Promise(() => {}) } }),
  network: { watch: (report) => (report(false), () => {}) },
  photoCopies: memoryPhotoCopies(new Set(['topo'])),
  dropSharedFiles: jest.fn(),
});

async function launch(services) {
  const account = await openAccount(
    services,
    await new Promise((resolve) => watchSession(services, resolve)),
  );
  account.start();
  await jest.advanceTimersByTimeAsync(1000);
  return account;
}

beforeEach(() => {
  jest.useFakeTimers().clearAllTimers();
  globalThis.requestAnimationFrame = setTimeout;
});

// The sample is what a phone holds after using the first release. It is never edited.
test('what format version 1 stored still opens', async () => {
  const { standing, outbox, catalogue, keeper, choice } = await launch(servicesWith(sampleStorage()));
  const { items, damagedKeys } = outbox.state.getState();
  expect(damagedKeys).toEqual([]);
  expect(items.map(({ change, refusal }) => refusal ?? change.kind)).toEqual([
    'You already onsighted this route. Only one onsight or flash counts.',
    'setSaved',
    'deleteAscent',
    'putAscent',
    'setAppearance',
    'setPreferences',
  ]);
  expect(standing.getState()).toMatchObject({
    loaded: true,
    ascents: [
      { routeName: 'Morning Tide', style: 'flash', notes: 'Wet at the start' },
      { routeName: 'Grey Heron', style: 'onsight' },
    ],
    character: { displayName: 'Rosa', xp: 280, level: 3, equipped: [] },
    preferences: { gradeSystemRoute: 'yds' },
  });
  expect(standing.getState().saves.size).toBe(2);

  const plan = { centres: [], savedCragIds: [], trips: choice(TRIPS).getState().value };
  await expect(keeper.carryOut(plan, new AbortController().signal)).rejects.toThrow('does not answer');
  expect(Object.values(keeper.tripProgress.getState())).toEqual([{ status: 'ready', crags: 1, kept: 1 }]);
  expect([...catalogue.state.getState().guides.values()]).toMatchObject([
    {
      crag: { name: 'Heron Buttress' },
      routes: [{ gradeLabel: '6a' }, { name: 'Grey Heron', bolts: 11, lengthM: 28 }],
    },
  ]);
});

test('an account opens even when nothing can be read', async () => {
  const broken = () => Promise.reject(new Error('database is locked'));
  const services = servicesWith({ ...sampleStorage(), getAllKeys: broken, multiGet: broken });
  const opening = openAccount(services, { userId: 'rosa' });
  await jest.advanceTimersByTimeAsync(100);
  expect((await opening).standing.getState()).toMatchObject({ loaded: false, ascents: [] });
});

test('a catch-up that failed is tried again unprompted', async () => {
  const { readLogbookChanges } = jest.requireMock('./logbookChanges');
  const storage = sampleStorage();
  await storage.multiRemove(Object.keys(versionOne).filter((key) => key.includes('/outbox/')));
  const { standing } = await launch(servicesWith(storage));
  const deletedElsewhere = new Map([[standing.getState().ascents[1].id, null]]);
  readLogbookChanges.mockRejectedValueOnce(new Error('unavailable')).mockResolvedValue(deletedElsewhere);
  jest.requireMock('./follow').followServer.mock.lastCall[2].onUser({ logRevision: 3 });
  await jest.advanceTimersByTimeAsync(1000);
  expect(readLogbookChanges).toHaveBeenCalledTimes(2);
  expect(standing.getState().ascents).toMatchObject([{ routeName: 'Grey Heron' }]);
});

test('an earlier account of the same address leaves the phone, and another user’s stays', async () => {
  const storage = sampleStorage();
  const [deleted, friend] = [keysOf('deleted'), keysOf('friend')];
  const { email } = Object.values(versionOne).find((value) => value.email);
  await storage.multiSet([
    [deleted.profile, JSON.stringify({ email })],
    [`${deleted.logbook}0`, '[]'],
    [friend.profile, JSON.stringify({ email: 'friend@cragling.example' })],
  ]);
  await launch(servicesWith(storage));
  jest.requireMock('./follow').followServer.mock.lastCall[2].onUser({ email, logRevision: 0 });
  await jest.advanceTimersByTimeAsync(1000);
  const left = [...storage.entries.keys()];
  expect(left.filter((key) => key.startsWith(deleted.everything))).toEqual([]);
  expect(left).toEqual(expect.arrayContaining([friend.profile, ...Object.keys(versionOne)]));
});

test('forgetting leaves nothing of the user, whatever is written afterwards', async () => {
  const services = servicesWith(sampleStorage());
  const { forget, choice } = await launch(services);
  await forget();
  choice(TRIPS).setState({ value: [] });
  await jest.advanceTimersByTimeAsync(60_000);
  expect([...services.storage.entries.keys(), ...services.photoCopies.kept]).toEqual([]);
  expect(services.dropSharedFiles).toHaveBeenCalled();
});
