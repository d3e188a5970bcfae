import { anAscent, memoryStorage } from '../../../tests/support/device';
import { openShelf } from '../storage/shelf';
import { openOutbox } from './outbox';

const log = (id) => ({ kind: 'putAscent', ascent: anAscent(id) });
const unreachable = () => Promise.reject(new Error('unavailable'));
const idsIn = (outbox) => outbox.state.getState().items.map(({ change }) => change.ascent.id);

async function storageWith(...ids) {
  const storage = memoryStorage();
  const outbox = await openOutbox(openShelf(storage), 'outbox/', unreachable);
  for (const id of ids) await outbox.add(log(id));
  outbox.close();
  return storage;
}

beforeEach(() => void jest.useFakeTimers().clearAllTimers());

test('a change stays queued through a day without a signal, tried about once a minute', async () => {
  const send = jest.fn(unreachable);
  const outbox = await openOutbox(openShelf(memoryStorage()), 'outbox/', send);
  await outbox.add(log('a'));
  await jest.advanceTimersByTimeAsync(24 * 3600_000);
  expect(idsIn(outbox)).toEqual(['a']);
  expect(send.mock.calls.length / (24 * 60)).toBeCloseTo(1.3, 0);

  send.mockResolvedValue(() => {});
  await jest.advanceTimersByTimeAsync(60_000);
  expect(idsIn(outbox)).toEqual([]);
});

test('syncing gives up on a hanging try, and ignores its late answer', async () => {
  const [late, fresh] = [jest.fn(), jest.fn()];
  const send = jest
    .fn(async () => fresh)
    .mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 20_000, late)));
  const outbox = await openOutbox(openShelf(memoryStorage()), 'outbox/', send);
  await outbox.add(log('a'));
  await jest.advanceTimersByTimeAsync(500);
  await outbox.sync();
  expect(send).toHaveBeenCalledTimes(1);

  await jest.advanceTimersByTimeAsync(5000);
  await outbox.sync();
  expect(idsIn(outbox)).toEqual([]);
  await jest.runAllTimersAsync();
  expect([fresh.mock.calls.length, late.mock.calls.length]).toEqual([1, 0]);
});

test('a damaged entry is reported, never written over, and holds up nothing', async () => {
  const storage = await storageWith('a', 'b');
  storage.entries.set('outbox/2', '{"position":2,"cha');
  const outbox = await openOutbox(openShelf(storage), 'outbox/', unreachable);
  await outbox.add(log('c'));
  expect(idsIn(outbox)).toEqual(['a', 'c']);
  expect(outbox.state.getState().damagedKeys).toEqual(['outbox/2']);

  await outbox.discardDamaged();
  expect([...storage.entries.keys()]).toEqual(['outbox/1', 'outbox/3']);
});

test('a queue that cannot be read still opens, and takes nothing until it has been read', async () => {
  const storage = await storageWith('a');
  const listing = jest.spyOn(storage, 'getAllKeys').mockRejectedValue(new Error('database is locked'));
  const outbox = await openOutbox(openShelf(storage), 'outbox/', unreachable);
  await expect(outbox.add(log('b'))).rejects.toThrow('storage can’t be read');

  listing.mockRestore();
  await outbox.add(log('b'));
  expect(idsIn(outbox)).toEqual(['a', 'b']);
});

test('after its owner has signed out, nothing more is sent or taken', async () => {
  const storage = await storageWith('a', 'b');
  const send = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 1000, () => {})));
  const outbox = await openOutbox(openShelf(storage), 'outbox/', send);
  void outbox.sync();
  await jest.advanceTimersByTimeAsync(500);
  outbox.close();
  await expect(outbox.add(log('c'))).rejects.toThrow('signed out');
  await jest.runAllTimersAsync();
  expect(send).toHaveBeenCalledTimes(1);
  expect(storage.entries.size).toBe(2);
});
