import { sumBy } from 'es-toolkit/math';
import { Fragment, useState } from 'react';
import { View } from 'react-native';
import Svg, { Rect, Text } from 'react-native-svg';
import { Tappable } from '@/components/ui/Tappable';
import { GRID_TEXT_SCALE, Txt, useTextScale } from '@/components/ui/Txt';
import type { CountedBand, PyramidTier } from '@/domain/cragPyramid';
import { countOf } from '@/lib/format';
import { buzz } from '@/lib/haptics';
import { FONTS, RADIUS, TARGET, themedStyles, useTheme } from '@/lib/theme';

const BAR_HEIGHT = 36;
const MONO_CHAR_WIDTH = 8;
/** In per cent of the full width, so that a single route still shows beside hundreds. */
const LEAST_BLOCK = 2;

interface PyramidBarProps {
  tier: PyramidTier;
  /** All of them, to scale and align this one with the others. */
  tiers: PyramidTier[];
  selected: boolean;
  onPress(): void;
}

/** One tier: a centred course of blocks, one for each grade and as wide as its count. */
export function PyramidBar({ tier, tiers, selected, onPress }: PyramidBarProps) {
  const styles = useStyles();
  const { colors, gradeTint } = useTheme();
  const [room, setRoom] = useState(0);
  const charWidth = MONO_CHAR_WIDTH * Math.min(useTextScale(), GRID_TEXT_SCALE);
  const most = (measure: (each: PyramidTier) => number) => Math.max(...tiers.map(measure));
  const largest = most(({ count }) => count);
  const perRoute = (100 - LEAST_BLOCK * most(({ grades }) => grades.length)) / largest;
  const widthOf = (grades: CountedBand[]) => sumBy(grades, ({ count }) => LEAST_BLOCK + count * perRoute);
  const left = (100 - widthOf(tier.grades)) / 2;
  return (
    <Tappable
      aria-pressed={selected}
      accessibilityState={{ selected }}
      style={[styles.tier, selected && styles.selected]}
      onPress={() => {
        buzz.selection();
        onPress();
      }}
    >
      <Txt
        variant="mono"
        maxFontSizeMultiplier={GRID_TEXT_SCALE}
        style={{ minWidth: charWidth * most(({ label }) => label.length) }}
      >
        {tier.label}
      </Txt>
      <View
        aria-hidden
        style={styles.blocks}
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}
      >
        <Svg width="100%" height={BAR_HEIGHT}>
          {tier.grades.map((grade, at) => {
            const [x, width] = [left + widthOf(tier.grades.slice(0, at)), widthOf([grade])];
            const tint = gradeTint(grade.span[0]);
            return (
              <Fragment key={grade.label}>
                <Rect
                  x={`${x}%`}
                  width={`${width}%`}
                  height={BAR_HEIGHT}
                  rx={7}
                  fill={tint.fill}
                  stroke={selected ? colors.accentWash : colors.card}
                  strokeWidth={2}
                />
                {(width / 100) * room > (grade.label.length + 0.5) * MONO_CHAR_WIDTH && (
                  <Text
                    x={`${x + width / 2}%`}
                    y={BAR_HEIGHT / 2 + 4}
                    textAnchor="middle"
                    fontFamily={FONTS.mono}
                    fontSize={11}
                    fill={tint.text}
                  >
                    {grade.label}
                  </Text>
                )}
              </Fragment>
            );
          })}
        </Svg>
      </View>
      <Txt
        variant="mono"
        maxFontSizeMultiplier={GRID_TEXT_SCALE}
        aria-label={countOf(tier.count, tier.kind)}
        style={[styles.count, { minWidth: charWidth * String(largest).length }]}
      >
        {tier.count}
      </Txt>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  tier: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: -6,
    paddingHorizontal: 6,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
    borderColor: colors.clear,
  },
  selected: { backgroundColor: colors.accentWash, borderColor: colors.accent },
  blocks: { flex: 1 },
  count: { textAlign: 'right' },
}));
