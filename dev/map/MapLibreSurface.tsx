import type { FeatureCollection } from 'geojson';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { MAP_PALETTES } from '@/lib/mapTheme';
import { FONTS } from '@/lib/theme';
import type { SurfaceProps } from '@/services/map/port';
import { labelIcons } from '@/services/map/style/labels';
import { cameraAt, createMap, poseOf } from './createMap';
import { reportPresses } from './presses';
import type { ThriftyMap } from './ThriftyMap';

/** Browser tests ask the element's map what it has drawn, and where. */
export type SurfaceElement = HTMLDivElement & { map: ThriftyMap };

export function MapLibreSurface(props: SurfaceProps) {
  const { scheme, move, overlays, interactive, coveredBottom } = props;
  const element = useRef<SurfaceElement>(null);
  const drawn = useRef(new Map<string, FeatureCollection>());
  const [styledMap, setStyledMap] = useState<ThriftyMap>();
  const latest = useEffectEvent(() => props);
  const palette = MAP_PALETTES[scheme];

  useEffect(() => {
    if (!element.current) return;
    const first = latest();
    const map = createMap(element.current, first);
    if (!map) return latest().onFail();
    element.current.map = map;
    map.on('style.load', () => {
      // Tiles may ask for these before the next render.
      const icons = [
        ...labelIcons(MAP_PALETTES[first.scheme]),
        ...first.overlays.flatMap((overlay) => overlay.icons),
      ];
      for (const icon of icons) map.addIcon(icon);
      setStyledMap(map);
    });
    map.on('load', () => latest().onLoad());
    map.on('error', (error) => ('tile' in error ? latest().onGap() : latest().onFail()));
    map.on('move', ({ originalEvent }) => latest().onPoseChange(poseOf(map), Boolean(originalEvent)));
    reportPresses(map, () => latest());
    return () => map.remove();
  }, []);

  useEffect(() => {
    const changed = overlays.filter(({ id, features }) => drawn.current.get(id) !== features);
    if (!styledMap || changed.length === 0) return;
    for (const { id, features } of changed) drawn.current.set(id, features);
    void styledMap.showOverlays(changed);
  }, [styledMap, overlays]);

  useEffect(() => {
    if (!move) return;
    // A phone draws its map on another thread. Here the page's answer to a tap has to go first.
    const frame = requestAnimationFrame(() =>
      styledMap?.easeTo({ ...cameraAt(move.pose), duration: move.durationMs }),
    );
    return () => cancelAnimationFrame(frame);
  }, [styledMap, move]);

  return (
    <>
      <div
        ref={element}
        data-testid="map-surface"
        style={{
          position: 'absolute',
          inset: 0,
          overflow: 'hidden',
          touchAction: interactive ? 'none' : 'auto',
        }}
      />
      <small
        style={{
          position: 'absolute',
          left: 16,
          bottom: coveredBottom + 8,
          font: `9px ${FONTS.regular}`,
          color: palette.label,
          pointerEvents: 'none',
        }}
      >
        Natural Earth · GeoNames
      </small>
    </>
  );
}
