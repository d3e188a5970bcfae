import type { LngLat, Map as MapLibre } from 'maplibre-gl';
import { keysOf, pointAt } from '@/services/map/geometry';
import type { SurfaceProps } from '@/services/map/port';

const LONG_PRESS_MS = 500;

/** Reports presses as Mapbox does on a phone. MapLibre has no long press of its own. */
export function reportPresses(map: MapLibre, latest: () => SurfaceProps) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let wasLong = false;

  const release = () => clearTimeout(timer);
  function hold({ lngLat }: { lngLat: LngLat }) {
    release();
    wasLong = false;
    timer = setTimeout(() => {
      const { onLongPress } = latest();
      wasLong = Boolean(onLongPress);
      onLongPress?.(pointAt(lngLat.toArray()));
    }, LONG_PRESS_MS);
  }

  map.on('mousedown', hold);
  map.on('touchstart', hold);
  for (const end of ['mouseup', 'mouseout', 'touchend', 'touchcancel', 'movestart', 'remove'])
    map.on(end, release);

  map.on('click', ({ point, lngLat }) => {
    if (wasLong) return;
    const { overlays, onPress } = latest();
    const layers = overlays.flatMap((overlay) =>
      overlay.pressable ? overlay.layers.map(({ id }) => id) : [],
    );
    onPress?.(pointAt(lngLat.toArray()), keysOf(map.queryRenderedFeatures(point, { layers })));
  });
}
