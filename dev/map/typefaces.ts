import { FONTS } from '@/lib/theme';
import type { Typefaces } from '@/services/map/port';

/** A style without `glyphs` is lettered in the page's own fonts. */
export const PAGE_TYPEFACES: Typefaces = {
  regular: [FONTS.regular],
  medium: [FONTS.medium],
  bold: [FONTS.bold],
  figures: [FONTS.mono],
};
