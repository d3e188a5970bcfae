import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import type { MapCamera } from '@/components/shared/map/camera';
import type { Frame } from '@/components/shared/map/framing';
import { useOrigin } from '@/components/shared/useOrigin';
import { RoundButton } from '@/components/ui/RoundButton';
import { Row } from '@/components/ui/Stack';
import type { CragMatch } from '@/domain/finding';
import { SPACE, TARGET } from '@/lib/theme';
import { useFollowDevice } from '../useFollowDevice';
import { CompassButton } from './CompassButton';
import { DistanceScale } from './DistanceScale';
import { EDGE_MARGIN } from './MapHeader';
import { viewOfAll, viewOfClimber } from './views';

interface CameraControlsProps {
  camera: MapCamera;
  frame: Frame;
  matches: CragMatch[];
  sheetTop: SharedValue<number>;
  /** The action of the moment, which floats in the middle above the sheet. */
  children: ReactNode;
}

export function CameraControls({ camera, frame, matches, sheetTop, children }: CameraControlsProps) {
  const { locating, followDevice } = useFollowDevice((position) =>
    camera.moveTo(viewOfClimber(position, camera.aim(), frame)),
  );
  const { place } = useOrigin();
  const ridingSheet = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.min(sheetTop.get() - frame.height, 0) }],
  }));

  return (
    <>
      <Row align="flex-start" justify="space-between" style={[styles.instruments, { top: frame.top + 4 }]}>
        <DistanceScale camera={camera} />
        <CompassButton camera={camera} />
      </Row>
      <Animated.View style={[styles.action, ridingSheet]}>
        <View style={styles.counterweight} />
        {children}
      </Animated.View>
      <Animated.View style={[styles.buttons, ridingSheet]}>
        <RoundButton
          variant="floating"
          icon="scan-outline"
          label="Fit the results"
          disabled={matches.length === 0}
          onPress={() => camera.moveTo(viewOfAll(matches, camera.aim(), frame))}
        />
        <RoundButton
          variant="floating"
          icon={place ? 'navigate-outline' : 'navigate'}
          color={place ? 'text' : 'accent'}
          label="Locate me"
          disabled={locating}
          onPress={followDevice}
        />
      </Animated.View>
    </>
  );
}

const BUTTONS_WIDTH = TARGET + SPACE.cardGap;

const styles = StyleSheet.create({
  instruments: { position: 'absolute', left: EDGE_MARGIN, right: EDGE_MARGIN, pointerEvents: 'box-none' },
  // High enough to clear the map's logo.
  action: {
    position: 'absolute',
    bottom: 36,
    left: EDGE_MARGIN,
    right: EDGE_MARGIN + BUTTONS_WIDTH,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  // Centres the action on the screen, unless that would run it into the buttons.
  counterweight: { width: BUTTONS_WIDTH, flexShrink: 1, pointerEvents: 'none' },
  buttons: { position: 'absolute', bottom: EDGE_MARGIN, right: EDGE_MARGIN, gap: SPACE.cardGap },
});
