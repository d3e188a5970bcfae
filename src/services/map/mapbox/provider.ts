import { once } from 'es-toolkit/function';
import { deferredSurface } from '../deferredSurface';
import type { MapProvider } from '../port';
import { MAPBOX_TYPEFACES } from './style';

/** The library is not run until a map or a pack is first wanted, so it adds nothing to the app's start. */
export function createMapboxProvider(accessToken: string): MapProvider {
  const mapbox = once(async () => (await import('./start')).startMapbox(accessToken));
  return {
    Surface: deferredSurface(async () => (await mapbox()).Surface),
    typefaces: MAPBOX_TYPEFACES,
    basemaps: ['paper', 'satellite', 'terrain'],
    packs: {
      list: async () => (await mapbox()).packs.list(),
      download: async (...request) => (await mapbox()).packs.download(...request),
      remove: async (cragId) => (await mapbox()).packs.remove(cragId),
    },
  };
}
