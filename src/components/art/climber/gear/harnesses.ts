/** Drawn in the body's coordinates, and cut to its build. */
import type { GearId } from '@/domain/gear';
import { fill, roundedBox, type Shape, softFill, stroke } from '../../shapes';
import type { Build } from '../body';
import { at, bothSides } from '../layout';
import { CHALK, GOLD, RUBBER, STEEL, type Tone, tone, WEBBING } from '../palette';
import { aider, cam, HAMMER, nuts, quickdraw } from './hardware';

const [RED, BLUE, GREEN, VIOLET] = ['#E8564B', '#4FA9E2', '#62C07A', '#A981E0'];

interface Harness {
  webbing: Tone;
  /** The height of the waist belt. */
  padding: number;
  rack: (build: Build) => Shape[];
  /** What it carries on the chest, under the belt. */
  chest?: (build: Build) => Shape[];
}

const hung = (x: number, turn: number, shapes: Shape[]) => at(x, 3, shapes, { turn });

const clubLoaner: Harness = {
  webbing: tone('#3C8FC4', '#27688F', '#9BD0EE'),
  padding: 6.5,
  rack: ({ waist }) => [
    stroke('M15 3Q21 5 20 15', '#3C8FC4', 4),
    ...hung(4 - waist, 14, [
      stroke('M0 0V7', CHALK, 1.2),
      softFill('M0 6L4.5 9V19H-4.5V9Z', CHALK, 1.5),
      stroke('M-2 11H2L-.5 17', RED, 1.5),
    ]),
  ],
};

const clipJoint: Harness = {
  webbing: tone('#EE5F8A', '#B93C66', '#FFC1D4'),
  padding: 9,
  rack: ({ waist }) =>
    bothSides(...hung(waist - 1, -12, quickdraw('#4FD0C5')), ...hung(waist - 9, -3, quickdraw(GOLD.base))),
};

const nutCase: Harness = {
  webbing: tone('#9CC447', '#6B8F2B', '#DDF0A6'),
  padding: 9,
  rack: ({ waist }) => [
    ...hung(3 - waist, 12, nuts([RED, GOLD.base, BLUE])),
    ...hung(waist - 7, -4, nuts([VIOLET, STEEL.base, RED])),
  ],
};

const fullRack: Harness = {
  webbing: GOLD,
  padding: 10,
  rack: ({ waist }) => [
    ...at(-waist, 2, cam(BLUE), { turn: 16, scale: 1.25 }),
    ...hung(10 - waist, 3, cam(GOLD.base)),
    ...hung(waist - 10, -2, cam(GREEN)),
    ...hung(waist, -14, cam(RED)),
  ],
  chest: ({ waist }) => [
    stroke(`M19-64Q8-34 ${-waist} -22`, WEBBING, 6),
    stroke(`M19-64Q8-34 ${-waist} -22`, GOLD.base, 1.5),
    ...at(10, -47, cam(VIOLET), { scale: 0.85, turn: -6 }),
    ...at(-2, -36, cam(GREEN), { scale: 0.85 }),
    ...at(-15, -28, cam(RED), { scale: 0.8, turn: 4 }),
  ],
};

const bigWall: Harness = {
  webbing: tone('#E2573B', '#A93824', '#FFB59B'),
  padding: 14,
  rack: ({ waist }) => [
    ...hung(-waist, 14, HAMMER),
    ...hung(waist - 9, -2, aider(GOLD.base)),
    ...hung(11 - waist, 0, quickdraw(BLUE)),
  ],
  chest: () => [
    stroke('M-17-44H17', WEBBING, 3.5),
    ...bothSides(
      stroke('M18-40L16-4', WEBBING, 4),
      stroke('M20-62Q19-50 18-36', '#A93824', 9),
      stroke('M20-62Q19-50 18-36', '#E2573B', 6),
      stroke(roundedBox(14, -29, 6.5, 5, 1), STEEL.base, 1.5),
    ),
    fill(roundedBox(-4.5, -47.5, 9, 7, 2), STEEL.base),
  ],
};

const ROPE = tone('#35C2B4', '#17827E', '#D2FAF0');

const ropeGun: Harness = {
  webbing: tone('#2E3040', GOLD.shade, GOLD.light),
  padding: 11,
  rack: ({ waist }) => {
    const knot = 'M0 14C-8 20 7 25 0 31C-7 25 8 20 0 14M0 31Q-1 42 3 50';
    return [
      ...bothSides(...hung(waist - 2, -10, quickdraw(GOLD.base))),
      stroke(knot, ROPE.shade, 5),
      stroke(knot, ROPE.base, 2.8),
    ];
  },
  chest: ({ waist }) => [
    ...[-6, -2, 2, 6].flatMap((offset) => {
      const strand = `M${-21 + offset} ${-64 - offset / 4}Q${-14 + offset * 1.4} ${-26 - offset} ${waist + 1} ${-14 - offset}`;
      return [stroke(strand, ROPE.shade, 5), stroke(strand, offset % 4 === 2 ? ROPE.base : '#63DACB', 3)];
    }),
    ...at(
      waist / 4 - 12,
      -33,
      [
        fill(roundedBox(-7, -11.5, 14, 23, 3), GOLD.shade),
        stroke('M-4.3-10V10M0-10.5V10.5M4.3-10V10', GOLD.base, 3),
      ],
      { turn: 45 },
    ),
  ],
};

const HARNESSES: Record<GearId<'harness'>, Harness> = {
  'club-loaner': clubLoaner,
  'clip-joint': clipJoint,
  'nut-case': nutCase,
  'full-rack': fullRack,
  'big-wall': bigWall,
  'rope-gun': ropeGun,
};

/** `behind` is the far side of each loop, which shows only when nobody is wearing it. */
export function drawHarness(id: GearId<'harness'>, build: Build) {
  const { webbing, padding, rack, chest } = HARNESSES[id];
  const { waist, hip } = build;
  const band = (from: [number, number], to: [number, number], height: number): Shape[] => {
    const [across, down] = [to[0] - from[0], to[1] - from[1]];
    const curve = `q${across / 2} ${down / 2 + 6} ${across} ${down}`;
    const outline = `M${from[0]} ${from[1] - height / 2}${curve}v${height}q${-across / 2} ${6 - down / 2} ${-across} ${-down}Z`;
    return [
      softFill(outline, webbing.shade, 2.4),
      fill(outline, webbing.base),
      stroke(`M${from.join(' ')}${curve}`, webbing.light, 1.2),
    ];
  };
  return {
    behind: bothSides(
      stroke(`M0-9Q${waist} -9 ${waist - 1} -2`, webbing.shade, padding - 1),
      stroke(`M4 33Q${hip / 2} 20 ${hip} 27`, webbing.shade, padding / 2 + 1),
    ),
    chest: chest?.(build) ?? [],
    front: [
      ...bothSides(
        stroke('M0 17Q7 22 11 33', WEBBING, 3.2),
        ...band([2.5, 34], [hip + 2, 28], padding / 2 + 0.5),
      ),
      ...band([-waist - 1.5, -1], [waist + 1.5, -1], padding - 2),
      fill(roundedBox(8, -2, 7, 7.5, 1.5), RUBBER),
      stroke(roundedBox(8, -2, 7, 7.5, 1.5), STEEL.base, 1.5),
      stroke(roundedBox(-3, 0, 6, 18, 3), WEBBING, 4.6),
      stroke(roundedBox(-3, 0, 6, 18, 3), CHALK, 2.4),
      ...rack(build),
    ],
  };
}
