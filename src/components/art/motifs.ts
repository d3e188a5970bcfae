/** Path data for the small things that many drawings have. Each stands on, or is centred on, its x and y. */
import { disc, path } from './shapes';

function pineSide(x: number, y: number, height: number, side: 1 | -1) {
  const w = side * height * 0.27;
  const h = height;
  return (
    path`L${x + w * 0.58} ${y - h * 0.62} ${x + w * 0.32} ${y - h * 0.63} ${x + w * 0.82} ${y - h * 0.34}` +
    path` ${x + w * 0.5} ${y - h * 0.35} ${x + w} ${y - h * 0.08} ${x + w * 0.12} ${y - h * 0.09}` +
    path` ${x + w * 0.12} ${y} ${x} ${y}Z`
  );
}

/** The half of a pine that faces away from the sun. */
export const pineShade = (x: number, y: number, height: number) =>
  path`M${x} ${y - height}` + pineSide(x, y, height, 1);

export const pine = (x: number, y: number, height: number) =>
  pineShade(x, y, height) + path`M${x} ${y - height}` + pineSide(x, y, height, -1);

/** Three rounded humps on a flat base: a cloud in the sky, a bush on the ground. */
export function puff(x: number, y: number, width: number) {
  const u = width / 10;
  return (
    path`M${x - 5 * u} ${y}a${2 * u} ${2 * u} 0 0 1 ${2.3 * u} ${-1.9 * u}` +
    path`a${2.3 * u} ${2.3 * u} 0 0 1 ${4.4 * u} ${-0.4 * u}a${2.4 * u} ${2.4 * u} 0 0 1 ${3.3 * u} ${2.3 * u}Z`
  );
}

export const bird = (x: number, y: number, span: number) =>
  path`M${x - span / 2} ${y - span / 6}q${span / 3} ${-span / 7} ${span / 2} ${span / 6}` +
  path`q${span / 6} ${-span / 3} ${span / 2} ${-span / 4}`;

export const tuft = (x: number, y: number, height: number) =>
  path`M${x - 2} ${y}l${-height / 3} ${-height * 0.7}M${x} ${y}v${-height}M${x + 2} ${y}l${height / 3} ${-height * 0.7}`;

export const sparkle = (x: number, y: number, r: number) =>
  path`M${x} ${y - r}Q${x} ${y} ${x + r} ${y}Q${x} ${y} ${x} ${y + r}Q${x} ${y} ${x - r} ${y}Q${x} ${y} ${x} ${y - r}Z`;

export const crescent = (x: number, y: number, r: number) =>
  path`M${x} ${y - r}a${r} ${r} 0 1 0 ${r} ${r}a${r * 0.72} ${r * 0.72} 0 0 1 ${-r} ${-r}Z`;

export const treeCrown = (x: number, y: number, r: number) =>
  disc(x, y - r * 0.3, r * 0.75) +
  disc(x - r * 0.6, y + r * 0.25, r * 0.6) +
  disc(x + r * 0.55, y + r * 0.2, r * 0.65);

export type Placing = readonly [x: number, y: number, size: number];

/** Many of one motif as a single path, which keeps a drawing to few nodes. */
export const several = (motif: (...placing: Placing) => string, ...placings: Placing[]) =>
  placings.map((placing) => motif(...placing)).join('');
