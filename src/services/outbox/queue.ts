import { difference } from 'es-toolkit/array';
import { noop } from 'es-toolkit/function';
import { parseOrRefuse, Refusal } from '@/domain/refusal';
import { oneAtATime } from '@/lib/oneAtATime';
import type { Shelf } from '../storage/shelf';
import {
  type Change,
  changeSchema,
  isPending,
  type OutboxItem,
  outboxItemSchema,
  subjectOf,
} from './changes';

export interface QueueState {
  /** Pending changes and refused drafts, oldest first. */
  items: OutboxItem[];
  /** Entries that could not be read. They stay on the device until the user has been told. */
  damagedKeys: string[];
  /** Of the newest change, even once it has left. */
  lastPosition: number;
}

interface QueueStore {
  getState(): QueueState;
  setState(changes: Partial<QueueState>): void;
}

/** The outbox's items on the device, a key each. `state` changes only after the device has. */
export function openQueue(shelf: Shelf, folder: string, state: QueueStore) {
  const inOrder = oneAtATime();
  const items = () => state.getState().items;
  const keyOf = (item: OutboxItem) => folder + item.position;
  let loaded = false;

  async function load() {
    if (loaded) return;
    const keys = await shelf.keysIn(folder).catch(() => {
      throw new Refusal('This phone’s storage can’t be read, so that wasn’t saved. Try again.');
    });
    // Most launches find it empty, and need not build the schema of every change.
    const stored = keys.length > 0 ? await shelf.read(keys, outboxItemSchema) : [];
    const sound = stored.filter((item) => keys.includes(keyOf(item)));
    state.setState({
      items: sound.sort((a, b) => a.position - b.position),
      damagedKeys: difference(keys, sound.map(keyOf)),
      // From the keys, so that a damaged entry is never written over.
      lastPosition: Math.max(0, ...keys.map((key) => Number(key.slice(folder.length)) || 0)),
    });
    loaded = true;
  }

  async function remove(leaving: OutboxItem[]) {
    if (leaving.length === 0) return;
    const keys = leaving.map(keyOf);
    await shelf.remove(keys);
    state.setState({ items: items().filter((item) => !keys.includes(keyOf(item))) });
  }

  const aboutTheSame = ({ change }: OutboxItem) =>
    items().filter((other) => subjectOf(other.change) === subjectOf(change));

  const dropOutdatedDrafts = (item: OutboxItem) =>
    remove(aboutTheSame(item).filter((other) => !isPending(other) && other.position < item.position));

  async function finish(item: OutboxItem) {
    await dropOutdatedDrafts(item);
    await remove([item]);
  }

  return {
    load: () => inOrder(load),

    add: (change: Change) =>
      inOrder(async () => {
        await load();
        const position = state.getState().lastPosition + 1;
        // What the next launch could not read back is refused now, while the user can still mend it.
        const item: OutboxItem = { position, change: parseOrRefuse(changeSchema, change), refusal: null };
        await shelf.keep({ [keyOf(item)]: item });
        state.setState({ items: [...items(), item], lastPosition: position });
        await dropOutdatedDrafts(item).catch(noop);
      }),

    /** The server has taken it. */
    finish: (item: OutboxItem) => inOrder(() => finish(item)),

    /** Keeps it as a draft, unless a later change has already replaced it. */
    refuse: (item: OutboxItem, refusal: string) =>
      inOrder(async () => {
        if (aboutTheSame(item).some(({ position }) => position > item.position)) return finish(item);
        await dropOutdatedDrafts(item);
        const draft = { ...item, refusal };
        // With no room for the reason it stays stored as pending, and is refused again at the next launch.
        await shelf.cache({ [keyOf(item)]: draft });
        state.setState({ items: items().map((other) => (other === item ? draft : other)) });
      }),

    discard: (draft: OutboxItem) => inOrder(() => remove([draft])),

    discardDamaged: () =>
      inOrder(async () => {
        await shelf.remove(state.getState().damagedKeys);
        state.setState({ damagedKeys: [] });
      }),
  };
}
