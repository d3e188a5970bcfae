/** The head's origin is the middle of the face: 82 wide, with the eyes at y = 6 and the chin at y = 41. */
import type { Look } from '@/domain/look';
import { disc, fill, oval, roundedBox, type Shape, stroke } from '../shapes';
import { pair } from './layout';
import { GOLD, type Tone, WHITE } from './palette';

export type Expression = 'smile' | 'blink' | 'blow' | 'joy';

const PUPIL = '#26160F';
const MOUTH = '#4A1815';

export const ears = (skin: Tone): Shape[] => [
  fill(
    pair((side) => oval(side * 42, 9, 7, 8.5)),
    skin.base,
  ),
  fill(
    pair((side) => oval(side * 42, 9, 3.8, 5)),
    skin.shade,
  ),
];

export const faceShape = (skin: Tone): Shape[] => [
  fill('M-41 0C-41-28-25-43 0-43S41-28 41 0C41 27 24 41 0 41S-41 27-41 0Z', skin.base),
  fill(
    'M24-37C35-30 41-17 41 0C41 27 24 41 0 41Q-11 41-20 37.5C10 41 35 28 35-2Q35-24 24-37Z',
    skin.shade,
    0.6,
  ),
  fill(
    pair((side) => oval(side * 26, 19, 7, 4.5)),
    '#EE6655',
    0.24,
  ),
];

export function eyes(expression: Expression): Shape[] {
  if (expression === 'joy') return [stroke('M-22 8q6-9 12 0M10 8q6-9 12 0', PUPIL, 2.8)];
  if (expression !== 'smile') return [stroke('M-22 6q6 6 12 0M10 6q6 6 12 0', PUPIL, 2.6)];
  return [
    fill(
      pair((side) => oval(side * 16.3, 5, 6.8, 7)),
      PUPIL,
    ),
    fill(
      pair((side) => oval(side * 16.2, 6.4, 6.4, 6.6)),
      WHITE,
    ),
    fill(
      pair((side) => oval(side * 15.4, 5.8, 4.9, 6)),
      PUPIL,
    ),
    fill(
      pair((side) => disc(side * 15.4 - 1.6, 3.4, 1.9) + disc(side * 15.4 + 1.8, 8.4, 0.8)),
      WHITE,
    ),
  ];
}

export const brows = (hair: Tone, expression: Expression): Shape =>
  stroke(
    expression === 'joy' ? 'M-23-6q6-5 12-3M23-6q-6-5-12-3' : 'M-23-6.5q6-4 12-2M23-6.5q-6-4-12-2',
    hair.shade,
    2.6,
  );

export const nose = (skin: Tone): Shape =>
  fill('M-4.5 15.5Q0 13 4.5 15.5Q4 19.5 0 19.5T-4.5 15.5Z', skin.shade);

export function mouth(expression: Expression): Shape[] {
  if (expression === 'blow') return [fill(oval(0, 28, 3.2, 3.6), MOUTH)];
  if (expression === 'joy') {
    return [
      fill('M-11 23Q0 25 11 23C11 31 6 36 0 36S-11 31-11 23Z', MOUTH),
      fill('M-6 34Q0 28 6 34Q0 38-6 34Z', '#EE7B72'),
      fill('M-9 24Q0 25.5 9 24L8 27Q0 28.5-8 27Z', WHITE),
    ];
  }
  return [
    fill('M-10 23.5Q0 26 10 23.5C8 30 4 32 0 32S-8 30-10 23.5Z', MOUTH),
    fill('M-8 24.8Q0 26.6 8 24.8L6.5 27.5Q0 29.5-6.5 27.5Z', WHITE),
  ];
}

const MOUSTACHE =
  'M0 20C5 17 11 19 14 22Q16 24 19 22C17 29 6 27 0 23.5C-6 27-17 29-19 22Q-16 24-14 22C-11 19-5 17 0 20Z';

/** What grows under the mouth, and what lies over it. */
export const BEARDS: Record<Look['beard'], (hair: Tone, skin: Tone) => { under: Shape[]; over: Shape[] }> = {
  none: () => ({ under: [], over: [] }),
  stubble: (hair) => ({
    under: [
      fill(
        'M-40.5 8C-36 22-26 27-15 22Q0 17 15 22C26 27 36 22 40.5 8C38 30 22 41 0 41S-38 30-40.5 8Z',
        hair.shade,
        0.3,
      ),
      stroke(
        'M-29 27v1M-23 31v1M-17 28v1M-15 35v1M-8 36v1M0 37v1M8 36v1M15 35v1M17 28v1M23 31v1M29 27v1',
        hair.shade,
        1,
        0.7,
      ),
    ],
    over: [],
  }),
  moustache: (hair) => ({ under: [], over: [fill(MOUSTACHE, hair.base)] }),
  goatee: (hair, skin) => ({
    under: [
      fill('M-16 26C-15 17 15 17 16 26C17 38 9 47 0 49C-9 47-17 38-16 26Z', hair.base),
      fill('M-12 24Q0 22.5 12 24C12 32 6 35.5 0 35.5S-12 32-12 24Z', skin.base),
      stroke('M-5 39l1 4M1 40v4', hair.light, 1.4),
    ],
    over: [],
  }),
  full: (hair, skin) => ({
    under: [
      fill(
        'M-41.5 2H-37C-35 20-25 25-15 21Q0 16 15 21C25 25 35 20 37 2H41.5C45 28 34 42 22 47Q12 56 0 55Q-12 56-22 47C-34 42-45 28-41.5 2Z',
        hair.base,
      ),
      fill('M-12 24H12C12 32 6 35.5 0 35.5S-12 32-12 24Z', skin.base),
      stroke('M-32 28q2 6 6 9M-19 37q1 5 4 8M-6 43l1 6M7 43l-1 5', hair.light, 1.5),
    ],
    over: [fill(MOUSTACHE, hair.shade)],
  }),
};

const ROUND_LENSES = pair((side) => disc(side * 17, 6, 12));
const SQUARE_LENSES = pair((side) => roundedBox(side * 17.5 - 13, -4, 26, 20, 5));
const SHIELD = 'M-35-3Q0-7 35-3C36 10 30 17 19 17Q9 17 5 11Q0 7-5 11Q-9 17-19 17C-30 17-36 10-35-3Z';

export const GLASSES: Record<Look['glasses'], Shape[]> = {
  none: [],
  round: [
    fill(ROUND_LENSES, WHITE, 0.16),
    stroke(`${ROUND_LENSES}M-5 5q5-4 10 0M-29 4l-11-2M29 4l11-2`, GOLD.shade, 2.2),
  ],
  square: [
    fill(SQUARE_LENSES, WHITE, 0.18),
    stroke(`${SQUARE_LENSES}M-4 3q4-2 8 0M-31 1l-9-1M31 1l9-1`, '#1F2230', 3),
  ],
  shades: [
    fill(SHIELD, '#2C3E75'),
    fill(
      'M-33 10L-24 3L-18 8L-13 5L-6 12Q-10 17-19 17Q-29 17-33 10ZM33 10L26 5L21 8L14 2L6 12Q10 17 19 17Q29 17 33 10Z',
      '#F2885B',
    ),
    stroke('M-29 4l4-4M8 2l3-3', WHITE, 1.6, 0.7),
    stroke(`${SHIELD}M-35-1l-6 1M35-1l6 1`, '#F7F3EA', 2.6),
  ],
};
