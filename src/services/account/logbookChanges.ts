import { limit, orderBy, query, where } from 'firebase/firestore';
import { ascentSchema } from '@/domain/ascents';
import { collectionOf, type Server } from '../server';
import type { AccountBase } from './base';
import type { AscentChanges } from './logbook';

/** Small enough to arrive over a weak signal before the request times out. */
const PAGE_SIZE = 500;

/** How far a read had come when it failed. Starting again, a long logbook might never arrive. */
const interrupted = new WeakMap<Server, { from: number; upTo: number; changes: AscentChanges }>();

/** What was logged, edited or deleted on the server after a revision. */
export async function readLogbookChanges({ userId, server }: AccountBase, revision: number) {
  const earlier = interrupted.get(server);
  const read =
    earlier?.from === revision
      ? earlier
      : { from: revision, upTo: revision, changes: new Map() as AscentChanges };
  interrupted.set(server, read);

  for (let isFull = true; isFull;) {
    const page = await server.readAll(
      query(
        collectionOf(server.db, 'ascents'),
        where('userId', '==', userId),
        where('revision', '>', read.upTo),
        orderBy('revision'),
        limit(PAGE_SIZE),
      ),
    );
    for (const ascent of page) {
      read.changes.set(ascent.id, ascentSchema.parse(ascent));
      read.upTo = ascent.revision;
    }
    isFull = page.length === PAGE_SIZE;
  }
  const deleted = await server.readMap(
    query(collectionOf(server.db, 'users/*/deletedAscents', userId), where('revision', '>', revision)),
  );
  for (const id of deleted.keys()) read.changes.set(id, null);
  interrupted.delete(server);
  return read.changes;
}
