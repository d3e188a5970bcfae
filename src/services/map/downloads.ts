import { keyBy } from 'es-toolkit/array';
import { omit } from 'es-toolkit/object';
import { createStore } from 'zustand/vanilla';
import type { MapPacks, PackedCrag, PackProgress, StoredPack } from './port';

/** Enough for the car park and the walk in. */
export const PACK_RADIUS_KM = 3;

export interface MapDownload extends StoredPack {
  status: 'downloading' | 'stopped' | 'kept';
}

interface DownloadsState {
  byCragId: Record<string, MapDownload>;
  /** Of the packs from earlier launches. */
  listing: 'pending' | 'failed' | 'done';
}

/** The maps that are on the phone or on their way. They belong to the phone, whoever is signed in. */
export function trackDownloads(packs: MapPacks | undefined) {
  const state = createStore<DownloadsState>(() => ({ byCragId: {}, listing: 'pending' }));
  const note = (download: MapDownload) =>
    state.setState(({ byCragId }) => ({ byCragId: { ...byCragId, [download.id]: download } }));

  return {
    state,

    /** Asks the phone only until it has answered: a pack that is listed while being deleted would stay listed. */
    async list() {
      if (!packs || state.getState().listing === 'done') return;
      try {
        const stored = (await packs.list()).map((pack): MapDownload => ({
          ...pack,
          status: pack.fraction < 1 ? 'stopped' : 'kept',
        }));
        state.setState(({ byCragId }) => ({
          listing: 'done',
          byCragId: { ...keyBy(stored, ({ id }) => id), ...byCragId },
        }));
      } catch {
        state.setState({ listing: 'failed' });
      }
    },

    start(crag: PackedCrag) {
      let pack: StoredPack = { id: crag.id, name: crag.name, fraction: 0, bytes: 0 };
      function show(progress: PackProgress) {
        pack = { ...pack, ...progress };
        note({ ...pack, status: pack.fraction < 1 ? 'downloading' : 'kept' });
      }
      show(pack);
      packs?.download(crag, PACK_RADIUS_KM, show).catch(() => note({ ...pack, status: 'stopped' }));
    },

    async remove(cragId: string) {
      await packs?.remove(cragId);
      state.setState(({ byCragId }) => ({ byCragId: omit(byCragId, [cragId]) }));
    },
  };
}
