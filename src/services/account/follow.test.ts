import { onSnapshot, runTransaction } from 'firebase/firestore';
import { createStore } from 'zustand/vanilla';
import { FIRST_PREFERENCES } from '@/domain/people';
import { followServer } from './follow';

jest.mock('firebase/functions', () => ({}));
jest.mock('firebase/firestore', () =>
  Object.fromEntries(
    ['collection', 'doc', 'onSnapshot', 'query', 'runTransaction', 'where'].map((name) => [name, jest.fn()]),
  ),
);

const snapshotOf = (user) => ({
  metadata: { fromCache: false },
  exists: () => Boolean(user),
  data: () => user,
});
const LIVING = { ...FIRST_PREFERENCES, email: 'ada@example.com', deleting: false };

test.each([
  ['only the listener misses the user', undefined, LIVING, 0],
  ['the server confirms that the user is gone', undefined, undefined, 1],
  ['the user is marked as deleting', { ...LIVING, deleting: true }, LIVING, 1],
])('the device is wiped only for a real deletion: %s', async (_, heard, stored, wipes) => {
  jest.clearAllMocks();
  runTransaction.mockResolvedValue(snapshotOf(stored));
  const listeners = { onReachable: jest.fn(), onUser: jest.fn(), onDeleted: jest.fn() };
  followServer(
    { userId: 'ada', server: {} },
    createStore(() => ({})),
    listeners,
  );

  const [, , onUserSnapshot] = onSnapshot.mock.calls[0];
  await onUserSnapshot(snapshotOf(heard));
  expect(listeners.onDeleted).toHaveBeenCalledTimes(wipes);
});
