import { noop } from 'es-toolkit/function';
import { createStore } from 'zustand/vanilla';
import { failureOf } from '../failure';
import type { Shelf } from '../storage/shelf';
import { backOff } from './backOff';
import { type Change, isPending, type OutboxItem } from './changes';
import { openQueue, type QueueState } from './queue';

/** A try that is this old when `sync` is called most likely hangs on a connection that is gone. */
const STUCK_AFTER_MS = 3000;

/** Sends a change, and gives the step that records its result on the device. */
export type ChangeSender = (change: Change) => Promise<() => Promise<void> | void>;

export interface OutboxState extends QueueState {
  /** `waiting` follows a try that did not get through. */
  activity: 'idle' | 'sending' | 'waiting';
}

/**
 * What every change goes through, online too: stored first, then sent one at a time in order.
 * A change leaves only once the server has taken it or has definitely refused it.
 */
export async function openOutbox(shelf: Shelf, folder: string, send: ChangeSender) {
  const state = createStore<OutboxState>(() => ({
    items: [],
    damagedKeys: [],
    lastPosition: 0,
    activity: 'idle',
  }));
  const queue = openQueue(shelf, folder, state);
  const retries = backOff(() => void drain());
  /** The one run whose answers count. */
  let current: { triedAt: number } | null = null;
  let closed = false;

  /** Gives the step that settles the item. Rejects when it has to stay queued. */
  const tryToSend = (item: OutboxItem) =>
    send(item.change).then(
      (record) => async () => {
        await record();
        await queue.finish(item);
      },
      (error: unknown) => {
        const { temporary, message } = failureOf(error);
        if (temporary) throw error;
        return () => queue.refuse(item, message);
      },
    );

  async function drain() {
    if (closed) return;
    const run = (current = { triedAt: Infinity });
    const firstPending = () => state.getState().items.find(isPending);
    retries.cancel();
    state.setState({ activity: 'sending' });
    try {
      await queue.load();
      for (let next = firstPending(); next && run === current; next = firstPending()) {
        run.triedAt = Date.now();
        const settle = await tryToSend(next);
        if (run !== current) return;
        run.triedAt = Infinity;
        await settle();
        retries.reset();
      }
      state.setState({ activity: 'idle' });
    } catch {
      if (run !== current) return;
      state.setState({ activity: 'waiting' });
      retries.schedule();
    }
  }

  // A queue that cannot be read yet must not keep the app shut. Each later use tries again.
  await queue.load().catch(noop);

  return {
    state,
    discard: queue.discard,
    discardDamaged: queue.discardDamaged,

    /** Resolves once the change is safe on the device, and rejects if it could not be stored. */
    async add(change: Change) {
      if (closed) throw new Error('The queue’s owner has signed out.');
      await queue.add(change);
      if (state.getState().activity !== 'sending') void drain();
    },

    /** Tries now, without waiting for a pause to end or for a hanging try to time out. */
    async sync() {
      retries.reset();
      const isStuck = current !== null && Date.now() - current.triedAt >= STUCK_AFTER_MS;
      if (state.getState().activity !== 'sending' || isStuck) await drain();
    },

    close() {
      closed = true;
      current = null;
      retries.cancel();
    },
  };
}
export type Outbox = Awaited<ReturnType<typeof openOutbox>>;
