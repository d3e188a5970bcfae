import { limit, orderBy, query, where } from 'firebase/firestore';
import { ascentSchema } from '@/domain/ascents';
import type { AscentDoc } from '@/domain/documents';
import { collectionOf } from '../server';
import type { AccountBase } from './base';
import type { AscentChanges } from './logbook';

/** Small enough to arrive over a weak signal before the request times out. */
const PAGE_SIZE = 500;

/** What was logged, edited or deleted on the server after a revision. */
export async function readLogbookChanges({ userId, server }: AccountBase, revision: number) {
  const changes: AscentChanges = new Map();
  for (let after: number | undefined = revision; after !== undefined;) {
    const page: AscentDoc[] = await server.readAll(
      query(
        collectionOf(server.db, 'ascents'),
        where('userId', '==', userId),
        where('revision', '>', after),
        orderBy('revision'),
        limit(PAGE_SIZE),
      ),
    );
    for (const ascent of page) changes.set(ascent.id, ascentSchema.parse(ascent));
    after = page[PAGE_SIZE - 1]?.revision;
  }
  const deleted = await server.readMap(
    query(collectionOf(server.db, 'users/*/deletedAscents', userId), where('revision', '>', revision)),
  );
  for (const id of deleted.keys()) changes.set(id, null);
  return changes;
}
