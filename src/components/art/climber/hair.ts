import type { Look } from '@/domain/look';
import { several } from '../motifs';
import { disc, fill, oval, type Shape, stroke } from '../shapes';
import { at, bothSides } from './layout';
import { GOLD, SHADOW, type Tone, WHITE } from './palette';

interface Hairdo {
  /** Behind the head and the shoulders. */
  behind: Shape[];
  front: Shape[];
}

const HAIR_TIE = '#E8604C';

/** The hair on the head, with the shadow that it casts on the brow. */
const cap = (hair: Tone, d: string, shine: string): Shape[] => [
  ...at(0, 2.5, [fill(d, SHADOW, 0.13)], { scale: 0.96 }),
  fill(d, hair.base),
  stroke(shine, hair.light, 2.4),
];

const crop = (hair: Tone): Hairdo => ({
  behind: [],
  front: cap(
    hair,
    'M-41 5C-46-10-47-28-37-39L-39-45L-30-45Q-22-53-10-52L-8-57L1-53Q14-56 24-49C44-45 48-18 41 5L37 4Q37-12 31-22Q26-18 19-18L19-22Q11-16 2-17L3-22Q-6-16-15-18L-14-22Q-23-18-31-22Q-37-12-37 4Z',
    'M-30-35q6-7 14-8M-12-36q5-6 12-8M8-36q4-4 9-5',
  ),
});

const sweep = (hair: Tone, helmeted: boolean): Hairdo => ({
  behind: [
    fill('M-44-10H44Q47 14 42 23L45 28Q36 31 28 26H-28Q-36 31-45 28L-42 23Q-47 14-44-10Z', hair.shade),
  ],
  front: [
    ...(helmeted
      ? []
      : [fill('M24-44C20-62-2-65-18-58Q-32-52-44-56Q-44-47-39-42Q-46-38-54-39Q-51-27-42-24Z', hair.base)]),
    ...cap(
      hair,
      'M-41 6C-52-26-38-53 0-53C36-55 51-28 41 6L37 4Q36-16 24-27C16-16 2-11-10-12L-5-18Q-20-10-35-12L-37 4Z',
      'M14-36Q2-24-16-22M10-46Q-8-36-32-36M30-39q7 6 9 15',
    ),
  ],
});

const curls = (hair: Tone, helmeted: boolean): Hairdo => ({
  behind: [
    fill(several(disc, [-47, 0, 13], [47, 0, 13], [-43, 17, 11], [43, 17, 11]), hair.shade),
    ...(helmeted
      ? []
      : [
          fill(
            several(
              disc,
              [-47, -16, 14],
              [-43, -35, 15],
              [-29, -50, 16],
              [-9, -56, 16],
              [12, -56, 16],
              [31, -49, 15],
              [44, -34, 15],
              [47, -16, 14],
            ),
            hair.base,
          ),
        ]),
  ],
  front: cap(
    hair,
    several(
      disc,
      [-39, -8, 6],
      [-34, -20, 9],
      [-22, -27, 11],
      [-7, -27, 11],
      [9, -28, 11],
      [23, -27, 10],
      [34, -20, 9],
      [39, -8, 6],
    ) + oval(0, -38, 36, 14),
    `M-27-28a5 5 0 0 1 8-3M2-30a5 5 0 0 1 8-2${helmeted ? '' : 'M-49-33a6 6 0 0 1 7-7M-33-51a6 6 0 0 1 9-4M-13-45a5 5 0 0 1 8-2M5-59a6 6 0 0 1 10-1M24-43a5 5 0 0 1 8 1'}`,
  ),
});

const bob = (hair: Tone): Hairdo => ({
  behind: [fill('M-44-14H44C54 14 52 42 30 42H-30C-52 42-54 14-44-14Z', hair.shade)],
  front: cap(
    hair,
    'M0-53C32-53 47-34 48-10C55 14 54 38 33 41Q41 18 33-14Q24-12 15-13L12-22L9-13Q-12-12-33-14Q-41 18-33 41C-54 38-55 14-48-10C-47-34-32-53 0-53Z',
    'M-34-29q7-13 20-15M-18-27q2-7 7-11M-46 6q-2 12 1 21',
  ),
});

const tail = (hair: Tone): Shape[] => [
  fill('M-2-2C6-20 32-16 34 8C35 22 28 32 36 44C18 46 10 32 11 18Q11 8 2 8Z', hair.base),
  fill('M2 8Q11 8 11 18C10 32 18 46 36 44C20 38 20 26 20 16Q19 0 4 1Z', hair.shade),
  stroke('M15-7q11 3 12 15', hair.light, 2.2),
  stroke('M1-6L10 4', HAIR_TIE, 5),
];

const ponytail = (hair: Tone, helmeted: boolean): Hairdo => ({
  behind: helmeted ? at(22, 14, tail(hair), { turn: 18 }) : at(29, -38, tail(hair)),
  front: cap(
    hair,
    'M-41 8C-52-26-36-52 0-52S52-26 41 8Q37 2 36-10C16-10-6-16-16-29Q-22-15-36-9Q-37 2-41 8Z',
    'M-6-38Q6-24 26-20M4-44q16 3 26 14M-25-37q-8 5-12 14',
  ),
});

const bun = (hair: Tone, helmeted: boolean): Hairdo => ({
  behind: helmeted
    ? [fill(disc(37, 29, 13), hair.base), stroke('M45 26q1 9-8 11', hair.light, 2)]
    : [
        fill(oval(0, -60, 18, 15), hair.base),
        stroke('M-11-62q3-8 12-8M-2-61q3-4 9-3', hair.light, 2.2),
        stroke('M-13-51q13-5 26 0', HAIR_TIE, 5),
      ],
  front: cap(
    hair,
    'M-41 6C-52-26-36-51 0-51S52-26 41 6Q40 16 35 22Q38 6 34-10Q10-14 0-30Q-10-14-34-10Q-38 6-35 22Q-40 16-41 6Z',
    'M-9-37q-8 13-24 17M-17-42q-10 3-16 11M10-37q6 10 17 14',
  ),
});

const braids = (hair: Tone): Hairdo => ({
  behind: [fill('M-44-6H44Q46 22 36 34H-36Q-46 22-44-6Z', hair.shade)],
  front: [
    ...bothSides(
      fill(
        `${several(disc, [40, 24, 8], [38, 35, 8], [36, 46, 7.5], [34, 56, 6.5])}M33 62Q42 70 34 80Q25 72 33 62Z`,
        hair.base,
      ),
      stroke('M45 23q-2 6-8 7M32 34q2 6 8 7M41 46q-2 5-8 6', hair.light, 1.6),
      stroke('M30 63h7', HAIR_TIE, 4),
    ),
    ...cap(
      hair,
      'M-41 8C-52-26-36-52 0-52S52-26 41 8Q36 0 35-9Q10-12 0-28Q-10-12-35-9Q-36 0-41 8Z',
      'M-8-37q-8 14-25 18M-16-43q-11 3-17 12M9-37q6 11 18 15',
    ),
  ],
});

const locs = (hair: Tone, helmeted: boolean): Hairdo => ({
  behind: [
    stroke('M-34 0Q-38 24-34 46M34 0Q38 24 34 46M-24 20V44M24 20V44', hair.shade, 9),
    stroke('M-38-18Q-48 10-44 42M38-18Q48 10 44 42M-38-26Q-56-4-54 30M38-26Q56-4 54 30', hair.base, 8),
    stroke('M-47 32h5M51.5 19h5M-57 12h5', GOLD.base, 3.5),
  ],
  front: [
    fill('M-41 0C-48-30-32-50 0-50S48-30 41 0Q32-22 0-27Q-32-22-41 0Z', hair.shade),
    stroke(
      `M-2-30Q-28-28-38-4M6-30Q30-26 38-4M-3-40Q-30-40-42-20M7-40Q32-38 42-20M2-34Q-12-28-17-16${helmeted ? '' : 'M-2-48Q-22-55-38-38M6-48Q26-54 39-36M2-44Q0-56-10-58M4-44Q8-57 17-57'}`,
      hair.base,
      8,
    ),
    stroke(
      'M-14-41l1 4M-24-37l2 4M-33-31l3 3M-31-19l3 2M18-40l-1 4M28-35l-2 3M22-26l-2 3M-12-26l3 2',
      hair.light,
      1.5,
    ),
  ],
});

const SCARF_OPENING = 'M0-27C-20-25-36-14-36 5C-36 26-18 40 0 40S36 26 36 5C36-14 20-25 0-27Z';

const headscarf = (cloth: Tone): Hairdo => ({
  behind: [],
  front: [
    fill('M-30 36Q0 50 30 36Q38 46 34 54Q18 70-4 70Q-26 66-34 54Q-38 46-30 36Z', cloth.shade),
    stroke(SCARF_OPENING, SHADOW, 4, 0.12),
    fill('M-33-11Q0-25 33-11L20-32H-20Z', cloth.light),
    fill(
      `M0-53C30-53 47-32 47-2C47 22 42 34 31 43Q10 64-24 60Q-34 52-31 42C-42 32-47 20-47-2C-47-32-30-53 0-53Z${SCARF_OPENING}`,
      cloth.base,
    ),
    stroke('M30 35Q8 52-24 44M12 51Q-4 57-20 53M6-33Q34-26 41-4', cloth.shade, 1.8),
    stroke('M-37-23q7-17 23-21', cloth.light, 2.4),
  ],
});

const bald = (): Hairdo => ({ behind: [], front: [stroke('M-26-25q6-9 16-11', WHITE, 4, 0.35)] });

/** A helmet covers what lies within 48 of the middle and above the brow. Styles tuck away the rest. */
export const HAIRDOS: Record<Look['hairStyle'], (hair: Tone, helmeted: boolean) => Hairdo> = {
  crop,
  sweep,
  curls,
  bob,
  ponytail,
  bun,
  braids,
  locs,
  headscarf,
  bald,
};
