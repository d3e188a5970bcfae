import { Refusal } from '@/domain/refusal';
import { openPhotoDraft } from './draft';

function draftOfOldPhoto() {
  const stored = new Set(['old']);
  const network = jest.fn(async () => {});
  const draft = openPhotoDraft(
    {
      put: (uri) => network().then(() => (stored.add(uri), uri)),
      remove: async (key) => void stored.delete(key),
    },
    'old',
  );
  const add = (uri) => draft.add(async () => uri);
  return {
    ...draft,
    add,
    network,
    stored: () => [...stored],
    save: (send = async (key) => key) => draft.save(send, 'old'),
    /** Starts an upload, and gives the way to let it arrive. */
    addSlowly: (uri) =>
      new Promise((started) => {
        network.mockImplementationOnce(() => new Promise((arrive) => started(() => (arrive(), adding))));
        const adding = add(uri);
      }),
  };
}
const failWith = (error) => () => Promise.reject(error);

test('an untouched photo is saved as it was', async () => {
  const draft = draftOfOldPhoto();
  expect(await draft.save()).toBe('old');
  draft.abandon();
  expect(draft.stored()).toEqual(['old']);
});

test('replaced photos stay until the save has succeeded', async () => {
  const draft = draftOfOldPhoto();
  await draft.add('first');
  await draft.add('second');
  await draft.save(async () => expect(draft.stored()).toContain('old'));
  draft.abandon();
  expect(draft.stored()).toEqual(['second']);
});

test('a cleared photo leaves the store with the save, and stays without one', async () => {
  const [saved, abandoned] = [draftOfOldPhoto(), draftOfOldPhoto()];
  saved.clear();
  abandoned.clear();
  expect(await saved.save()).toBeNull();
  abandoned.abandon();
  expect([saved.stored(), abandoned.stored()]).toEqual([[], ['old']]);
});

test.each([
  ['was refused', new Refusal('No.'), ['old']],
  ['got no answer, and so may have arrived', new Error('Timed out.'), ['old', 'new']],
])('leaving after a save that %s', async (_, error, kept) => {
  const draft = draftOfOldPhoto();
  await draft.add('new');
  await expect(draft.save(failWith(error))).rejects.toBe(error);
  draft.abandon();
  expect(draft.stored()).toEqual(kept);
});

test('a refusal does not prove that an earlier try never arrived', async () => {
  const draft = draftOfOldPhoto();
  await draft.add('new');
  await expect(draft.save(failWith(new Error()))).rejects.toThrow();
  await expect(draft.save(failWith(new Refusal()))).rejects.toThrow();
  draft.abandon();
  expect(draft.stored()).toEqual(['old', 'new']);
});

test('a photo added and cleared again leaves alone the one that another steward saved meanwhile', async () => {
  const remove = jest.fn(async () => {});
  const draft = openPhotoDraft({ put: async (uri) => uri, remove }, null);
  await draft.add(async () => 'mine');
  draft.clear();
  await draft.save(async () => {}, 'theirs');
  expect(remove.mock.calls).toEqual([['mine']]);
});

test('a save waits for the upload', async () => {
  const draft = draftOfOldPhoto();
  const arrive = await draft.addSlowly('new');
  const saving = draft.save();
  await arrive();
  expect(await saving).toBe('new');
});

test('an upload that outlives its form is removed, and the save that waited for it is not sent', async () => {
  const draft = draftOfOldPhoto();
  const arrive = await draft.addSlowly('new');
  const saving = draft.save();
  draft.abandon();
  await expect(saving).rejects.toThrow();
  await arrive();
  expect(draft.stored()).toEqual(['old']);
});

test.each([
  ['retry', 'new'],
  ['drop', 'old'],
])('a failed upload holds back the save until %s', async (action, key) => {
  const draft = draftOfOldPhoto();
  draft.network.mockRejectedValueOnce(new Error());
  await draft.add('new');
  await expect(draft.save()).rejects.toThrow('Retry or drop it');
  await draft[action]();
  expect(await draft.save()).toBe(key);
  expect(draft.stored()).toEqual([key]);
});
