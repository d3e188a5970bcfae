import { createStore } from 'zustand/vanilla';
import { oneAtATime } from '@/lib/oneAtATime';
import { failureOf } from '../failure';
import type { Shelf } from '../storage/shelf';
import { type Change, isPending, type OutboxItem, outboxItemSchema, subjectOf } from './changes';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 60_000;

interface OutboxState {
  /** Pending changes and refused drafts, oldest first. */
  items: OutboxItem[];
  /** `waiting` follows a try that did not get through. */
  activity: 'idle' | 'sending' | 'waiting';
}

/**
 * The queue that every change goes through, online too: stored first, then sent one at a time in order.
 * A change leaves only once `send` has succeeded or the server has definitely refused it.
 */
export async function openOutbox(shelf: Shelf, folder: string, send: (change: Change) => Promise<void>) {
  const stored = await shelf.read(await shelf.keysIn(folder), outboxItemSchema);
  stored.sort((a, b) => a.position - b.position);
  const state = createStore<OutboxState>(() => ({ items: stored, activity: 'idle' }));
  const items = () => state.getState().items;
  const keyOf = (item: OutboxItem) => folder + item.position;

  const inOrder = oneAtATime();
  let lastPosition = stored.at(-1)?.position ?? 0;
  let failedTries = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let closed = false;

  async function discard(item: OutboxItem) {
    await shelf.remove([keyOf(item)]);
    state.setState({ items: items().filter(({ position }) => position !== item.position) });
  }

  const aboutTheSame = (item: OutboxItem) =>
    items().filter((other) => other !== item && subjectOf(other.change) === subjectOf(item.change));

  async function keepAsDraft(item: OutboxItem, refusal: string) {
    if (aboutTheSame(item).some(isPending)) return discard(item);
    const draft = { ...item, refusal };
    await shelf.keep({ [keyOf(item)]: draft });
    state.setState({ items: items().map((other) => (other === item ? draft : other)) });
  }

  const deliver = (item: OutboxItem) =>
    send(item.change).then(
      () => (closed ? undefined : discard(item)),
      (error: unknown) => {
        const { temporary, message } = failureOf(error);
        if (temporary || closed) throw error;
        return keepAsDraft(item, message);
      },
    );

  async function sync() {
    if (closed || state.getState().activity === 'sending') return;
    clearTimeout(retry);
    state.setState({ activity: 'sending' });
    try {
      for (let next = items().find(isPending); next && !closed; next = items().find(isPending)) {
        await deliver(next);
        failedTries = 0;
      }
      state.setState({ activity: 'idle' });
    } catch {
      state.setState({ activity: 'waiting' });
      const pause = Math.min(FIRST_RETRY_MS * 2 ** failedTries++, LONGEST_RETRY_MS);
      if (!closed) retry = setTimeout(sync, pause * (0.5 + Math.random() / 2));
    }
  }

  return {
    state,
    sync,
    discard,

    /** Resolves once the change is safe on the device, and rejects if it could not be stored. */
    add: (change: Change) =>
      inOrder(async () => {
        const item: OutboxItem = { position: ++lastPosition, change, refusal: null };
        await shelf.keep({ [keyOf(item)]: item });
        state.setState({ items: [...items(), item] });
        const outdated = aboutTheSame(item).filter((other) => !isPending(other));
        await Promise.allSettled(outdated.map(discard));
        void sync();
      }),

    close() {
      closed = true;
      clearTimeout(retry);
    },
  };
}
export type Outbox = Awaited<ReturnType<typeof openOutbox>>;
