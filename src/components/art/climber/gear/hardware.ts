/** What hangs from a harness. Each piece is clipped on at its origin. */
import { disc, fill, roundedBox, type Shape, softFill, stroke } from '../../shapes';
import { at } from '../layout';
import { RUBBER, STEEL } from '../palette';

const CARABINER = 'M-1.5 0Q1.5-2 2.3 1L3 7Q3 10 0 10T-3 7Z';

const carabiner = (color = STEEL.base): Shape[] => [
  stroke(CARABINER, RUBBER, 2.8, 0.35),
  stroke(CARABINER, color, 1.7),
];

export const quickdraw = (color: string): Shape[] => [
  ...carabiner(),
  ...at(0, 18, carabiner(color)),
  stroke('M0 10V18', color, 4),
  stroke('M0 12V16', STEEL.light, 1),
];

export const nuts = (colors: string[]): Shape[] => [
  ...colors.flatMap((color, index) => {
    const wire = 11 + (index % 2) * 6;
    const shapes = [
      stroke(`M0 0V${wire}`, STEEL.shade, 1.2),
      softFill(`M-1.6 ${wire}h3.2l1.2 6h-5.6Z`, color, 1.5),
    ];
    return at(0, 9, shapes, { turn: (index - 1) * 25 });
  }),
  ...carabiner(),
];

export const cam = (color: string): Shape[] => [
  ...carabiner(color),
  stroke('M0 10V22', RUBBER, 2.2),
  stroke('M-3 16H3', color, 2),
  softFill('M-6 21L0 23L6 21A6 7 0 0 1-6 21Z', STEEL.base, 2),
  fill('M-6 21L0 23L6 21A6 7 0 0 1-6 21Z', color),
  fill(disc(0, 24.5, 1.3), STEEL.light),
];

export const HAMMER: Shape[] = [
  ...carabiner(),
  stroke('M0 11V36', '#D9A869', 4),
  stroke('M0 11V19', RUBBER, 4.6),
  softFill('M-8 33H4L12 36L4 40H-8Z', STEEL.shade, 1.5),
  fill(roundedBox(-9, 32, 5, 9, 1), STEEL.base),
];

export const aider = (color: string): Shape[] => [
  stroke('M0 9L-5 18V52Q0 56 5 52V18ZM-5 22q5 3 10 0M-5 32q5 3 10 0M-5 42q5 3 10 0', color, 2.4),
  ...carabiner(),
];
