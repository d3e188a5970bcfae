import type { Query, QueryDocumentSnapshot, WriteBatch } from 'firebase-admin/firestore';
import { database } from '../core/database';

const PAGE_SIZE = 1000;

/**
 * Works through a query a page at a time. `clear` must take each document out of the query's results,
 * which is what lets an interrupted sweep carry on where it stopped.
 */
export async function sweep<Doc>(
  query: Query<Doc>,
  clear: (batch: WriteBatch, doc: QueryDocumentSnapshot<Doc>) => void,
): Promise<void> {
  const { docs } = await query.limit(PAGE_SIZE).get();
  if (docs.length === 0) return;
  const batch = database().batch();
  for (const doc of docs) clear(batch, doc);
  await batch.commit();
  if (docs.length === PAGE_SIZE) return sweep(query, clear);
}

export const deleteMatches = (query: Query) => sweep(query, (batch, { ref }) => batch.delete(ref));
