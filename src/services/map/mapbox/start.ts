import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { MapboxSurface } from './MapboxSurface';
import { mapboxPacks } from './packs';

/** Android crashes if a map or the tile store is made before the token is in place. */
export async function startMapbox(accessToken: string) {
  await setAccessToken(accessToken);
  setTelemetryEnabled(false);
  return { Surface: MapboxSurface, packs: mapboxPacks };
}
