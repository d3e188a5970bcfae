import { memoize } from 'es-toolkit/function';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/services/context';
import { trackDownloads } from '@/services/map/downloads';

/** Outside any screen, because a download goes on after its page is closed. */
const downloadsOf = memoize(trackDownloads);

export function useMapDownloads() {
  const { state, list, start, remove } = downloadsOf(useServices().map.packs);
  useEffect(() => void list(), [list]);
  const { byCragId, listing } = useStore(state);
  return { maps: Object.values(byCragId), isKnown: listing !== 'pending', start, remove };
}
