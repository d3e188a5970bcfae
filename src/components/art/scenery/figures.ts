/** People and their things, seen from far away. */
import { disc, fill, path, type Shape, softFill, type Spot, stroke, transformed } from '../shapes';
import type { SceneryPalette } from './palette';

const SKIN = '#8F5B3C';
const TROUSERS = '#2F3F52';
const EMBER = '#E2622F';
const GOLD = '#F4C04E';
const TEAL = '#2F7F80';

const standingAt = ([x, y]: Spot, shapes: Shape[]) => transformed(`translate(${x} ${y})`, shapes);

/** Someone reaching for a hold, with their hips on the spot. */
export const leader = (hips: Spot) =>
  standingAt(hips, [
    stroke('M0-8 5-11 6-17M-2-8-7-9-8-13', TEAL, 2.4),
    fill(disc(6.2, -18.6, 1.4) + disc(-8.3, -14.6, 1.4), SKIN),
    stroke('M1 0 7 1 6 8M-1 0-3 7-6 13', TROUSERS, 3.2),
    stroke('M6 9h2.5M-6 14h-2', GOLD, 2),
    stroke('M0-2-1-7', TEAL, 6),
    fill(disc(-1, -13.5, 3.4), '#FFFDF8'),
    fill(disc(-1, 1.5, 1.8), EMBER),
  ]);

/** A leader on the rock, roped to a belayer who stands on `ground`. */
export function ropeTeam(hips: Spot, ground: Spot): Shape[] {
  const [x, y] = hips;
  const [groundX, groundY] = ground;
  return [
    stroke(path`M${x} ${y}Q${x + 2} ${groundY - 40} ${groundX + 4} ${groundY - 14}`, '#FFF3D6', 1),
    ...leader(hips),
    ...standingAt(ground, [
      stroke('M0-10-3 0M1-10 4 0', TROUSERS, 3.2),
      stroke('M0-12-1-17', EMBER, 6),
      stroke('M1-17 5-17 7-21M0-16 3-12', SKIN, 2.2),
      fill(disc(-1, -23, 3), SKIN),
      fill('M-4.6-21.5A3.7 3.7 0 1 1 2.2-25Z', GOLD),
    ]),
  ];
}

/** Its door glows after dark. */
export const tent = ({ lit, isDusk }: SceneryPalette, ground: Spot) =>
  standingAt(ground, [
    softFill('M0-17H15L27 0H0Z', lit('#B94F28', 0.3), 1.5),
    softFill('M-12 0 0-17 12 0Z', lit('#EC8145', 0.15), 1.5),
    fill('M-5 .7Q-1-5 0-12Q1-5 5 .7Z', isDusk ? '#FFE29A' : '#6B2F1E'),
  ]);
