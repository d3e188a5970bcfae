import { Camera, type MapState, MapView } from '@rnmapbox/maps';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { AppState, Platform, StyleSheet } from 'react-native';
import type { Point } from '@/domain/geo';
import { MAP_PALETTES } from '@/lib/mapTheme';
import { pointAt, positionOf } from '../geometry';
import { type CameraPose, type SurfaceProps, ZOOM_RANGE } from '../port';
import { labelIcons } from '../style/labels';
import { useLoadingErrors } from './failures';
import { MapboxIcon } from './MapboxIcon';
import { MapboxOverlay } from './MapboxOverlay';
import { mapboxStyle } from './style';

const CREDITS_MARGIN = 8;
const LOGO_WIDTH = 88;

const stopAt = ({ centre, zoom, bearing, pitch }: CameraPose) => ({
  centerCoordinate: positionOf(centre),
  zoomLevel: zoom,
  heading: bearing,
  pitch,
});

const poseOf = ({ center, zoom, heading, pitch }: MapState['properties']): CameraPose => ({
  centre: pointAt(center),
  zoom,
  bearing: heading,
  pitch,
});

/** iOS can drop a map's layers in the background. A system dialog only makes the app "inactive". */
function useStaleAfterBackground(onStale: () => void) {
  const wasInBackground = useRef(false);
  useEffect(() => {
    if (Platform.OS !== 'ios') return;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') wasInBackground.current = true;
      if (state === 'active' && wasInBackground.current) onStale();
    });
    return () => subscription.remove();
  }, [onStale]);
}

export function MapboxSurface(props: SurfaceProps & { accessToken: string }) {
  const { scheme, basemap, initialPose, move, overlays, interactive, onPress, onLongPress } = props;
  const camera = useRef<Camera>(null);
  const [hasStyle, setHasStyle] = useState(false);
  const styleJSON = useMemo(() => JSON.stringify(mapboxStyle(scheme, basemap)), [scheme, basemap]);
  const firstStop = useMemo(() => stopAt(initialPose), [initialPose]);
  const icons = [...labelIcons(MAP_PALETTES[scheme]), ...overlays.flatMap((overlay) => overlay.icons)];
  const bottom = props.coveredBottom + CREDITS_MARGIN;

  const latestPress = useRef(onPress);
  useEffect(() => void (latestPress.current = onPress));
  const press = useCallback((at: Point, keys: string[]) => latestPress.current?.(at, keys), []);

  const onLoadingError = useLoadingErrors(props.accessToken, props);
  useStaleAfterBackground(props.onStale);
  useEffect(() => {
    if (!hasStyle || !move) return;
    camera.current?.setCamera({
      ...stopAt(move.pose),
      animationMode: 'easeTo',
      animationDuration: move.durationMs,
    });
  }, [hasStyle, move]);

  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleJSON={styleJSON}
      projection="mercator"
      // Android's default SurfaceView ignores rounded corners and screen transitions.
      surfaceView={false}
      requestDisallowInterceptTouchEvent={interactive}
      scrollEnabled={interactive}
      zoomEnabled={interactive}
      rotateEnabled={interactive}
      pitchEnabled={interactive && basemap === 'terrain'}
      scaleBarEnabled={false}
      logoPosition={{ bottom, left: CREDITS_MARGIN }}
      attributionPosition={{ bottom, left: CREDITS_MARGIN + LOGO_WIDTH }}
      onDidFinishLoadingStyle={() => setHasStyle(true)}
      onDidFinishLoadingMap={props.onLoad}
      onMapLoadingError={onLoadingError}
      onCameraChanged={({ properties, gestures }) => {
        if (hasStyle) props.onPoseChange(poseOf(properties), gestures.isGestureActive);
      }}
      onPress={({ geometry }) => press(pointAt(geometry.coordinates), [])}
      onLongPress={({ geometry }) => onLongPress?.(pointAt(geometry.coordinates))}
    >
      <Camera
        ref={camera}
        defaultSettings={firstStop}
        minZoomLevel={ZOOM_RANGE.min}
        maxZoomLevel={ZOOM_RANGE.max}
      />
      {hasStyle && icons.map((icon) => <MapboxIcon key={icon.name} {...icon} />)}
      {hasStyle && overlays.map((overlay) => <MapboxOverlay key={overlay.id} {...overlay} onPress={press} />)}
    </MapView>
  );
}
