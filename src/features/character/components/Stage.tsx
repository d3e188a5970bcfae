import { type ComponentProps, type ReactNode, useState } from 'react';
import { type LayoutRectangle, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Climber, SCENERY_SIZE, TerrainScenery, type useMoves } from '@/components/art/climber';
import { Tappable } from '@/components/ui/Tappable';
import { fullGearName, GEAR, wornIn } from '@/domain/gear';
import { terrainAt } from '@/domain/terrain';

/** How much of the scenery's height lies below the climber's feet. */
const FOREGROUND = 0.11;

interface Props extends Pick<ComponentProps<typeof Climber>, 'look' | 'equipped'> {
  level: number;
  moves: ReturnType<typeof useMoves>;
  /** The room kept free above the tallest helmet. */
  headroom: number;
  /** How much of the foreground is cut off. */
  crop?: number;
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The climber on the terrain of its level. A tap makes it chalk up. */
export function Stage({ look, equipped, level, moves, headroom, crop = 0, style, children }: Props) {
  const [box, setBox] = useState<LayoutRectangle>();
  const worn = GEAR.filter(({ id }) => equipped.includes(id)).map(fullGearName);

  function draw({ width, height }: LayoutRectangle) {
    const sceneryHeight = Math.max(height + crop, (width * SCENERY_SIZE.height) / SCENERY_SIZE.width);
    const feet = sceneryHeight * FOREGROUND - crop;
    return (
      <>
        <View style={[styles.scenery, { height: sceneryHeight, bottom: -crop }]}>
          <TerrainScenery terrain={terrainAt(level)} />
        </View>
        <Tappable
          aria-label={`Your climber, wearing ${worn.join(', ') || 'no gear'}`}
          accessibilityHint="Chalks up"
          style={[styles.climber, { bottom: feet }]}
          onPress={() => moves.play(wornIn(equipped, 'chalkbag') ? 'chalkUp' : 'clap')}
        >
          <Climber
            look={look}
            equipped={equipped}
            height={Math.max(height - feet - headroom, 0)}
            {...moves.motion}
          />
        </Tappable>
      </>
    );
  }

  return (
    <View
      style={[styles.stage, style]}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setBox(layout)}
    >
      {box && draw(box)}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { overflow: 'hidden' },
  scenery: { position: 'absolute', left: 0, right: 0 },
  climber: { position: 'absolute', alignSelf: 'center' },
});
