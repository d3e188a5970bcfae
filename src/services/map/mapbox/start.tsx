import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import type { SurfaceProps } from '../port';
import { MapboxSurface } from './MapboxSurface';
import { mapboxPacks } from './packs';

/** Android crashes if a map or the tile store is made before the token is in place. */
export async function startMapbox(accessToken: string) {
  await setAccessToken(accessToken);
  setTelemetryEnabled(false);
  // Android has no `getAccessToken`, though the library exports one.
  const Surface = (props: SurfaceProps) => <MapboxSurface {...props} accessToken={accessToken} />;
  return { Surface, packs: mapboxPacks };
}
