import { noop } from 'es-toolkit/function';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import type { SurfaceProps } from '../port';
import { VECTOR_TILESETS } from './style';

const REFUSALS = [401, 403];

/** What iOS sends with a loading error, and the library's types leave out. */
interface LoadingError {
  sourceId?: string;
  tileId?: string;
}

/** Asks for the basemap's TileJSON, as the map itself does before any tile. */
async function isTokenRefused(accessToken: string, signal: AbortSignal) {
  const url = `https://api.mapbox.com/v4/${VECTOR_TILESETS}.json?access_token=${accessToken}`;
  return REFUSALS.includes((await fetch(url, { signal })).status);
}

/** Gives the handler of loading errors. On Android the library never calls it, so the token is tried beside the map. */
export function useLoadingErrors(
  accessToken: string,
  { onFail, onGap }: Pick<SurfaceProps, 'onFail' | 'onGap'>,
) {
  const fail = useEffectEvent(onFail);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const trying = new AbortController();
    // No answer is no failure: the map may be drawing from a download.
    isTokenRefused(accessToken, trying.signal).then((refused) => refused && fail(), noop);
    return () => trying.abort();
  }, [accessToken]);
  return ({ sourceId, tileId }: LoadingError = {}) => (sourceId && !tileId ? onFail() : onGap());
}
