/** Badges on a 100 × 100 canvas about the origin. */
import { range } from 'es-toolkit/math';
import { diceFor } from '../scenery/dice';
import {
  blend,
  dashed,
  disc,
  fill,
  path,
  roundedBox,
  type Shape,
  softFill,
  stroke,
  transformed,
} from '../shapes';
import { type ChargeName, CHARGES, type Enamel, ENAMELS } from './charges';

const GOLD = { light: '#FBDF93', body: '#EDB447', shade: '#C98A2B' };
const SHIELD = 'M0-45Q19-36 38-37V2Q38 31 0 46Q-38 31-38 2V-37Q-19-36 0-45Z';
const HEXAGON = 'M0-46 40-23V23L0 46-40 23V-23Z';
const ROUND = disc(0, 0, 44);
const SQUARE = roundedBox(-39, -39, 78, 78, 10);
const ARCH = 'M-39 38V-6A39 39 0 0 1 39-6V38Z';

/** A circle whose edge is `count` round teeth. */
function scalloped(radius: number, count: number) {
  const spot = (tooth: number) => {
    const angle = (2 * Math.PI * tooth) / count;
    return path`${radius * Math.sin(angle)} ${-radius * Math.cos(angle)}`;
  };
  const bulge = (3.8 * radius) / count;
  const teeth = range(1, count + 1).map((tooth) => path`A${bulge} ${bulge} 0 0 1 ` + spot(tooth));
  return `M${spot(0)}${teeth.join('')}Z`;
}

/** A stitched patch. */
export function emblem(seed: string): Shape[] {
  const { pick } = diceFor(`emblem ${seed}`);
  const enamel = pick(Object.values(ENAMELS));
  const outline = pick([SHIELD, HEXAGON, ROUND]);
  return [
    softFill(outline, enamel.light, 7),
    ...transformed('scale(0.94)', [softFill(outline, enamel.ground, 4)]),
    ...transformed('scale(0.86)', [dashed(stroke(outline, enamel.shade, 1.4), '3 4')]),
    ...transformed('scale(0.96)', pick(Object.values(CHARGES))(enamel)),
  ];
}

/** An enamelled medal on its ribbon. */
export function medallion(seed: string): Shape[] {
  const { pick } = diceFor(`medallion ${seed}`);
  const enamel = pick(Object.values(ENAMELS));
  const tail = [
    softFill('M-10 0V54L0 47 10 54V0Z', blend(enamel.ground, enamel.light, 0.1), 2),
    stroke('M0 0V45', enamel.light, 3),
  ];
  return transformed('translate(0 -7)', [
    ...transformed('rotate(24)', tail),
    ...transformed('rotate(-24)', tail),
    ...transformed('translate(0 1.6)', [fill(scalloped(38, 20), GOLD.shade)]),
    fill(scalloped(38, 20), GOLD.body),
    stroke('M-35 0A35 35 0 0 1 12-33', GOLD.light, 2.2),
    fill(disc(0, 0, 32), GOLD.shade),
    fill(disc(0, 0, 30), enamel.ground),
    ...transformed('scale(0.9)', pick(Object.values(CHARGES))(enamel)),
  ]);
}

const { teal, ember, navy, moss, plum } = ENAMELS;
const FRILL = scalloped(42, 24);

const STAMPS: Record<ChargeName, [enamel: Enamel, outline: string, tilt: number]> = {
  summitFlag: [ember, FRILL, -7],
  boulder: [navy, SQUARE, 5],
  quickdraw: [moss, ROUND, -3],
  carabiner: [plum, HEXAGON, 6],
  peaks: [teal, ARCH, -5],
  seaStack: [navy, FRILL, 8],
  pines: [moss, SHIELD, -4],
  tent: [ember, ROUND, 7],
  campfire: [plum, SQUARE, -6],
};

/** A rubber stamp in one faded ink. */
export function stamp(charge: ChargeName, paper: string, isDark: boolean): Shape[] {
  const [enamel, outline, tilt] = STAMPS[charge];
  const ink = isDark ? enamel.shade : enamel.ground;
  const tint = (share: number) => blend(paper, ink, share);
  return transformed(`rotate(${tilt})`, [
    fill(outline, tint(0.08)),
    stroke(outline, tint(0.55), 2.6),
    ...transformed('scale(0.86)', [dashed(stroke(outline, tint(0.45), 1.4), '1 4')]),
    ...CHARGES[charge]({ ground: tint(0.08), light: tint(0.58), shade: tint(0.36), spark: tint(0.44) }),
  ]);
}
