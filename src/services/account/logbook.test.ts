import { anAscent, memoryStorage } from '../../../tests/support/device';
import { keysOf } from '../storage/keys';
import { openShelf } from '../storage/shelf';
import { openLogbook } from './logbook';

const keys = keysOf('rosa');
const changes = (...ascents) => new Map(ascents.map((ascent) => [ascent.id, ascent]));

async function launch(storage, serverHas = [anAscent('a'), anAscent('b')]) {
  const read = jest.fn(async () => changes(...serverHas));
  const logbook = openLogbook({ shelf: openShelf(storage), keys }, read);
  await logbook.readFromDevice();
  return {
    ...logbook,
    read,
    ids: () =>
      logbook.state
        .getState()
        .ascents.map(({ id }) => id)
        .sort(),
  };
}

async function syncedPhone() {
  const storage = memoryStorage();
  await (await launch(storage)).catchUpTo(2);
  return storage;
}

test('neither a restart nor the device’s own change costs a read', async () => {
  const storage = await syncedPhone();
  await (await launch(storage)).accept('c', { ascent: anAscent('c'), revision: 3 });
  const logbook = await launch(storage);
  await logbook.catchUpTo(3);
  expect(logbook.ids()).toEqual(['a', 'b', 'c']);
  expect(logbook.read).not.toHaveBeenCalled();
});

test('a slow read neither holds up nor undoes a later edit or deletion', async () => {
  const logbook = await launch(await syncedPhone());
  let answer;
  logbook.read.mockReturnValue(new Promise((resolve) => (answer = resolve)));
  const catchingUp = logbook.catchUpTo(3);
  await logbook.accept('a', { ascent: anAscent('a', { editedAt: 2, notes: 'Edited' }), revision: 4 });
  await logbook.accept('b', { ascent: null, revision: 5 });
  answer(changes(anAscent('a'), anAscent('b'), anAscent('c')));
  await catchingUp;
  expect(logbook.state.getState()).toMatchObject({
    revision: 3,
    ascents: [{ id: 'c' }, { id: 'a', notes: 'Edited' }],
  });
});

test('a damaged shard is fetched again, even after an offline log has rewritten it', async () => {
  const storage = await syncedPhone();
  const [shard] = [...storage.entries].find(([, text]) => text.includes('"id":"a"'));
  storage.entries.set(shard, '[{"id":');
  // 'aaa' shares the shard of 'a'.
  await (await launch(storage)).accept('aaa', { ascent: anAscent('aaa'), revision: 3 });
  expect(storage.entries.get(shard)).toContain('"id":"aaa"');

  const logbook = await launch(storage);
  logbook.read.mockRejectedValueOnce(new Error('unavailable'));
  await expect(logbook.catchUpTo(3)).rejects.toThrow();
  expect(logbook.ids()).toEqual(['aaa', 'b']);
  expect(logbook.setback.getState()).toMatchObject({ error: new Error('unavailable') });
  await logbook.catchUpTo(3);
  expect(logbook.setback.getState()).toBeNull();
  expect(logbook.read).toHaveBeenLastCalledWith(0);
  expect(logbook.ids()).toEqual(['a', 'aaa', 'b']);
});

test('an ascent that found no room is read again at the next launch', async () => {
  const storage = await syncedPhone();
  storage.capacity = storage.size();
  await (await launch(storage)).accept('c', { ascent: anAscent('c'), revision: 3 });
  const logbook = await launch(storage, [anAscent('c')]);
  await logbook.catchUpTo(3);
  expect(logbook.read).toHaveBeenCalledWith(2);
  expect(logbook.ids()).toEqual(['a', 'b', 'c']);
});
