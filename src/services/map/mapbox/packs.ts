import { offlineManager } from '@rnmapbox/maps';
import { mapAsync } from 'es-toolkit/array';
import { positionOf, travel } from '../geometry';
import type { MapPacks, PackProgress } from '../port';
import { ELEVATION_TILES, PACKED_STYLE } from './style';

/** Mapbox stores tiles in bands of zoom, and the band that holds footpaths and car parks ends at 16. */
const PACKED_ZOOMS = { minZoom: 6, maxZoom: 16 };

interface Counts {
  completedResourceCount: number;
  requiredResourceCount: number;
  completedResourceSize: number;
}

const progressOf = (counts: Counts): PackProgress => ({
  fraction: counts.completedResourceCount / Math.max(counts.requiredResourceCount, 1),
  bytes: counts.completedResourceSize,
});

export const mapboxPacks: MapPacks = {
  list: async () =>
    mapAsync(await offlineManager.getPacks(), async (pack) => ({
      id: pack.name,
      name: pack.metadata.cragName,
      ...progressOf(await pack.status()),
    })),

  async download({ id: name, name: cragName, ...centre }, radiusKm, onProgress) {
    const corner = (bearing: number) => positionOf(travel(centre, bearing, radiusKm * Math.SQRT2));
    await offlineManager.deletePack(name);
    const region = {
      name,
      metadata: { cragName },
      styleURL: PACKED_STYLE,
      tilesets: [ELEVATION_TILES],
      ...PACKED_ZOOMS,
    };

    await new Promise<void>((resolve, reject) => {
      const onError = (_: unknown, { message }: { message: string }) => reject(new Error(message));
      function onCounts(_: unknown, counts: Counts) {
        const progress = progressOf(counts);
        onProgress(progress);
        if (progress.fraction === 1) resolve();
        // Before the resources are counted, the library takes 0 of 0 for complete and drops its listeners.
        if (counts.requiredResourceCount === 0) queueMicrotask(listenAgain);
      }
      const listenAgain = () => offlineManager.subscribe(name, onCounts, onError);
      offlineManager
        .createPack({ ...region, bounds: [corner(45), corner(225)] }, onCounts, onError)
        .catch(reject);
    }).finally(() => offlineManager.unsubscribe(name));
  },

  remove(name) {
    // Deleting cancels a download under way, which would otherwise be reported as a failure.
    offlineManager.unsubscribe(name);
    return offlineManager.deletePack(name);
  },
};
