/** Drawn in the head's coordinates. */
import type { GearId } from '@/domain/gear';
import { several, sparkle } from '../../motifs';
import { disc, fill, roundedBox, type Shape, softFill, stroke } from '../../shapes';
import { bothSides } from '../layout';
import { CHALK, GOLD, SHADOW, STEEL, type Tone, tone, WEBBING, WHITE } from '../palette';

const BRIM = 'M-49-9Q0-29 49-9';

const dome = (shell: Tone): Shape[] => [
  fill('M-50-9C-53-44-30-64 0-64S53-44 50-9Q0-29-50-9Z', shell.base),
  fill('M14-62.5C38-57 52.5-38 50-9L35-14C38-34 31-53 14-62.5Z', shell.shade),
  stroke('M-38-37q5-13 17-18', shell.light, 4),
];

const firstLid = [
  ...dome(GOLD),
  stroke('M-11-54l-1 11M1-56v12M13-54l1 11', '#A9741B', 4.5),
  stroke(BRIM, WEBBING, 4.5),
  ...bothSides(softFill('M24-17l1-10l5 1l-1 10Z', WEBBING, 2)),
];

const breeze = [
  softFill('M-49-26H49L50-2L43 0L38-13Q0-24-38-13L-43 0L-50-2Z', '#46505E'),
  softFill('M-52-18L-48-40L-30-59L0-66L30-59L48-40L52-18L34-20L22-26L0-22L-22-26L-34-20Z', '#8AD0EA'),
  softFill('M30-59L48-40L52-18L34-20L33-42L20-61Z', '#5FB0D2'),
  softFill('M-9-64L0-66L9-64L5-24L0-22L-5-24Z', WHITE, 2),
  ...bothSides(softFill('M16-55L23-52L24-36L14-33ZM34-46L41-38L43-28L34-30Z', '#2F3946')),
];

const alpineStart = [
  ...bothSides(
    fill('M37-14H52V10Q52 21 44 21T37 10Z', '#C9503F'),
    stroke('M38-10V10Q38 19 43 21', CHALK, 3.5),
  ),
  ...dome(tone('#33807F', '#256364', '#7CC0BA')),
  stroke(BRIM, '#1D4B4D', 5),
  stroke('M-47-26Q0-45 47-26', WEBBING, 8),
  stroke('M-48-26Q0-45 48-26', '#F08A4B', 2),
  fill(roundedBox(-16, -49, 32, 24, 9), '#23252C'),
  fill(disc(0, -37, 20), '#FFF0B0', 0.22),
  fill(disc(0, -37, 9.5), STEEL.base),
  fill(disc(0, -37, 7.5), '#FFE27A'),
  fill(sparkle(0, -37, 13), WHITE),
];

const desertPeak = [
  ...bothSides(
    fill('M40-14H50Q54 8 63 26Q52 35 39 30Q43 8 40-14Z', '#E9D6AE'),
    stroke('M47 0q1 15 4 27', '#C9B080', 1.8),
  ),
  ...dome(tone('#E2BD80', '#C89E5F', '#F7E2B8')),
  fill(disc(9, -48, 8), '#F7EBCB'),
  softFill('M-24-28L-18-36L-17-47H-8L-7-38H-3L-2-43H1L3-36H11L12-41H18L19-34L25-28Z', '#B9532F', 1.5),
  fill('M-58-9Q0-34 58-9Q50-5 42-9Q0-22-42-9Q-50-5-58-9Z', '#83391F'),
  fill('M-59-9Q-46-31 0-31T59-9Q36-20 0-18T-59-9Z', '#C9643A'),
  stroke('M-44-19Q-26-27 0-27T44-19', '#EDA577', 1.3),
];

const ibex = [
  ...bothSides(
    fill('M46-30Q62-36 72-24Q60-14 47-19Z', '#8B7B6C'),
    fill('M50-26Q59-29 66-24Q58-20 50-22Z', '#EBC3B0'),
  ),
  ...dome(tone('#A39383', '#85766A', '#CFC2B3')),
  fill('M-9-63.5Q0-65 9-63.5Q12-42 0-26Q-12-42-9-63.5Z', CHALK),
  stroke(BRIM, '#574A41', 5),
  ...bothSides(
    fill(
      'M13-48C12-76 36-94 58-85C72-79 77-62 70-46C68-60 62-70 52-70C40-70 33-58 32-44Q21-40 13-48Z',
      '#EBD9B4',
    ),
    fill('M26-42.5C26-62 38-77 54-75C66-73 71-60 70-46C68-60 62-70 52-70C40-70 33-58 32-44Z', '#C9AF80'),
    stroke(
      'M15-57q8 5 18 4M19-67q6 6 17 6M27-77q4 7 14 10M39-84q1 8 8 13M53-85q-2 7 1 14M65-79q-4 4-4 10',
      '#A98D5F',
      1.8,
    ),
  ),
];

const summitCrown = [
  ...dome(tone('#3A4380', '#2A3063', '#6B76BD')),
  softFill('M-50-12L-57-52L-40-36H40L57-52L50-12Q0-30-50-12Z', GOLD.shade, 2),
  softFill('M-48-14L-33-69L-19-48L0-86L19-48L33-69L48-14Q0-30-48-14Z', GOLD.base, 2),
  fill('M0-86L19-48L24-22H5L9-46L2-58ZM33-69L48-14L36-18L37-44ZM-33-69L-19-48L-25-24L-30-44Z', GOLD.shade),
  softFill(
    'M0-86L10-66L4-69L0-63L-4-69L-10-66ZM-33-69L-26-58L-32-60L-37-55ZM33-69L37-55L32-60L26-58Z',
    WHITE,
    2,
  ),
  stroke('M-48-11Q0-30 48-11', '#B57D1A', 10),
  stroke('M-48-13Q0-32 48-13', GOLD.light, 7),
  fill(several(disc, [-25, -20, 2.8], [25, -20, 2.8], [-42, -15, 2.2], [42, -15, 2.2]), '#D9485B'),
  softFill('M0-35L7-25L0-16L-7-25Z', '#1F9E9B', 2),
  fill('M0-35V-25H-7Z', '#9BEDE4'),
  fill(sparkle(-48, -72, 7) + sparkle(22, -80, 5) + sparkle(54, -66, 4), GOLD.light),
];

export const HELMETS: Record<GearId<'helmet'>, Shape[]> = {
  'first-lid': firstLid,
  breeze,
  'alpine-start': alpineStart,
  'desert-peak': desertPeak,
  ibex,
  'summit-crown': summitCrown,
};

/** What any helmet adds once it is on a head: its shadow on the brow, and the chin strap. */
export const HELMET_SHADOW = fill('M-41-14Q0-30 41-14V-6Q0-20-41-6Z', SHADOW, 0.14);
export const CHIN_STRAP = stroke('M-41-10C-42 26-24 41 0 41S42 26 41-10', WEBBING, 2);
