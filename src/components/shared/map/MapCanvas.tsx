import { useEffect, useReducer, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { MAP_PALETTES, type MapScheme } from '@/lib/mapTheme';
import { useServices } from '@/services/context';
import type { Basemap, CameraPose, SurfaceProps } from '@/services/map/port';
import type { MapCamera } from './camera';
import { type Frame, sharesTiles } from './framing';
import { MapNotice } from './MapNotice';

/** A signal that hangs shows only as a map that never finishes loading. */
const PATIENCE_MS = 15_000;
const UNCOVERED = { top: 0, bottom: 0 };

export interface MapCanvasProps extends Pick<SurfaceProps, 'overlays' | 'onPress' | 'onLongPress'> {
  /** What a screen reader says in place of the drawing. */
  label: string;
  camera: MapCamera;
  /** The scheme that the overlays were made for, so that the two never change apart. */
  scheme: MapScheme;
  basemap?: Basemap;
  still?: boolean;
  covered?: Pick<Frame, 'top' | 'bottom'>;
}

/** Fills its parent with the map, or with the reason why there is none. */
export function MapCanvas(props: MapCanvasProps) {
  const [attempt, restart] = useReducer((attempts) => attempts + 1, 0);
  return <MapAttempt key={`${props.scheme} ${props.basemap} ${attempt}`} {...props} onRestart={restart} />;
}

function MapAttempt({
  label,
  camera,
  basemap = 'paper',
  still,
  covered = UNCOVERED,
  onRestart,
  ...surface
}: MapCanvasProps & { onRestart(): void }) {
  const { Surface } = useServices().map;
  const palette = MAP_PALETTES[surface.scheme];
  const move = useStore(camera.store, (state) => state.move);
  const [initialPose] = useState(camera.aim);
  const [status, setStatus] = useState<'loading' | 'late' | 'loaded' | 'failed'>('loading');
  const [gapAt, setGapAt] = useState<CameraPose | null>(null);
  const showsGap = useStore(camera.store, ({ pose }) => gapAt !== null && sharesTiles(pose, gapAt));
  const isMissing = status === 'late' || status === 'failed';

  useEffect(() => {
    if (status !== 'loading') return;
    const waiting = setTimeout(() => setStatus('late'), PATIENCE_MS);
    return () => clearTimeout(waiting);
  }, [status]);

  return (
    <View
      role="group"
      aria-label={label}
      style={[StyleSheet.absoluteFill, { backgroundColor: palette.land }]}
    >
      <Surface
        {...surface}
        basemap={basemap}
        initialPose={initialPose}
        move={move?.pose === initialPose ? null : move}
        interactive={!still}
        coveredBottom={covered.bottom}
        onPoseChange={camera.report}
        onLoad={() => setStatus((before) => (before === 'failed' ? before : 'loaded'))}
        onFail={() => setStatus('failed')}
        onGap={() => setGapAt(camera.store.getState().pose)}
        onStale={onRestart}
      />
      {status === 'loading' && !showsGap && (
        <ActivityIndicator
          aria-label="Loading the map"
          color={palette.label}
          style={[styles.spinner, { top: covered.top }]}
        />
      )}
      {(isMissing || showsGap) && <MapNotice whole={isMissing} top={covered.top} onRetry={onRestart} />}
    </View>
  );
}

const styles = StyleSheet.create({
  spinner: { position: 'absolute', alignSelf: 'center', marginTop: 16, pointerEvents: 'none' },
});
