import { groupBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { limit, orderBy, query, where } from 'firebase/firestore';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { type Ascent, ascentSchema, withAscentChanges } from '@/domain/ascents';
import type { AscentOutcome } from '@/domain/callables';
import { oneAtATime } from '@/lib/oneAtATime';
import { collectionOf } from '../server';
import type { AccountBase } from './base';

/** Spread over many keys, each far below Android's 2 MB, so that a log rewrites only a small one. */
const SHARDS = range(64);
const shardOf = (id: string) =>
  (id.charCodeAt(0) * 31 + id.charCodeAt(id.length >> 1) * 7 + id.charCodeAt(id.length - 1)) % SHARDS.length;

const PAGE_SIZE = 1000;

export interface LogbookState {
  /** As the server has them, newest first. */
  ascents: Ascent[];
  /** The server's revision that this copy has caught up with, or `null` while it may have gaps. */
  revision: number | null;
}

/** The device's copy of the user's ascents, which reads from the server only what has changed. */
export function openLogbook({ userId, server, shelf, keys }: AccountBase) {
  const state = createStore<LogbookState>(() => ({ ascents: [], revision: null }));
  const unwritten = new Set<number>();
  // Keeps a slow read from undoing a newer write.
  const inTurn = oneAtATime();

  async function update(ascents: Ascent[], revision: number | null, changedShards: number[]) {
    state.setState({ ascents, revision });
    changedShards.forEach((shard) => unwritten.add(shard));
    const byShard = groupBy(
      ascents.filter(({ id }) => unwritten.has(shardOf(id))),
      ({ id }) => shardOf(id),
    );
    const shards = Object.fromEntries(
      [...unwritten].map((shard) => [keys.logbook + shard, byShard[shard] ?? []]),
    );
    // The revision goes last: being killed in between then costs a few reads, not an ascent.
    if (unwritten.size > 0 && !(await shelf.cache(shards))) return;
    unwritten.clear();
    await shelf.cache({ [keys.logbookRevision]: revision });
  }

  const apply = (changes: ReadonlyMap<string, Ascent | null>, revision: number | null) =>
    update(withAscentChanges(state.getState().ascents, changes), revision, [...changes.keys()].map(shardOf));

  async function readAscentsAfter(revision: number): Promise<Ascent[]> {
    const page = await server.readAll(
      query(
        collectionOf(server.db, 'ascents'),
        where('userId', '==', userId),
        where('revision', '>', revision),
        orderBy('revision'),
        limit(PAGE_SIZE),
      ),
    );
    const last = page[PAGE_SIZE - 1];
    const ascents = page.map((ascent) => ascentSchema.parse(ascent));
    return last ? ascents.concat(await readAscentsAfter(last.revision)) : ascents;
  }

  async function readChangesAfter(revision: number) {
    const changes = new Map<string, Ascent | null>();
    for (const ascent of await readAscentsAfter(revision)) changes.set(ascent.id, ascent);
    const deleted = await server.readMap(
      query(collectionOf(server.db, 'users/*/deletedAscents', userId), where('revision', '>', revision)),
    );
    for (const id of deleted.keys()) changes.set(id, null);
    return changes;
  }

  return {
    state,

    readFromDevice: () =>
      inTurn(async () => {
        const shards: Ascent[][] = [];
        // A shard at a time, so that a long logbook never holds up the screen.
        for (const shard of SHARDS)
          shards.push(...(await shelf.read([keys.logbook + shard], ascentSchema.array())));
        const [revision = null] = await shelf.read([keys.logbookRevision], z.int());
        state.setState({
          ascents: withAscentChanges([], new Map(shards.flat().map((ascent) => [ascent.id, ascent]))),
          revision: shards.length === SHARDS.length ? revision : null,
        });
      }),

    catchUpTo: (serverRevision: number) =>
      inTurn(async () => {
        const { revision } = state.getState();
        if (revision === null) {
          const everything = serverRevision > 0 ? await readChangesAfter(0) : new Map();
          await update(withAscentChanges([], everything), serverRevision, SHARDS);
        } else if (revision < serverRevision) {
          await apply(await readChangesAfter(revision), serverRevision);
        }
      }),

    /** Takes in the answer to this device's own change, which then needs no read. */
    change: (ascentId: string, call: () => Promise<AscentOutcome>) =>
      inTurn(async () => {
        const outcome = await call();
        const { revision } = state.getState();
        const isNext = revision !== null && outcome.revision === revision + 1;
        await apply(new Map([[ascentId, outcome.ascent]]), isNext ? outcome.revision : revision);
        return outcome;
      }),
  };
}
export type Logbook = ReturnType<typeof openLogbook>;
