import { useMemo } from 'react';
import { useStore } from 'zustand';
import { MapCanvas, type MapCanvasProps } from '@/components/shared/map/MapCanvas';
import { chosenPinOverlay, type PinLook, pinsOverlay } from '@/components/shared/map/pinOverlays';
import {
  clearingOverlay,
  markerOverlay,
  positionOverlay,
  reachOverlay,
} from '@/components/shared/map/placeOverlays';
import type { CragMatch } from '@/domain/finding';
import type { Point } from '@/domain/geo';
import { clusterPins, type Pin, pinHolding, pinLevel, pinPressed } from '@/domain/pins';
import { useTheme } from '@/lib/theme';
import { useServices } from '@/services/context';
import { useDevicePosition } from '@/store/position';
import { useStanding } from '@/store/standing';
import { useHeading } from './useHeading';
import type { Selection } from './useSelection';

function usePinLook(): PinLook {
  const theme = useTheme();
  const { typefaces } = useServices().map;
  const saves = useStanding((standing) => standing.saves);
  return useMemo(() => {
    const savedCrags = [...saves.values()].filter(({ targetType }) => targetType === 'crag');
    return { theme, typefaces, savedCragIds: new Set(savedCrags.map(({ cragId }) => cragId)) };
  }, [theme, typefaces, saves]);
}

interface PinMapProps extends Omit<MapCanvasProps, 'label' | 'scheme' | 'overlays' | 'onPress'> {
  matches: CragMatch[];
  selection: Selection;
  origin: Point;
  radiusKm: number;
  /** Where a new crag would go. */
  marked: Point | null;
  /** Off while something else is on screen, so that the compass rests. */
  watched: boolean;
  onPinPress(pin: Pin): void;
  onGroundPress(): void;
}

export function PinMap({
  matches,
  selection: { chosen, litCragId },
  origin,
  radiusKm,
  marked,
  watched,
  onPinPress,
  onGroundPress,
  ...canvas
}: PinMapProps) {
  const look = usePinLook();
  const { theme } = look;
  const position = useDevicePosition((device) => device.position);
  const heading = useHeading(watched && position !== null);

  const level = useStore(canvas.camera.store, ({ pose }) => pinLevel(pose.zoom));
  const pins = useMemo(() => clusterPins(matches, level), [matches, level]);
  const litPin = useMemo(
    () => pinHolding(pins, litCragId ? [litCragId] : chosen.map(({ crag }) => crag.id)),
    [pins, litCragId, chosen],
  );

  function press(at: Point, keys: string[]) {
    const pin = pinPressed(pins, keys, at);
    if (pin) onPinPress(pin);
    else onGroundPress();
  }

  const overlays = [
    useMemo(() => reachOverlay(origin, radiusKm, theme), [origin, radiusKm, theme]),
    useMemo(() => positionOverlay(position, heading, theme), [position, heading, theme]),
    useMemo(() => pinsOverlay(pins, look), [pins, look]),
    useMemo(() => chosenPinOverlay(litPin, look), [litPin, look]),
    useMemo(() => clearingOverlay(position), [position]),
    useMemo(() => markerOverlay(marked, theme), [marked, theme]),
  ];
  return (
    <MapCanvas
      label="Map of the matches"
      scheme={theme.scheme}
      overlays={overlays}
      onPress={press}
      {...canvas}
    />
  );
}
