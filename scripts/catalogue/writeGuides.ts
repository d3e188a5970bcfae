import { chunk, groupBy } from 'es-toolkit/array';
import type { DocumentReference, WriteBatch } from 'firebase-admin/firestore';
import { docIds } from '@/domain/documents';
import type { Guide } from '@/domain/guide';
import { packedCopiesOf } from '../../functions/src/catalogue/guides';
import { sourcesOf } from '../../functions/src/catalogue/sources';
import { collection, database } from '../../functions/src/core/database';

const WRITES_PER_BATCH = 400;

type Write = (batch: WriteBatch) => void;

const put =
  <Doc>(ref: DocumentReference<Doc>, doc: Doc): Write =>
  (batch) =>
    batch.set(ref, doc);

function commit(writes: Write[]) {
  const batch = database().batch();
  for (const write of writes) write(batch);
  return batch.commit();
}

/**
 * Writes up to about a hundred new crags, whole. Their walls, sectors and routes go first, and all that
 * leads to them goes last in one commit, so that an interruption never leaves half a crag on show.
 */
export async function writeGuides(guides: Guide[], createdBy: string | null = null): Promise<void> {
  const sources = guides.map((guide) => sourcesOf(guide, createdBy));
  const copies = guides.map(packedCopiesOf);

  const contents = sources.flatMap(({ crag, walls, sectors, routes }) => [
    ...walls.map((wall) => put(collection('crags/*/walls', crag.id).doc(wall.id), wall)),
    ...sectors.map((sector) => put(collection('crags/*/sectors', crag.id).doc(sector.id), sector)),
    ...routes.map((route) => put(collection('routes').doc(route.id), route)),
  ]);
  await Promise.all(chunk(contents, WRITES_PER_BATCH).map(commit));

  await commit([
    ...sources.map(({ crag }) => put(collection('crags').doc(crag.id), crag)),
    ...sources
      .flatMap(({ stewardships }) => stewardships)
      .map((member) => put(collection('memberships').doc(docIds.membership(member, member.userId)), member)),
    ...copies.map(({ cragId, guideDoc }) => put(collection('guides').doc(cragId), guideDoc)),
    ...Object.entries(groupBy(copies, ({ areaId }) => areaId)).map(([areaId, inArea]): Write => {
      const crags = Object.fromEntries(inArea.map(({ cragId, entry }) => [cragId, entry]));
      return (batch) => batch.set(collection('areas').doc(areaId), { crags }, { merge: true });
    }),
  ]);
}
