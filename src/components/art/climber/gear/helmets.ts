/** Drawn in the head's coordinates. */
import type { GearId } from '@/domain/gear';
import { bothSides, dot, dots, fill, line, type Mark, slab, soft, sparkle } from '../marks';
import { CHALK, GOLD, SHADOW, STEEL, type Tone, tone, WEBBING, WHITE } from '../palette';

const BRIM = 'M-49-9Q0-29 49-9';

const dome = (shell: Tone): Mark[] => [
  fill(shell.base, 'M-50-9C-53-44-30-64 0-64S53-44 50-9Q0-29-50-9Z'),
  fill(shell.shade, 'M14-62.5C38-57 52.5-38 50-9L35-14C38-34 31-53 14-62.5Z'),
  line(shell.light, 4, 'M-38-37q5-13 17-18'),
];

const firstLid = [
  ...dome(GOLD),
  fill(GOLD.shade, 'M-7-64H11L13-18H-7Z'),
  fill('#FAD670', 'M-8-64Q0-69 8-64L10-18H-10Z'),
  line(GOLD.shade, 7, 'M-51-9Q0-29 51-9'),
  line('#FAD670', 3, 'M-51-11Q0-31 51-11'),
  fill('#96691A', dots([-38, -23, 1.8], [-25, -27, 1.8], [25, -27, 1.8], [40, -23, 1.8])),
];

const breeze = [
  soft('#46505E', 'M-49-26H49L50-2L43 0L38-13Q0-24-38-13L-43 0L-50-2Z'),
  soft('#8AD0EA', 'M-52-18L-48-40L-30-59L0-66L30-59L48-40L52-18L34-20L22-26L0-22L-22-26L-34-20Z'),
  soft('#5FB0D2', 'M30-59L48-40L52-18L34-20L33-42L20-61Z'),
  soft(WHITE, 'M-9-64L0-66L9-64L5-24L0-22L-5-24Z', 2),
  ...bothSides(soft('#2F3946', 'M16-55L23-52L24-36L14-33ZM34-46L41-38L43-28L34-30Z')),
];

const alpineStart = [
  ...bothSides(fill('#C9503F', 'M37-14H52V10Q52 21 44 21T37 10Z'), line(CHALK, 3.5, 'M38-10V10Q38 19 43 21')),
  ...dome(tone('#33807F', '#256364', '#7CC0BA')),
  line('#1D4B4D', 5, BRIM),
  line(WEBBING, 8, 'M-47-26Q0-45 47-26'),
  line('#F08A4B', 2, 'M-48-26Q0-45 48-26'),
  fill('#23252C', slab(-16, -49, 32, 24, 9)),
  fill('#FFF0B0', dot(0, -37, 20), 0.22),
  fill(STEEL.base, dot(0, -37, 9.5)),
  fill('#FFE27A', dot(0, -37, 7.5)),
  fill(WHITE, sparkle(0, -37, 13)),
];

const desertPeak = [
  ...bothSides(
    fill('#E9D6AE', 'M40-14H50Q54 8 63 26Q52 35 39 30Q43 8 40-14Z'),
    line('#C9B080', 1.8, 'M47 0q1 15 4 27'),
  ),
  ...dome(tone('#E2BD80', '#C89E5F', '#F7E2B8')),
  fill('#F7EBCB', dot(9, -48, 8)),
  soft('#B9532F', 'M-24-28L-18-36L-17-47H-8L-7-38H-3L-2-43H1L3-36H11L12-41H18L19-34L25-28Z', 1.5),
  fill('#83391F', 'M-58-9Q0-34 58-9Q50-5 42-9Q0-22-42-9Q-50-5-58-9Z'),
  fill('#C9643A', 'M-59-9Q-46-31 0-31T59-9Q36-20 0-18T-59-9Z'),
  line('#EDA577', 1.3, 'M-44-19Q-26-27 0-27T44-19'),
];

const ibex = [
  ...bothSides(
    fill('#8B7B6C', 'M46-30Q62-36 72-24Q60-14 47-19Z'),
    fill('#EBC3B0', 'M50-26Q59-29 66-24Q58-20 50-22Z'),
  ),
  ...dome(tone('#A39383', '#85766A', '#CFC2B3')),
  fill(CHALK, 'M-9-63.5Q0-65 9-63.5Q12-42 0-26Q-12-42-9-63.5Z'),
  line('#574A41', 5, BRIM),
  ...bothSides(
    fill(
      '#EBD9B4',
      'M13-48C12-76 36-94 58-85C72-79 77-62 70-46C68-60 62-70 52-70C40-70 33-58 32-44Q21-40 13-48Z',
    ),
    fill('#C9AF80', 'M26-42.5C26-62 38-77 54-75C66-73 71-60 70-46C68-60 62-70 52-70C40-70 33-58 32-44Z'),
    line(
      '#A98D5F',
      1.8,
      'M15-57q8 5 18 4M19-67q6 6 17 6M27-77q4 7 14 10M39-84q1 8 8 13M53-85q-2 7 1 14M65-79q-4 4-4 10',
    ),
  ),
];

const summitCrown = [
  ...dome(tone('#3A4380', '#2A3063', '#6B76BD')),
  soft(GOLD.shade, 'M-50-12L-57-52L-40-36H40L57-52L50-12Q0-30-50-12Z', 2),
  soft(GOLD.base, 'M-48-14L-33-69L-19-48L0-86L19-48L33-69L48-14Q0-30-48-14Z', 2),
  fill(GOLD.shade, 'M0-86L19-48L24-22H5L9-46L2-58ZM33-69L48-14L36-18L37-44ZM-33-69L-19-48L-25-24L-30-44Z'),
  soft(WHITE, 'M0-86L10-66L4-69L0-63L-4-69L-10-66ZM-33-69L-26-58L-32-60L-37-55ZM33-69L37-55L32-60L26-58Z', 2),
  line('#B57D1A', 10, 'M-48-11Q0-30 48-11'),
  line(GOLD.light, 7, 'M-48-13Q0-32 48-13'),
  fill('#D9485B', dots([-25, -20, 2.8], [25, -20, 2.8], [-42, -15, 2.2], [42, -15, 2.2])),
  soft('#1F9E9B', 'M0-35L7-25L0-16L-7-25Z', 2),
  fill('#9BEDE4', 'M0-35V-25H-7Z'),
  fill(GOLD.light, sparkle(-48, -72, 7) + sparkle(22, -80, 5) + sparkle(54, -66, 4)),
];

export const HELMETS: Record<GearId<'helmet'>, Mark[]> = {
  'first-lid': firstLid,
  breeze,
  'alpine-start': alpineStart,
  'desert-peak': desertPeak,
  ibex,
  'summit-crown': summitCrown,
};

/** What any helmet adds once it is on a head: its shadow on the brow, and the chin strap. */
export const HELMET_SHADOW = fill(SHADOW, 'M-41-14Q0-30 41-14V-6Q0-20-41-6Z', 0.14);
export const CHIN_STRAP = line(WEBBING, 2.4, 'M-41-10C-42 26-24 41 0 41S42 26 41-10');
