import { renderHook } from '@testing-library/react-native';
import { AccountContext, ServicesContext } from '@/services/context';
import { PUSH_KEY } from '@/services/storage/keys';
import { memoryStorage } from '../../../../tests/support/device';
import { usePushFarewell } from './usePushFarewell';

jest.mock('firebase/firestore', () => ({}));
jest.mock('firebase/functions', () => ({}));
jest.useFakeTimers();

const userWith = (tokenId) => ({ choice: () => ({ getState: () => ({ value: { tokenId } }) }) });

test.each([
  ['nobody', null, { tries: 3, registered: false }],
  ['the next user', userWith(null), { tries: 3, registered: false }],
  ['its own user', userWith('mine'), { tries: 0, registered: true }],
])('a registered phone whose signal returns while %s is signed in', async (_, account, outcome) => {
  const storage = memoryStorage(new Map([[PUSH_KEY, '{"tokenId":"mine","claimed":true}']]));
  const noSignal = new Error('SERVICE_NOT_AVAILABLE');
  const unregister = jest
    .fn(async () => {})
    .mockRejectedValueOnce(noSignal)
    .mockRejectedValueOnce(noSignal);
  renderHook(usePushFarewell, {
    wrapper: ({ children }) => (
      <ServicesContext value={{ storage, push: { unregister } }}>
        <AccountContext value={account}>{children}</AccountContext>
      </ServicesContext>
    ),
  });
  await jest.advanceTimersByTimeAsync(5 * 60_000);
  expect({ tries: unregister.mock.calls.length, registered: storage.entries.has(PUSH_KEY) }).toEqual(outcome);
});
