import { renderHook } from '@testing-library/react-native';
import { useAccount } from '@/services/context';
import { useChangeAppearance } from './useChangeAppearance';

jest.mock('@/services/context', () => ({ useAccount: jest.fn() }));

test('a new name is queued without the look, and a save that changes nothing is not queued', async () => {
  const character = { displayName: 'Climber', look: { skin: 'sand' }, level: 3 };
  const add = jest.fn();
  useAccount.mockReturnValue({ outbox: { add }, standing: { getState: () => ({ character }) } });
  const change = renderHook(useChangeAppearance).result.current;

  await change({ displayName: 'Climber', look: { skin: 'sand' } });
  await change({ displayName: 'Ada', look: { skin: 'sand' } });

  expect(add.mock.calls).toEqual([[{ kind: 'setAppearance', changes: { displayName: 'Ada' }, atLevel: 3 }]]);
});
