import type { TextInputProps } from 'react-native';
import { CODE_LENGTH } from '@/domain/codes';
import { FONTS } from '@/lib/theme';

/** Makes a field one for a sign-in or challenge code. */
export const CODE_FIELD = {
  placeholder: '·'.repeat(CODE_LENGTH),
  autoCapitalize: 'characters',
  autoCorrect: false,
  enterKeyHint: 'go',
  // Already large, and all of a code has to fit.
  maxFontSizeMultiplier: 1,
  style: { minHeight: 56, fontFamily: FONTS.mono, fontSize: 24, letterSpacing: 5 },
} satisfies TextInputProps;
