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

export const MAX_TEXT_SCALE = 2;

/** How much larger than designed text is drawn, for the room that has to grow with it. */
export const useTextScale = () => Math.min(useWindowDimensions().fontScale, MAX_TEXT_SCALE);

export function Txt({ variant = 'body', color, centred, style, ...props }: TxtProps) {
  const { colors } = useTheme();
  const quiet = variant === 'small' || variant === 'label';
  return (
    <Text
      maxFontSizeMultiplier={variant === 'hero' ? 1.4 : MAX_TEXT_SCALE}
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
