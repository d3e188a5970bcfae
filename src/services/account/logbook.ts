import { chunk, groupBy } from 'es-toolkit/array';
import { noop, once } from 'es-toolkit/function';
import { range } from 'es-toolkit/math';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { type Ascent, ascentSchema, newestFirst, withAscentChanges } from '@/domain/ascents';
import type { AscentOutcome } from '@/domain/callables';
import { oneAtATime } from '@/lib/oneAtATime';
import type { UserShelf } from './base';

/** Spread over many keys, each far below Android's 2 MB, so that a log rewrites only a small one. */
export const LOGBOOK_SHARDS = 64;
const SHARDS = range(LOGBOOK_SHARDS);
const shardOf = (id: string) =>
  (id.charCodeAt(0) * 31 + id.charCodeAt(id.length >> 1) * 7 + id.charCodeAt(id.length - 1)) % SHARDS.length;

/** Few enough that a long logbook never holds up the screen. */
const SHARDS_A_READ = 8;
const shardSchema = z.lazy(() => ascentSchema.array());

/** By ascent id, with `null` for a deletion. */
export type AscentChanges = Map<string, Ascent | null>;

export interface LogbookState {
  /** As the server has them, newest first. */
  ascents: Ascent[];
  /** The server's revision that this copy has caught up with, or `null` while it may have gaps. */
  revision: number | null;
}

/** The device's copy of the user's ascents, which reads from the server only what has changed. */
export function openLogbook(
  { shelf, keys }: UserShelf,
  readChangesAfter: (revision: number) => Promise<AscentChanges>,
) {
  const state = createStore<LogbookState>(() => ({ ascents: [], revision: null }));
  /** Why the last try at catching up failed. */
  const setback = createStore<{ error: unknown; retry(): void } | null>(() => null);
  const unwritten = new Set<number>();
  const deleted = new Set<string>();
  const [writeInTurn, catchUpInTurn] = [oneAtATime(), oneAtATime()];

  const readFromDevice = once(async () => {
    const shards: Ascent[][] = [];
    for (const some of chunk(SHARDS, SHARDS_A_READ))
      shards.push(
        ...(await shelf.read(
          some.map((shard) => keys.logbook + shard),
          shardSchema,
        )),
      );
    const [revision = null] = await shelf.read([keys.logbookRevision], z.int());
    state.setState({
      ascents: shards.flat().sort(newestFirst),
      revision: shards.length === SHARDS.length ? revision : null,
    });
  });

  async function write() {
    const { ascents, revision } = state.getState();
    const byShard = groupBy(
      ascents.filter(({ id }) => unwritten.has(shardOf(id))),
      ({ id }) => shardOf(id),
    );
    const shards = [...unwritten];
    unwritten.clear();
    const entries = Object.fromEntries(shards.map((shard) => [keys.logbook + shard, byShard[shard] ?? []]));
    // The stored revision never vouches for more than the shards hold, wherever the app is killed.
    const written =
      (revision !== null || (await shelf.cache({ [keys.logbookRevision]: null }))) &&
      (await shelf.cache(entries));
    if (written) await shelf.cache({ [keys.logbookRevision]: revision });
    else shards.forEach((shard) => unwritten.add(shard));
  }

  /** As on the server, the later edit wins and a deletion is final, so answers may come in any order. */
  function merge(changes: AscentChanges, revision: number | null) {
    const { ascents } = state.getState();
    for (const [id, ascent] of changes) {
      if (deleted.has(id)) changes.delete(id);
      else if (!ascent) deleted.add(id);
    }
    for (const { id, editedAt } of ascents) {
      if ((changes.get(id)?.editedAt ?? Infinity) < editedAt) changes.delete(id);
    }
    for (const id of changes.keys()) unwritten.add(shardOf(id));
    state.setState({ ascents: withAscentChanges(ascents, changes), revision });
    return writeInTurn(write);
  }

  async function readUpTo(serverRevision: number) {
    await readFromDevice();
    const { revision } = state.getState();
    if (revision !== null && revision >= serverRevision) return;
    const changes = serverRevision > 0 ? await readChangesAfter(revision ?? 0) : new Map();
    if (revision === null) SHARDS.forEach((shard) => unwritten.add(shard));
    await merge(changes, Math.max(serverRevision, state.getState().revision ?? 0));
  }

  async function catchUpTo(serverRevision: number) {
    function retry() {
      setback.setState(null);
      catchUpTo(serverRevision).catch(noop);
    }
    try {
      await catchUpInTurn(() => readUpTo(serverRevision));
      setback.setState(null);
    } catch (error) {
      setback.setState({ error, retry });
      throw error;
    }
  }

  return {
    state,
    setback,
    readFromDevice,
    catchUpTo,

    /** Takes in the answer to this device's own change, which then needs no read. */
    async accept(ascentId: string, outcome: Omit<AscentOutcome, 'character'>) {
      await readFromDevice();
      const { revision } = state.getState();
      const isNext = revision !== null && outcome.revision === revision + 1;
      await merge(new Map([[ascentId, outcome.ascent]]), isNext ? outcome.revision : revision);
    },
  };
}
export type Logbook = ReturnType<typeof openLogbook>;
