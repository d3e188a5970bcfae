import { clamp } from 'es-toolkit/math';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RoundButton } from '@/components/ui/RoundButton';
import { Column } from '@/components/ui/Stack';
import { Txt } from '@/components/ui/Txt';
import type { Point } from '@/domain/geo';
import { buzz } from '@/lib/haptics';
import { RADIUS, useTheme } from '@/lib/theme';
import { useServices } from '@/services/context';
import { toNearestMetre } from '@/services/map/geometry';
import { ZOOM_RANGE } from '@/services/map/port';
import { useDevicePosition } from '@/store/position';
import { APPROACH_ZOOM, poseAt } from './framing';
import { MapCanvas } from './MapCanvas';
import { markerOverlay } from './placeOverlays';
import { useMapCamera } from './useMapCamera';

const WHOLE_WORLD = poseAt({ lat: 35, lon: 0 }, ZOOM_RANGE.min);

/** A tap places the marker, and panning never does, so that scrolling the form cannot move a crag. */
export function PositionPicker({ value, onChange }: { value: Point | null; onChange(point: Point): void }) {
  const theme = useTheme();
  const hasPhotos = useServices().map.basemaps.includes('satellite');
  const [showsPhotos, setShowsPhotos] = useState(false);
  const marked = useRef(value);
  const camera = useMapCamera(() => {
    const start = value ?? useDevicePosition.getState().position;
    return start ? poseAt(start, APPROACH_ZOOM) : WHOLE_WORLD;
  });
  const overlays = useMemo(() => [markerOverlay(value, theme)], [value, theme]);

  // A position that was typed or measured may be anywhere, so the camera goes to it.
  const followValue = useEffectEvent(() => {
    const cameFromTap = value?.lat === marked.current?.lat && value?.lon === marked.current?.lon;
    marked.current = value;
    if (value && !cameFromTap) camera.moveTo(poseAt(value, Math.max(camera.aim().zoom, APPROACH_ZOOM)));
  });
  useEffect(() => followValue(), [value?.lat, value?.lon]);

  function place(at: Point) {
    const point = toNearestMetre(at);
    buzz.selection();
    marked.current = point;
    onChange(point);
  }

  function zoomBy(levels: number) {
    const pose = camera.aim();
    camera.moveTo({ ...pose, zoom: clamp(pose.zoom + levels, ZOOM_RANGE.min, ZOOM_RANGE.max) });
  }

  return (
    <Column gap={6}>
      <View style={styles.window}>
        <MapCanvas
          label="Map for placing the crag"
          camera={camera}
          basemap={showsPhotos ? 'satellite' : 'paper'}
          scheme={theme.scheme}
          overlays={overlays}
          onPress={place}
          onLongPress={place}
        />
        <Column style={styles.controls}>
          {hasPhotos && (
            <RoundButton
              variant="floating"
              icon={showsPhotos ? 'layers' : 'layers-outline'}
              label={showsPhotos ? 'Show the map' : 'Show satellite photos'}
              onPress={() => setShowsPhotos(!showsPhotos)}
            />
          )}
          <RoundButton variant="floating" icon="add" label="Zoom in" onPress={() => zoomBy(1)} />
          <RoundButton variant="floating" icon="remove" label="Zoom out" onPress={() => zoomBy(-1)} />
        </Column>
      </View>
      <Txt variant="small">
        {value ? 'Tap the map to move the marker.' : 'Tap the map where the crag is.'}
      </Txt>
    </Column>
  );
}

const styles = StyleSheet.create({
  window: { height: 250, borderRadius: RADIUS.card, overflow: 'hidden' },
  controls: { position: 'absolute', right: 10, bottom: 10 },
});
