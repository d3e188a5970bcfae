import { createContext, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

const light = {
  page: '#F4F3F2',
  card: '#FFFFFF',
  inset: '#ECEBEA',
  line: '#DEDCD9',
  /** The edge of a control that has no fill to show where it is. */
  outline: '#8A8885',
  text: '#1C1C1E',
  muted: '#636166',
  accent: '#306E6F',
  accentFill: '#306E6F',
  accentWash: '#E1ECEB',
  onAccent: '#FFFFFF',
  ink: '#1C1C1E',
  onInk: '#FFFFFF',
  danger: '#B3261E',
  dangerWash: '#FBE9E7',
  warning: '#7A4E0B',
  warningWash: '#F8E9CE',
  star: '#B0770A',
  boulder: '#C27C40',
  sport: '#2E6F8E',
  trad: '#5E8C61',
  /** Toasts and rewards are dark cards in both themes. */
  night: '#1C1C1E',
  onNight: '#FFFFFF',
  onNightMuted: '#C4C3C7',
  onNightAccent: '#8FD3CF',
  scrim: '#000000',
  clear: 'transparent',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ...light,
  page: '#161618',
  card: '#242426',
  inset: '#2C2C2E',
  line: '#3A3A3D',
  outline: '#86858A',
  text: '#F4F3F2',
  muted: '#A9A8AD',
  accent: '#74BDBA',
  accentFill: '#367C7D',
  accentWash: '#1F3637',
  ink: '#FFFFFF',
  onInk: '#1C1C1E',
  danger: '#FF9088',
  dangerWash: '#3E2220',
  warning: '#F0C674',
  warningWash: '#3A2F19',
  star: '#EDB94A',
  boulder: '#D9975C',
  sport: '#5C9FC0',
  trad: '#7FAF82',
  night: '#38383B',
};

/** Easiest to hardest: pale sage, teal, brown, near black. Each band holds the grades below `below`. */
const GRADE_BANDS = [
  { below: 7, fill: '#C8D4C8', darkFill: '#C8D4C8', text: '#1C1C1E' },
  { below: 10, fill: '#A0BBAA', darkFill: '#A0BBAA', text: '#1C1C1E' },
  { below: 14, fill: '#78A28C', darkFill: '#78A28C', text: '#10201A' },
  { below: 17, fill: '#306E6F', darkFill: '#3A7E7F', text: '#FFFFFF' },
  { below: 21, fill: '#8B6F5C', darkFill: '#8B6F5C', text: '#FFFFFF' },
  { below: 25, fill: '#634739', darkFill: '#9C5F43', text: '#FFFFFF' },
] as const;
const HARDEST_BAND = { fill: '#3A2018', darkFill: '#AD5039', text: '#FFFFFF' } as const;

function buildTheme(scheme: 'light' | 'dark', colors: Colors) {
  return {
    scheme,
    colors,
    gradeTint(gradeIndex: number) {
      const band = GRADE_BANDS.find(({ below }) => gradeIndex < below) ?? HARDEST_BAND;
      return { fill: scheme === 'dark' ? band.darkFill : band.fill, text: band.text };
    },
  };
}

export const THEMES = { light: buildTheme('light', light), dark: buildTheme('dark', dark) };
export type Theme = ReturnType<typeof buildTheme>;

/** Built into the app by app.json, under the PostScript names that iOS knows them by. */
export const FONTS = {
  regular: 'DMSans-Regular',
  medium: 'DMSans-Medium',
  bold: 'DMSans-Bold',
  black: 'DMSans-Black',
  mono: 'DMMono-Medium',
} as const;

export const SPACE = { gutter: 22, section: 20, cardGap: 8, cardPad: 12 } as const;
export const RADIUS = { card: 16, control: 12, pill: 999 } as const;
/** The least height and width of anything that can be tapped. */
export const TARGET = 44;
export const HEADER_HEIGHT = TARGET + 22;
export const TAB_HEIGHT = 58;
export const SHADOW = {
  card: '0 1px 2px rgba(0, 0, 0, 0.05)',
  floating: '0 2px 10px rgba(0, 0, 0, 0.16)',
} as const;

export const useSystemTheme = (): Theme => THEMES[useColorScheme() === 'dark' ? 'dark' : 'light'];

/** Provided once, so that hundreds of texts and icons do not each listen to the system. */
export const ThemeContext = createContext(THEMES.light);
export const useTheme = () => use(ThemeContext);

/** Makes a hook for styles that depend on the theme. Each sheet is built when it is first used. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
) {
  const sheets: Partial<Record<Theme['scheme'], Styles>> = {};
  return function useStyles() {
    const { scheme, colors } = useTheme();
    return (sheets[scheme] ??= StyleSheet.create(build(colors)));
  };
}
