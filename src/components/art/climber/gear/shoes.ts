/** One shoe, with the ankle at the origin, the toe towards x > 0 and the ground at y = 21. */
import type { GearId } from '@/domain/gear';
import { sparkle } from '../../motifs';
import { disc, fill, type Shape, softFill, stroke } from '../../shapes';
import { CHALK, GOLD, RUBBER, STEEL, WHITE } from '../palette';

const RUBBER_SHINE = '#5A5B68';

const slabSlippers = [
  stroke('M-9 3Q-15-7-10-7Q-7-6-7 2', '#2F7F7E', 2.2),
  fill('M-10 0Q0 6 8 0Q15 9 26 12Q33 15 30 20H-8Q-14 14-10 0Z', '#DE9A52'),
  fill('M2 3Q6 2 8 0L14 6.5L9 12Z', '#2F7F7E'),
  stroke('M6 4l3 4M9 3.5l2 3', '#8FD0C8', 1),
  fill('M-11.5 9Q-5 10-2 17H14Q21 16 24 11.3Q34 14 31 19Q30 21 26 21H-6Q-13 20-11.5 9Z', RUBBER),
  stroke('M25 14.5l3 1.5', RUBBER_SHINE, 1.3),
];

const laceUps = [
  fill('M3 2L6-6Q10-7 11-3L11 4Z', '#A5322F'),
  fill('M-10-1Q-1 5 7-1Q16 8 27 11Q35 15 31 20H-8Q-14 14-10-1Z', '#DB4B45'),
  stroke('M-9 5L3 17', '#F7C9A8', 2.5),
  fill('M-11.5 6L0 17H16Q23 16 26 10.5Q36 14 33 19Q32 21 28 21H-6Q-13 20-11.5 6Z', RUBBER),
  stroke('M5 5l5-3M9 8l5-3M13 11l4.5-3.5M18 13l3-3.5M9 0Q10-9 14-6Q15-3 9 0Q20-4 19 0Q17 2 9 0', WHITE, 1.7),
  stroke('M27 14l3 1.5', RUBBER_SHINE, 1.3),
];

const twinStraps = [
  stroke('M-9 2Q-15-8-10-8Q-7-7-7 1', '#C7E356', 2.2),
  fill('M-10-1Q-1 4 7-2Q20 3 28 11Q34 17 30 20Q16 17 7 16L-7 20Q-14 14-10-1Z', '#3A8DD0'),
  fill(
    'M-11 3Q-4 7-2 14Q10 12 19 15Q24 14 25 8Q35 15 33 20Q32 22 26 21Q14 20 7 17.5Q2 21-6 21Q-15 19-11 3Z',
    RUBBER,
  ),
  softFill('M7-3L12-1L5 12L0 10ZM17 1L22 4L16 14L11 12Z', '#D3EC62', 1.5),
  stroke('M6 1l4 2M16 5l3.5 2', '#6F8A22', 1.5),
  stroke('M27 13l3 3', RUBBER_SHINE, 1.3),
];

const crackBoots = [
  fill('M-10-13Q0-10 9-14L10-1Q16 8 26 10Q34 14 31 20H-9Q-13 12-10 0Z', '#8FB09A'),
  fill('M4-12L9-14L10-1Q16 8 24 9.5L20 14Q9 11 4 2Z', '#6A8F78'),
  stroke('M-9-13Q0-10 8-13.5', '#55402F', 4),
  fill(disc(-3, -1, 4.5), CHALK),
  fill('M-6 1L-3-4L0 1Z', '#C9643A'),
  fill('M-11 6Q-4 8-2 15H15Q22 15 24 9.3Q35 12 33 18Q33 21 28 21H-7Q-13 20-11 6Z', RUBBER),
  stroke('M6-8h4M6-3l4.5-1M8 3l4-3M11 7l4-3.5M16 10l3-3.5', GOLD.base, 1.7),
  stroke('M26 13l3 1.5M-7 18H24', RUBBER_SHINE, 1.3),
];

const talons = [
  softFill('M-8 2L-14-7L-13 4L-16 3L-10 14Z', '#F06A2C', 1.5),
  fill('M-10-2Q-1 2 7-4C24-3 33 7 33 18Q18 10 8 12L-7 20Q-14 14-10-2Z', '#F7B52C'),
  fill('M-11 2Q-4 5-2 11Q8 6 18 9L21 0C32 5 36 14 34 20Q20 13 9 14Q3 21-6 21Q-15 19-11 2Z', RUBBER),
  stroke('M8-3L4 7L16-1L13 7', '#D93E2B', 3.2),
  softFill(
    'M31 10Q41 12 40 21Q37 17 31 16ZM25 11Q33 14 32 21Q29 17 24 16ZM19 12Q25 15 24 21Q22 17 18 16Z',
    CHALK,
    1,
  ),
  stroke('M24 4.5l4 3', RUBBER_SHINE, 1.3),
];

const swifts = [
  fill('M-10-4Q-1 1 8-4Q18 5 28 10Q37 16 32 20L8 17L-7 20Q-14 14-10-4Z', '#F7F9FC'),
  fill(
    'M-11.5 8Q-5 9-2 15Q10 13 19 15Q24 14 25 8.3Q38 14 35 19Q34 22 27 21L8 18.5Q2 21-6 21Q-13 20-11.5 8Z',
    '#3A4380',
  ),
  stroke('M-9-4Q-1 1 8-4M-2 14Q10 12 19 14Q23 13 24 9M10 6l3-4M15 9l3-4', GOLD.base, 2.2),
  softFill('M2 8C2-6 16-8 31-20Q32-12 25-8L30-8Q28-1 19 0L23 2Q16 9 2 8Z', GOLD.shade, 1.5),
  fill('M2 7C2-6 16-8 31-20Q31-13 21-8L29-8Q26-2 15-1L21 2Q14 7 2 7Z', GOLD.light),
  fill(disc(4, 5, 3.2), '#1F9E9B'),
  fill(sparkle(30, 15, 3), STEEL.light),
];

export const SHOES: Record<GearId<'shoes'>, Shape[]> = {
  'slab-slippers': slabSlippers,
  'lace-ups': laceUps,
  'twin-straps': twinStraps,
  'crack-boots': crackBoots,
  talons,
  swifts,
};
