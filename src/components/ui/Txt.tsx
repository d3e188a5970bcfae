import { createContext, type ReactNode, use } from 'react';
import { StyleSheet, Text, type TextProps, useWindowDimensions } from 'react-native';
import { type ColorName, FONTS, useTheme } from '@/lib/theme';

const variants = StyleSheet.create({
  /** One a screen. */
  hero: { fontFamily: FONTS.black, fontSize: 33, lineHeight: 39, letterSpacing: -1.5 },
  title: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.6 },
  section: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.4 },
  strong: { fontFamily: FONTS.bold, fontSize: 15.5, lineHeight: 21, letterSpacing: -0.2 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  control: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 19 },
  small: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: FONTS.medium,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  /** Every grade, count and distance. */
  mono: { fontFamily: FONTS.mono, fontSize: 13, lineHeight: 18 },
  figure: { fontFamily: FONTS.mono, fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
});

export interface TxtProps extends TextProps {
  variant?: keyof typeof variants;
  color?: ColorName;
  centred?: boolean;
}

const MAX_TEXT_SCALE = 2;
/** In a chart or a calendar, whose columns would leave no room for what they describe. */
export const GRID_TEXT_SCALE = 1.4;

/** As in both systems' own type, what is already large grows less, so that its words still fit a line. */
const LARGE_TYPE_SCALES: Partial<Record<keyof typeof variants, number>> = {
  hero: 1.4,
  title: 1.55,
  figure: 1.6,
  section: 1.75,
};

/** What never scrolls away must leave room for what does. */
const PINNED_SCALES = { header: 1.3, footer: 1.5 };

const ScaleCeiling = createContext(MAX_TEXT_SCALE);

export const Pinned = ({ as, children }: { as: keyof typeof PINNED_SCALES; children: ReactNode }) => (
  <ScaleCeiling value={PINNED_SCALES[as]}>{children}</ScaleCeiling>
);

/** For `maxFontSizeMultiplier`. */
export const useScaleCeiling = () => use(ScaleCeiling);

/** How much larger than designed text is drawn, for the room that has to grow with it. */
export const useTextScale = () => Math.min(useWindowDimensions().fontScale, useScaleCeiling());

/** The screen's width, as it would be if the text were its designed size. */
function useWidthForWords() {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.min(fontScale, useScaleCeiling());
}

const LEAST_USUAL_WIDTH = 360;
const LEAST_WIDTH_FOR_ROWS = 250;

/** A line holds fewer words than on a usual phone. */
export const useIsNarrow = () => useWidthForWords() < LEAST_USUAL_WIDTH;

/** The text is so large for this screen that what stands side by side has to be stacked. */
export const useIsCramped = () => useWidthForWords() < LEAST_WIDTH_FOR_ROWS;

export function Txt({ variant = 'body', color, centred, style, ...props }: TxtProps) {
  const { colors } = useTheme();
  const quiet = variant === 'small' || variant === 'label';
  return (
    <Text
      maxFontSizeMultiplier={Math.min(LARGE_TYPE_SCALES[variant] ?? MAX_TEXT_SCALE, useScaleCeiling())}
      role={variant === 'hero' ? 'heading' : undefined}
      style={[
        variants[variant],
        { color: colors[color ?? (quiet ? 'muted' : 'text')] },
        centred && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
