import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { once } from 'es-toolkit/function';
import { deferredSurface } from '../deferredSurface';
import type { MapProvider } from '../port';
import { MapboxSurface } from './MapboxSurface';
import { mapboxPacks } from './packs';
import { MAPBOX_TYPEFACES } from './style';

export function createMapboxProvider(accessToken: string): MapProvider {
  // Android crashes if a map or the tile store is made before the token is in place.
  const start = once(async () => {
    await setAccessToken(accessToken);
    setTelemetryEnabled(false);
  });

  return {
    Surface: deferredSurface(() => start().then(() => MapboxSurface)),
    typefaces: MAPBOX_TYPEFACES,
    basemaps: ['paper', 'satellite', 'terrain'],
    packs: {
      find: (name) => start().then(() => mapboxPacks.find(name)),
      download: (...request) => start().then(() => mapboxPacks.download(...request)),
      remove: (name) => start().then(() => mapboxPacks.remove(name)),
    },
  };
}
