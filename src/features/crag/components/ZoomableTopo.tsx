import { useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { RoundButton } from '@/components/ui/RoundButton';
import { Row } from '@/components/ui/Stack';
import { Txt } from '@/components/ui/Txt';
import type { GuideWall } from '@/domain/guide';
import { themedStyles } from '@/lib/theme';
import { useZoom } from '../useZoom';
import { CLOSEST_SCALE, FITTED, type Stage } from '../zoom';
import { TOPO_ASPECT, TopoPhoto } from './TopoPreview';

const LOOKS = [
  { label: 'Look left', icon: 'arrow-back', right: -1, down: 0 },
  { label: 'Look up', icon: 'arrow-up', right: 0, down: -1 },
  { label: 'Look down', icon: 'arrow-down', right: 0, down: 1 },
  { label: 'Look right', icon: 'arrow-forward', right: 1, down: 0 },
] as const;

export function ZoomableTopo({ wall }: { wall: GuideWall }) {
  const styles = useStyles();
  const [stage, setStage] = useState<Stage>({ width: 0, height: 0, aspect: TOPO_ASPECT });
  const measured = (part: Partial<Stage>) => setStage((known) => ({ ...known, ...part }));
  const { gesture, style, scale, zoomBy, look } = useZoom(stage);
  const isFitted = scale === FITTED.scale;
  const [failed, setFailed] = useState(false);
  if (failed) {
    return (
      <View style={styles.fill}>
        <EmptyState
          drawing="offline"
          title="The topo could not be loaded"
          message="It isn’t on this phone yet, and needs a connection."
        >
          <Button variant="solid" icon="refresh" label="Retry" onPress={() => setFailed(false)} />
        </EmptyState>
      </View>
    );
  }
  return (
    <>
      <View
        style={styles.stage}
        onLayout={({ nativeEvent: { layout } }) => measured({ width: layout.width, height: layout.height })}
      >
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={styles.fill}>
            <Animated.View style={[styles.picture, style]}>
              <TopoPhoto
                wall={wall}
                allowDownscaling={false}
                onError={() => setFailed(true)}
                onLoad={({ source }) => measured({ aspect: source.width / source.height || TOPO_ASPECT })}
              />
            </Animated.View>
          </View>
        </GestureDetector>
      </View>
      <Row gap={4} style={styles.controls}>
        <Row fill gap={4}>
          {isFitted ? (
            <Txt variant="small" style={styles.hint}>
              Pinch or double tap to zoom
            </Txt>
          ) : (
            LOOKS.map(({ right, down, ...button }) => (
              <RoundButton key={button.label} {...button} onPress={() => look(right, down)} />
            ))
          )}
        </Row>
        <RoundButton icon="remove" label="Zoom out" disabled={isFitted} onPress={() => zoomBy(1 / 2)} />
        <RoundButton
          icon="add"
          label="Zoom in"
          disabled={scale === CLOSEST_SCALE}
          onPress={() => zoomBy(2)}
        />
      </Row>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  stage: { flex: 1, overflow: 'hidden', backgroundColor: colors.scrim },
  fill: { flex: 1 },
  picture: { flex: 1, pointerEvents: 'none' },
  controls: { paddingHorizontal: 16, paddingTop: 10 },
  hint: { flexShrink: 1, marginLeft: 6 },
}));
