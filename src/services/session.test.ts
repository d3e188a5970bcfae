import { memoryStorage } from '../../tests/support/device';
import { watchSession } from './session';

jest.mock('firebase/auth', () => ({
  onAuthStateChanged: (auth, listener) => ((auth.answer = (uid) => listener(uid && { uid })), () => {}),
  signOut: (auth) => new Promise((resolve) => (auth.finishSignOut = resolve)),
}));

const settle = () => new Promise(setImmediate);

async function launch(storage) {
  const [auth, reports] = [{}, []];
  watchSession({ firebase: () => ({ auth }), storage }, (signedIn) => reports.push(signedIn));
  await settle();
  reports[0]?.followAuth();
  return { auth, reports, users: () => reports.map((signedIn) => signedIn?.userId ?? null) };
}

async function signedInPhone() {
  const storage = memoryStorage();
  (await launch(storage)).auth.answer('rosa');
  return storage;
}

test('a launch does not wait for Auth, nor end when Auth has dropped its user', async () => {
  const { auth, users } = await launch(await signedInPhone());
  expect(users()).toEqual(['rosa']);
  auth.answer(null);
  expect(users()).toEqual(['rosa']);
});

test('a signed-in launch does not start Firebase until it is asked to follow Auth', async () => {
  const firebase = jest.fn(() => ({ auth: {} }));
  const storage = await signedInPhone();
  const signedIn = await new Promise((resolve) => watchSession({ firebase, storage }, resolve));
  expect(firebase).not.toHaveBeenCalled();
  signedIn.followAuth();
  expect(firebase).toHaveBeenCalled();
});

test('a sign-out by Auth later on, as for a revoked token, ends the session for good', async () => {
  const storage = await signedInPhone();
  const { auth, users } = await launch(storage);
  auth.answer('rosa');
  auth.answer(null);
  expect(users()).toEqual(['rosa', null]);
  expect((await launch(storage)).users()).toEqual([]);
});

test('a sign-out takes effect at once, and is finished after a kill before Auth got to it', async () => {
  const storage = await signedInPhone();
  const killed = await launch(storage);
  await killed.reports[0].signOut();
  expect(killed.users()).toEqual(['rosa', null]);

  const { auth, users } = await launch(storage);
  auth.answer('rosa');
  auth.finishSignOut();
  await settle();
  auth.answer('sam');
  expect(users()).toEqual([null, 'sam']);
  expect((await launch(storage)).users()).toEqual(['sam']);
});

test('one user’s late sign-out leaves the next user signed in', async () => {
  const { auth, reports, users } = await launch(await signedInPhone());
  auth.answer('sam');
  await reports[0].signOut();
  expect(users()).toEqual(['rosa', 'sam']);
});
