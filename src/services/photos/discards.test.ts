import { memoryStorage } from '../../../tests/support/device';
import { discardPhotos, finishDiscards } from './discards';

test('a photo that the store could not remove goes at a later launch, and is then forgotten', async () => {
  const stored = new Set(['kept', 'topo', 'screenshot']);
  const remove = jest.fn(async (key) => void stored.delete(key)).mockRejectedValueOnce(new Error('503'));
  const phone = { media: { remove }, storage: memoryStorage() };

  await discardPhotos(phone, ['screenshot', 'topo']);
  expect([...stored]).toEqual(['kept', 'screenshot']);

  await finishDiscards(phone);
  expect([...stored]).toEqual(['kept']);
  expect(remove.mock.calls.flat()).toEqual(['screenshot', 'topo', 'screenshot']);
  expect(phone.storage.entries.size).toBe(0);
});
