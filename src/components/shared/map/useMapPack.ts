import { useEffect } from 'react';
import { create } from 'zustand';
import type { Point } from '@/domain/geo';
import type { MapPacks, PackProgress } from '@/services/map/port';

/** Enough for the car park and the walk in. */
export const PACK_RADIUS_KM = 3;

type PackState = { status: 'absent' | 'stopped' } | ({ status: 'downloading' | 'kept' } & PackProgress);

/** By crag id, and outside any screen, because a download goes on after its page is closed. */
const usePackStates = create<Partial<Record<string, PackState>>>(() => ({}));

function stateOf(stored: PackProgress | null): PackState {
  if (!stored) return { status: 'absent' };
  return stored.fraction < 1 ? { status: 'stopped' } : { status: 'kept', ...stored };
}

/** The downloaded map around a crag. Its state is unknown until the phone has been asked. */
export function useMapPack(packs: MapPacks, crag: Point & { id: string }) {
  const state = usePackStates((states) => states[crag.id]);
  const setState = (next: PackState) => usePackStates.setState({ [crag.id]: next });

  useEffect(() => {
    if (state) return;
    packs
      .find(crag.id)
      .catch(() => null)
      .then((stored) => usePackStates.setState({ [crag.id]: stateOf(stored) }));
  }, [packs, crag.id, state]);

  return {
    state,
    download() {
      const show = (progress: PackProgress) =>
        setState({ status: progress.fraction < 1 ? 'downloading' : 'kept', ...progress });
      show({ fraction: 0, bytes: 0 });
      packs.download(crag.id, crag, PACK_RADIUS_KM, show).catch(() => setState({ status: 'stopped' }));
    },
    async remove() {
      await packs.remove(crag.id);
      setState({ status: 'absent' });
    },
  };
}
