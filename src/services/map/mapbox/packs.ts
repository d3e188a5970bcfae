import { offlineManager } from '@rnmapbox/maps';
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

/** The library's own `state` and `percentage` call 0 of 0 resources "complete" and NaN. */
const progressOf = (counts: Counts): PackProgress => ({
  fraction: counts.completedResourceCount / Math.max(counts.requiredResourceCount, 1),
  bytes: counts.completedResourceSize,
});

export const mapboxPacks: MapPacks = {
  async find(name) {
    const pack = await offlineManager.getPack(name);
    return pack ? progressOf(await pack.status()) : null;
  },

  async download(name, centre, radiusKm, onProgress) {
    const corner = (bearing: number) => positionOf(travel(centre, bearing, radiusKm * Math.SQRT2));
    await offlineManager.deletePack(name);
    await new Promise<void>((resolve, reject) => {
      offlineManager
        .createPack(
          {
            name,
            styleURL: PACKED_STYLE,
            tilesets: [ELEVATION_TILES],
            bounds: [corner(45), corner(225)],
            ...PACKED_ZOOMS,
          },
          (_, counts) => {
            const progress = progressOf(counts);
            onProgress(progress);
            if (progress.fraction === 1) resolve();
          },
          (_, { message }) => reject(new Error(message)),
        )
        .catch(reject);
    }).finally(() => offlineManager.unsubscribe(name));
  },

  remove: (name) => offlineManager.deletePack(name),
};
