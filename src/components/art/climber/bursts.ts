import { several, sparkle } from '../motifs';
import { disc, fill, roundedBox } from '../shapes';
import { at } from './layout';
import { GOLD, WHITE } from './palette';

const CONFETTI_COLORS = [GOLD.base, '#E8604C', '#4FD0C5', WHITE, '#A981E0'];

const confetti = [0, 1, 2, 3].flatMap((round) =>
  CONFETTI_COLORS.flatMap((color, index) => {
    const piece = round * CONFETTI_COLORS.length + index;
    const distance = 72 + ((piece * 7) % 4) * 9;
    const outline = piece % 2 ? sparkle(0, -distance, 6) : roundedBox(0, -distance, 4, 9, 1);
    return at(0, 0, [fill(outline, color)], { turn: piece * 18 });
  }),
);

const chalk = [
  fill(several(disc, [-26, -4, 17], [0, -10, 20], [27, -6, 16], [-12, 12, 15], [14, 12, 16]), WHITE, 0.75),
  fill(
    several(
      disc,
      [-54, -18, 7],
      [56, -22, 8],
      [-48, 16, 4],
      [50, 12, 5],
      [-68, -2, 3],
      [70, -40, 3],
      [-60, -40, 3.5],
    ),
    WHITE,
  ),
];

/** What spreads out and fades, from the height `y` on the body. */
export const BURSTS = {
  chalk: { shapes: chalk, y: -28, ms: 750 },
  confetti: { shapes: confetti, y: -90, ms: 1400 },
};
