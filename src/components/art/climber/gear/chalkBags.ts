/** The origin is the middle of the bag's mouth. */
import type { GearId } from '@/domain/gear';
import { several, sparkle } from '../../motifs';
import { disc, fill, oval, roundedBox, type Shape, softFill, stroke } from '../../shapes';
import { at, bothSides } from '../layout';
import { CHALK, GOLD, RUBBER, WEBBING, WHITE } from '../palette';

const opening = (rim: string, halfWidth: number): Shape[] => [
  fill(oval(0, 0, halfWidth, 5), rim),
  fill(oval(0, -0.6, halfWidth - 3, 2.8), WHITE),
];

const dustPot = [
  fill('M-13 0H13L12 26Q0 33-12 26Z', '#DB4B45'),
  fill('M7 0H13L12 26Q8 28.5 4 29Q8 16 7 0Z', '#B53734'),
  stroke('M-11.5 14l4.5 4l4.7-4l4.7 4l4.6-4l4.5 4', CHALK, 2.2),
  ...opening('#8E2B2B', 14.5),
  stroke('M13 4q5 3 4 10', WEBBING, 1.2),
  fill(disc(17, 15, 2.2), GOLD.base),
];

const bigBucket = [
  fill('M-15 0H15L21 32Q0 40-21 32Z', '#2F7F9E'),
  fill('M9 0H15L21 32L12 35Z', '#22617B'),
  softFill('M-20 29Q0 35 20 29L21 34Q0 41-21 34Z', WEBBING, 2),
  fill(roundedBox(-13, 12, 17, 14, 3), '#F0B443'),
  stroke('M-10 16H1', '#A9741B', 1.3),
  ...opening('#1B4C61', 17.5),
  fill(several(disc, [-4, -2, 4.5], [3, -3, 5]), WHITE),
  ...at(
    12,
    14,
    [
      stroke('M0 12V-22', '#D9A869', 3.5),
      fill(roundedBox(1.5, -23, 5, 11, 1.5), '#4A3527'),
      fill(roundedBox(-4, 0, 8, 4.5, 1), WEBBING),
    ],
    { turn: 10 },
  ),
];

const acorn = [
  fill('M-14 8H14C15 22 9 30 3 33L0 38L-3 33C-9 30-15 22-14 8Z', '#D8984E'),
  fill('M8 8H14C15 22 9 30 3 33L0 38V32Q9 24 8 8Z', '#B87836'),
  stroke('M-9 17q1 6 4 9', '#F3CB8E', 2.2),
  fill('M-14-1H14Q20 6 16 11Q0 17-16 11Q-20 6-14-1Z', '#74492B'),
  stroke('M-15 5q3 5 6 1q3 5 6 1q3 4 6 0q3 4 6-1q3 4 6-1', '#A97A4E', 1.2),
  ...opening('#5A371F', 14.5),
  fill('M13 2Q12-5 17-6Q17-12 22-11Q27-16 29-13Q31-9 27-6Q29-1 23 0Q21 5 13 2Z', '#6FA353'),
  stroke('M13 2L26-10', '#44743A', 1.2),
];

const nightOwl = [
  ...bothSides(softFill('M8 0L17-9L15 6Z', '#54467F', 2), stroke('M4 31v4M7.5 30l1 4', '#F0A23A', 2.4)),
  fill('M-14 0H14C19 18 14 32 0 32S-19 18-14 0Z', '#7262A8'),
  fill(oval(0, 24, 8.5, 7.5), '#DDD3F0'),
  stroke('M-5 23q1.7 2.5 3.3 0q1.7 2.5 3.4 0q1.6 2.5 3.3 0M-3 27q1.5 2 3 0q1.5 2 3 0', '#9786C8', 1.1),
  ...opening('#54467F', 14.5),
  ...bothSides(
    fill('M14 11Q23 19 16 30Q9 22 14 11Z', '#54467F'),
    fill(disc(6.5, 12, 6.5), CHALK),
    fill(disc(6.5, 12, 4.6), GOLD.base),
    fill(disc(6.5, 12, 3), RUBBER),
  ),
  fill(several(disc, [-7.5, 10.8, 1.1], [5.5, 10.8, 1.1]), WHITE),
  softFill('M-2 16H2L0 20Z', '#F0A23A', 1.2),
];

const YETI_FUR =
  'M-14 0H14L18 7L16 9L20 16L17 17L19 25L14 25L13 32L8 30L4 34L0 31L-4 34L-8 30L-13 32L-14 25L-19 25L-17 17L-20 16L-16 9L-18 7Z';

const pocketYeti = [
  ...bothSides(fill('M10 0Q17-3 16-11Q24-3 15 6Z', '#C9AF80'), fill(oval(8, 34, 5.5, 3.5), '#6FA9CC')),
  softFill(YETI_FUR, '#AECBDF', 3),
  fill(YETI_FUR, '#F4F9FD'),
  fill(roundedBox(-11, 8, 22, 18, 8), '#7DB8DA'),
  fill('M-7 7H7L4 11L2 9L0 12L-2 9L-4 11Z', '#F4F9FD'),
  fill(`${several(disc, [-5, 14, 1.8], [5, 14, 1.8])}M-6.5 18H6.5Q6 24 0 24T-6.5 18Z`, '#1F3350'),
  fill('M-5 18H-2L-3.5 21.5ZM2 18H5L3.5 21.5Z', WHITE),
  ...opening('#8FB6D1', 14.5),
];

const stardust = [
  softFill('M-9 1H9L10 9L22 12L13 22L14 36L0 30L-14 36L-13 22L-22 12L-10 9Z', GOLD.base, 5),
  softFill('M-9 1H9L10 9L22 12L13 22L14 36L0 30L-14 36L-13 22L-22 12L-10 9Z', '#343C7C', 1),
  fill('M-13 24Q2 27 13 15L17 17.5L13 22L14 36L0 30L-14 36Z', '#5B4BA3'),
  fill(`M1 10A7.5 7.5 0 1 0 7 21A6.5 6.5 0 0 1 1 10Z${sparkle(8, 13, 3)}`, GOLD.light),
  fill(several(disc, [-13, 14, 1], [-9, 29, 1], [9, 28, 1.2], [15, 14, 0.8]), WHITE),
  ...opening(GOLD.shade, 13),
  fill(sparkle(19, -7, 5) + sparkle(27, 2, 3) + sparkle(24, 28, 3.5), GOLD.base),
];

export const CHALK_BAGS: Record<GearId<'chalkbag'>, Shape[]> = {
  'dust-pot': dustPot,
  'big-bucket': bigBucket,
  acorn,
  'night-owl': nightOwl,
  'pocket-yeti': pocketYeti,
  stardust,
};
