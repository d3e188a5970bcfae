import { act, renderHook } from '@testing-library/react-native';
import { createStore } from 'zustand';
import { AccountContext } from '@/services/context';
import { usePreferenceEditing } from './usePreferenceEditing';

jest.mock('firebase/firestore', () => ({}));
jest.mock('firebase/functions', () => ({}));

test.each([
  ['stays once it is stored', true, 'imperial'],
  ['goes back if it cannot be stored', false, 'metric'],
])('a choice shows at once, and %s', async (_, hasRoom, units) => {
  const standing = createStore(() => ({ preferences: { units: 'metric', notifyCrewSends: true } }));
  let finishWriting;
  async function add({ changes }) {
    await new Promise((resolve) => (finishWriting = resolve));
    if (!hasRoom) throw new Error('The disk is full.');
    standing.setState(({ preferences }) => ({ preferences: { ...preferences, ...changes } }));
  }
  const account = { standing, outbox: { add } };
  const { result } = renderHook(usePreferenceEditing, {
    wrapper: ({ children }) => <AccountContext value={account}>{children}</AccountContext>,
  });

  await act(async () => result.current[1]({ units: 'imperial' }));
  expect(result.current[0]).toEqual({ units: 'imperial', notifyCrewSends: true });
  await act(async () => finishWriting());
  expect(result.current[0]).toEqual({ units, notifyCrewSends: true });
});
