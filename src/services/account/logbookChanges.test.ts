import { range } from 'es-toolkit/math';
import { initializeApp } from 'firebase/app';
import { getFirestore, queryEqual } from 'firebase/firestore';
import { anAscent } from '../../../tests/support/device';
import { readLogbookChanges } from './logbookChanges';

// It only builds queries, and never connects.
const db = getFirestore(initializeApp({ projectId: 'demo-unused' }));

test('a download that breaks goes on from its last page, and hears of what changed meanwhile', async () => {
  const readAll = jest
    .fn()
    .mockResolvedValueOnce(range(1, 501).map((revision) => anAscent(`a${revision}`, { revision })))
    .mockRejectedValueOnce(new Error('unavailable'))
    .mockResolvedValueOnce([anAscent('a1', { revision: 501, notes: 'Edited' })]);
  const base = { userId: 'rosa', server: { db, readAll, readMap: async () => new Map([['a2', {}]]) } };

  await expect(readLogbookChanges(base, 0)).rejects.toThrow();
  const changes = await readLogbookChanges(base, 0);
  const [first, failed, resumed] = readAll.mock.calls.flat();
  expect([queryEqual(resumed, failed), queryEqual(resumed, first)]).toEqual([true, false]);
  expect([changes.size, changes.get('a1').notes, changes.get('a2')]).toEqual([500, 'Edited', null]);
});
