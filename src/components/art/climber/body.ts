/** The body's origin is the middle of the waist. Limbs are drawn for x > 0 and mirrored. */
import type { Look } from '@/domain/look';
import { disc, fill, oval, roundedBox, type Shape, softFill, stroke } from '../shapes';
import { at, bothSides } from './layout';
import { CHALK, type Tone, TOPS, WHITE } from './palette';

/** Half-widths, and the thickness of an arm. Clothes, gear and poses are all cut to these. */
export interface Build {
  shoulder: number;
  chest: number;
  waist: number;
  hip: number;
  stance: number;
  limb: number;
}

export const BUILDS: Record<Look['bodyStyle'], Build> = {
  lean: { shoulder: 26, chest: 26, waist: 24, hip: 27, stance: 19, limb: 13 },
  sturdy: { shoulder: 34, chest: 36, waist: 32, hip: 34, stance: 23, limb: 17 },
  curvy: { shoulder: 26, chest: 33, waist: 27, hip: 36, stance: 21, limb: 14.5 },
};

export const HEAD_Y = -108;
export const NECK_Y = -70;
export const SHOULDER_Y = -51;
export const ANKLE_Y = 92;
export const GROUND_Y = 113;
export const UPPER_ARM = 30;
/** From the elbow to the middle of the palm. */
export const FOREARM = 30;

export function legs({ waist, hip, stance, limb }: Build, cloth: Tone, skin: Tone): Shape[] {
  const [inner, outer] = [stance - limb * 0.75, stance + limb * 0.75];
  const outerSeam = `C${hip + 3} 12 ${hip + 2} 24 ${hip + 2} 32Q${hip + 3} 54 ${outer} 76`;
  return [
    ...bothSides(
      stroke(`M${stance} 76V${ANKLE_Y + 2}`, skin.base, limb - 1),
      fill(roundedBox(stance - limb / 2 + 0.5, 76, limb - 1, 8, 0), skin.shade),
      fill(`M-1-2H${waist}${outerSeam}H${inner}Q2 54 2 31H-1Z`, cloth.base),
      stroke(`M${waist - 9} 6q1 9 ${hip - waist + 7} 11M${stance - 6} 55q6 3 12 0`, cloth.shade, 1.6),
    ),
    fill(`M${waist} -2${outerSeam}h-6Q${hip - 1} 36 ${waist - 6} -2Z`, cloth.shade),
    fill(`M-2 31Q-2 54 ${-inner} 76h-5Q-7 50-8 30Q-3 29 0 24Q2 29 7 30Z`, cloth.shade),
    ...bothSides(fill(roundedBox(inner - 1.5, 72, outer - inner + 3, 8.5, 3), cloth.light)),
  ];
}

export function torso({ shoulder, chest, waist, limb }: Build, cloth: Tone, skin: Tone): Shape[] {
  const shoulderTip = `${shoulder + 3} ${SHOULDER_Y - limb / 2 - 2}`;
  const flank = `C${chest + 3} -46 ${chest + 1} -32 ${(chest + waist) / 2 - 1} -22Q${waist - 2} -12 ${waist + 1.5} 2`;
  const print = cloth === TOPS.chalk ? '#33807F' : CHALK;
  return [
    ...bothSides(fill(`M-1-67H10Q18-65 ${shoulderTip}${flank}Q${waist / 2} 6-1 6Z`, cloth.base)),
    fill(
      `M${shoulderTip}${flank}Q${waist / 2} 6-6 6Q${waist - 6} 0 ${waist - 7} -16Q${chest - 3} -38 ${shoulder - 3} -52Z`,
      cloth.shade,
    ),
    stroke(`M${4 - waist} -8q6 3 12 2`, cloth.shade, 1.6),
    ...at(0, -33, [
      fill(disc(9, -7, 3), print, 0.7),
      softFill('M-13 8L-4-7L2 2L5-1L12 8Z', print, 1.5),
      fill('M-4-4L0 2L-2 1L-4 4L-5 1L-8 2Z', cloth.base),
    ]),
    fill(oval(0, -63, 14.5, 9.5), cloth.shade),
    fill(roundedBox(-10, -80, 20, 23, 10), skin.base),
    fill('M-10-78H10V-66Q2-59-10-66Z', skin.shade),
  ];
}

/** Hangs down from the shoulder at its origin. */
export function upperArm({ limb }: Build, cloth: Tone, skin: Tone): Shape[] {
  const sleeve = limb / 2 + 2.5;
  return [
    stroke(`M0 0V${UPPER_ARM}`, skin.base, limb),
    fill(roundedBox(-limb / 2, 14, limb, 7, 0), skin.shade),
    fill(`M${-sleeve} 17V0A${sleeve} ${sleeve} 0 0 1 ${sleeve} 0V17Z`, cloth.base),
    stroke(`M${1 - sleeve} 7V16.5H${sleeve - 1}`, cloth.shade, 3),
  ];
}

/** Hangs down from the elbow at its origin, thumb towards the body. */
export const forearm = ({ limb }: Build, sleeve: Tone, skin: Tone): Shape[] => [
  ...at(
    0,
    FOREARM,
    [
      fill('M-5-9H5Q9-2 8.5 4Q8 10 1 10Q-6 10-6.5 3Z', skin.base),
      stroke('M-4-4L-9.5 1.5', skin.base, 5.5),
      stroke('M-2.3 5v3.5M1.3 5.5v4M4.8 5v3.5M-6 0v3', skin.shade, 1.1),
    ],
    { scale: 0.45 + limb / 24 },
  ),
  fill(
    `M${-limb / 2} 0A1 1 0 0 1 ${limb / 2} 0Q${limb / 2 + 0.5} 10 ${limb * 0.39} 23H${-limb * 0.39}Q${-limb / 2 - 0.5} 10 ${-limb / 2} 0Z`,
    sleeve.base,
  ),
];

/** What is worn before the first climbing shoes. The ankle is the origin, and the toe points to x > 0. */
export const TRAINER: Shape[] = [
  fill(roundedBox(-8, -5, 16, 9, 2), WHITE),
  stroke('M-7-2H7', '#E8604C', 1.5),
  fill('M-10 1Q0 5 8-1Q14 7 24 9Q30 11 30 17H-11Z', '#9AA3AB'),
  fill('M-10 1L-6 2.3Q-2 9-3 17H-11Z', '#7B858F'),
  fill('M21 8.3Q30 10 30 17H19Q18 12 21 8.3Z', '#E4E6E8'),
  stroke('M6 6l4-3M10 9l4-3', WHITE, 1.8),
  fill(roundedBox(-12, 15, 43, 6, 3), CHALK),
  stroke('M-10 20.3H29', '#C9C0B0', 1.5),
];
