import { withTimeout } from 'es-toolkit/promise';
import { createStore } from 'zustand/vanilla';
import { Refusal } from '@/domain/refusal';
import { failureOf } from '../failure';

/** A megabyte over a weak signal takes far longer than a request. */
const UPLOAD_PATIENCE_MS = 120_000;

export interface PhotoShelf {
  put(uri: string): Promise<string>;
  /** Never fails. */
  remove(key: string): Promise<void>;
}

interface DraftState {
  /** What a save would hold. */
  key: string | null;
  /** Where the device has that photo, when it came from here. */
  localUri: string | null;
  /** Takes the place of `key` once it is uploaded. */
  incoming: { uri: string; failed: boolean } | null;
  refusal?: string;
}

/** A form's photo, from picking to saving. It removes from the store what nothing can point at any more. */
export function openPhotoDraft(shelf: PhotoShelf, openedKey: string | null) {
  const state = createStore<DraftState>(() => ({
    key: openedKey,
    localUri: null,
    incoming: null,
  }));
  /** Uploads that the server is sure not to hold. */
  const unsent = new Set<string>();
  /** What the server holds, or may hold after a save that got no answer. */
  const maybeHeld = new Set<string>();

  const remove = (key: string) => void shelf.remove(key);
  function removeAll(keys: Set<string>, except?: string | null) {
    for (const key of keys) if (key !== except) remove(key);
    keys.clear();
  }

  async function upload(uri: string) {
    const incoming = { uri, failed: false };
    const isWanted = () => state.getState().incoming === incoming;
    state.setState({ incoming, refusal: undefined });
    try {
      await withTimeout(async () => {
        const key = await shelf.put(uri);
        if (!isWanted()) return remove(key);
        unsent.add(key);
        state.setState({ key, localUri: uri, incoming: null });
      }, UPLOAD_PATIENCE_MS);
    } catch (error) {
      if (!isWanted()) return;
      if (error instanceof Refusal) state.setState({ incoming: null, refusal: error.message });
      else state.setState({ incoming: { uri, failed: true } });
    }
  }

  const nextChange = () =>
    new Promise<void>((resolve) => {
      const stop = state.subscribe(() => resolve(stop()));
    });

  return {
    state,

    async add(pick: () => Promise<string | null>) {
      const uri = await pick().catch((error) => state.setState({ refusal: failureOf(error).message }));
      if (uri) await upload(uri);
    },

    async retry() {
      const { incoming } = state.getState();
      if (incoming) await upload(incoming.uri);
    },

    /** Gives up the incoming photo. The one that it was to replace stays. */
    drop: () => state.setState({ incoming: null }),

    clear: () => state.setState({ key: null, localUri: null, refusal: undefined }),

    /** Waits for the upload, and hands `send` the key to save in place of `heldKey`. */
    async save<Result>(send: (key: string | null) => Promise<Result>, heldKey: string | null) {
      while (state.getState().incoming?.failed === false) await nextChange();
      const { key, incoming } = state.getState();
      if (incoming) throw new Refusal('Not saved: the photo failed. Retry or drop it, then save.');

      const isFirstSend = key !== null && unsent.delete(key);
      if (isFirstSend) maybeHeld.add(key);
      // An unchanged key is not sent, so it lets go of nothing that someone else has put there meanwhile.
      if (heldKey && key !== openedKey) maybeHeld.add(heldKey);
      try {
        const result = await send(key);
        removeAll(maybeHeld, key);
        removeAll(unsent);
        return result;
      } catch (error) {
        if (isFirstSend && !failureOf(error).temporary && maybeHeld.delete(key)) unsent.add(key);
        throw error;
      }
    },

    /** The form has gone. An upload still on its way is removed when it arrives. */
    abandon() {
      state.setState(({ incoming }) => ({ incoming: incoming && { ...incoming, failed: true } }));
      removeAll(unsent);
    },
  };
}
