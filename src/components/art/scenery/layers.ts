/** The layers that every landscape is built from, 390 wide. */
import { range } from 'es-toolkit/math';
import { bird, crescent, pine, pineShade, type Placing, puff, several } from '../motifs';
import { disc, fill, path, type Shape, softFill, type Spot, stroke, through } from '../shapes';
import { type Dice, diceFor } from './dice';
import type { SceneryPalette } from './palette';
import type { RockForm } from './rockForms';

export function heavens({ isDusk, glow, treeLine }: SceneryPalette, [x, y]: Spot): Shape[] {
  // The sky rolls its own dice, since day and dusk take different numbers of rolls.
  const { between } = diceFor(`${x} ${y}`);
  if (isDusk) {
    const stars = range(22).map((n): Placing => [
      n * 18 + between(0, 16),
      between(6, 104),
      between(0.5, 1.2),
    ]);
    return [
      fill(several(disc, ...stars), glow, 0.7),
      fill(disc(x, y, 28), glow, 0.06),
      fill(crescent(x, y, 14), glow),
    ];
  }
  const clouds = several(puff, [x - between(44, 64), y + 22, 66], [between(290, 360), between(34, 56), 58]);
  return [
    fill(disc(x, y, 36), glow, 0.3),
    fill(disc(x, y, 22), glow),
    fill(clouds, '#FFFFFF', 0.6),
    stroke(several(bird, [x + 40, y - 26, 11], [x + 55, y - 34, 8]), treeLine, 1.3),
  ];
}

/** Far mountains whose passes lie near `y`, each with a shaded flank and snow on the highest. */
export function mountains(palette: SceneryPalette, { between }: Dice, y: number): Shape[] {
  const start = between(-70, -10);
  const peaks = range(5).map((n): Spot => [start + n * 112 + between(-14, 14), y - between(26, 66)]);
  const foot = y + 70;
  const spine = ([x, top]: Spot): Spot[] => [
    [x + 22, foot],
    [x + 2, top + 52],
    [x + 9, top + 26],
    [x, top],
  ];
  const flank = ([x, top]: Spot): Spot[] => [
    [x + 26, top + 22],
    [x + 38, top + 25],
    [x + 150, foot],
  ];
  const body = ([x, top]: Spot): Spot[] => [
    [x - 150, foot],
    [x - 40, top + 34],
    [x - 24, top + 22],
    [x, top],
  ];
  const snowCap = ([x, top]: Spot) => path`M${x} ${top}l19 16-9-2-4 7-7-8-8 6-1-5-8 2.5Z`;
  return [
    fill(peaks.map((peak) => `${through([...body(peak), ...flank(peak)])}Z`).join(''), palette.farRidge),
    fill(peaks.map((peak) => `${through([...spine(peak), ...flank(peak)])}Z`).join(''), palette.farShade),
    ...peaks.filter(([, top]) => top < y - 48).map((peak) => fill(snowCap(peak), palette.snow, 0.8)),
  ];
}

/** Rolling hills with a line of forest in front, from about `y` down. */
export function foothills(palette: SceneryPalette, { between }: Dice, y: number): Shape[] {
  const hills = path`M0 ${y + between(-12, 8)}Q60 ${y - between(8, 30)} 130 ${y}T260 ${y + 2}T390 ${y - 6}v110H0Z`;
  const forest = range(40).map((n): Placing => [n * 10 + between(-3, 3), y + 42, between(14, 30)]);
  return [
    fill(hills, palette.nearRidge),
    fill(several(spire, ...forest) + path`M0 ${y + 36}H390v60H0Z`, palette.treeLine),
  ];
}

const spire = (x: number, y: number, height: number) => path`M${x - 9} ${y}l9 ${-height} 9 ${height}Z`;

export const rock = ({ stone, grassShade }: SceneryPalette, form: Omit<RockForm, 'setting'>): Shape[] => [
  fill(form.body, stone.body),
  fill(form.light, stone.light),
  fill(form.shade, stone.shade),
  fill(form.deep, stone.deep, 0.85),
  stroke(form.cracks, stone.deep, 1.4, 0.4),
  softFill(form.turf, grassShade, 2),
];

export const pines = (palette: SceneryPalette, ...placings: Placing[]): Shape[] => [
  softFill(several(pine, ...placings), palette.pine, 1),
  fill(several(pineShade, ...placings), palette.pineShade),
];
