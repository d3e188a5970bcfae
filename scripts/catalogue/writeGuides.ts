import { chunk } from 'es-toolkit/array';
import type { Guide } from '@/domain/guide';
import { packedCopiesOf, writePackedCopies } from '../../functions/src/catalogue/guides';
import { contentWrites, cragWrites, type Write } from '../../functions/src/catalogue/sources';
import { database } from '../../functions/src/core/database';

const WRITES_PER_BATCH = 400;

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
  const copies = guides.map(packedCopiesOf);
  const contents = guides.flatMap((guide) => contentWrites(guide, createdBy));
  await Promise.all(chunk(contents, WRITES_PER_BATCH).map(commit));
  await commit([
    ...guides.flatMap(({ crag }) => cragWrites(crag, createdBy)),
    (batch) => writePackedCopies(batch, copies),
  ]);
}
