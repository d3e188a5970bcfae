import { range } from 'es-toolkit/math';
import { type Placing, puff, several, treeCrown } from '@/components/art/motifs';
import type { Dice } from '@/components/art/scenery/dice';
import { foothills, mountains, pines } from '@/components/art/scenery/layers';
import type { SceneryPalette } from '@/components/art/scenery/palette';
import {
  blend,
  dashed,
  disc,
  fill,
  roundedBox,
  type Shape,
  type Spot,
  stroke,
  through,
} from '@/components/art/shapes';
import type { GuideWall } from '@/domain/guide';
import type { RouteFacts, RouteType } from '@/domain/routes';
import { type Label, svgDocument } from './svg';
import { type Face, faceBetween, GROUND, type Profile, texturedRock } from './topoRock';

const WIDTH = 390;
const MARGIN = 12;
const INK = '#1C1C1E';
const PAPER = '#FFFFFF';
const LINE_COLORS: Record<RouteType, string> = { sport: '#17608A', trad: '#2B6E3A', boulder: '#B8481C' };

interface Marks {
  shapes: Shape[];
  labels: Label[];
}

/** One route: its line, bolts, stances and anchor, with its number and grade at the foot. */
function routeMarks(route: RouteFacts, number: number, along: (share: number) => Spot): Marks {
  const color = LINE_COLORS[route.type];
  const spaced = (count: number) => range(1, count + 1).map((n) => along(n / count));
  const dots = (spots: Spot[], radius: number) => spots.map((spot) => disc(...spot, radius)).join('');
  const curve = through([along(0), ...spaced(28)]);
  const rope = stroke(curve, color, 1.4);
  const [x] = along(0);
  const isBoulder = route.type === 'boulder';
  const stops = dots(spaced(route.pitches), isBoulder ? 2.2 : 2.8);
  return {
    shapes: [
      stroke(curve, PAPER, 3, 0.9),
      route.type === 'trad' ? dashed(rope, '4 3') : rope,
      fill(dots(spaced(route.pitches === 1 ? (route.bolts ?? 0) + 1 : 0), 1.5), color),
      { ...stroke(stops, isBoulder ? PAPER : color, 1.3), fill: isBoulder ? color : PAPER },
      { ...stroke(disc(x, GROUND, 7.5), PAPER, 1.3), fill: color },
      fill(roundedBox(x - 11, GROUND + 11, 22, 13, 4), PAPER, 0.94),
    ],
    labels: [
      { text: String(number), centre: [x, GROUND], size: 9, color: PAPER },
      { text: route.gradeLabel, centre: [x, GROUND + 17.5], size: 9, color: INK },
    ],
  };
}

function sectorLines(routes: RouteFacts[], firstNumber: number, face: Face, { between }: Dice): Marks[] {
  const longest = Math.max(...routes.map(({ lengthM }) => lengthM ?? 0));
  return routes.map((route, lane) => {
    const top = route.type === 'boulder' ? 0.96 : (0.91 * (route.lengthM ?? longest)) / longest;
    const [phase, bends] = [between(0, 6), between(2, 6)];
    const sweep = (share: number) => Math.sin(phase + share * bends) + 0.3 * Math.sin(phase + share * 17);
    // A line wanders only inside its own lane, so that no two cross.
    const wander = (share: number) => 0.2 * Math.min(1, share * 3) * sweep(share);
    const across = (share: number) => 0.02 + (0.96 * (lane + 0.5 + wander(share))) / routes.length;
    return routeMarks(route, firstNumber + lane, (share) => face(across(share), share * top));
  });
}

function nameTag(text: string, [x, y]: Spot): Marks {
  const width = text.length * 4.8 + 16;
  return {
    shapes: [fill(roundedBox(x - width / 2, y - 7.5, width, 15, 7), INK, 0.82)],
    labels: [{ text, centre: [x, y], size: 8.5, color: PAPER }],
  };
}

function woodland(palette: SceneryPalette, dice: Dice): Shape[] {
  const trees = range(5).map((n): Placing => [n * 94 + 8, dice.between(56, 84), dice.between(46, 58)]);
  return [
    ...foothills(palette, dice, 150),
    stroke(trees.map(([x]) => `M${x} 90V${GROUND}`).join(''), palette.treeLine, 6),
    fill(several(treeCrown, ...trees), palette.grassLight),
    fill(trees.map(([x, y, size]) => treeCrown(x + 44, y - 62, size)).join(''), palette.grass),
  ];
}

const hillside = (palette: SceneryPalette, dice: Dice): Shape[] => [
  ...mountains(palette, dice, 130),
  ...foothills(palette, dice, 156),
  fill(`M120 ${GROUND}V90L196 82 270 150V${GROUND}Z`, blend(palette.stone.deep, palette.stone.shade, 0.3)),
];

function profileOf(routes: RouteFacts[]): Profile {
  if (routes.some(({ pitches }) => pitches > 1)) return 'summit';
  return routes.every(({ type }) => type === 'boulder') ? 'boulder' : 'buttress';
}

/** A guidebook's drawing of a wall. Routes are numbered from 1, left to right across its sectors. */
export function topoPicture({ sectors }: GuideWall, palette: SceneryPalette, dice: Dice): string {
  const wallRoutes = sectors.flatMap(({ routes }) => routes);
  const backdrop = profileOf(wallRoutes) === 'boulder' ? woodland : hillside;
  const edgeBefore = (position: number) => MARGIN + (position / wallRoutes.length) * (WIDTH - 2 * MARGIN);

  const drawn = sectors.map(({ id, name, routes }) => {
    const first = wallRoutes.findIndex(({ sectorId }) => sectorId === id);
    const face = faceBetween(edgeBefore(first), edgeBefore(first + routes.length), profileOf(routes), dice);
    const [x, summit] = face(0.5, 1);
    return {
      rock: texturedRock(face, palette, dice),
      marks: [...sectorLines(routes, first + 1, face, dice), nameTag(name, [x, Math.max(13, summit - 19)])],
    };
  });
  const marks = drawn.flatMap((sector) => sector.marks);
  const shapes = [
    ...backdrop(palette, dice),
    ...drawn.flatMap((sector) => sector.rock),
    fill(`M0 ${GROUND - 4}q100-5 195 0t195-1V260H0Z`, palette.grass),
    fill(
      `M0 250q100-8 195 0t195-2V260H0Z${several(puff, [14, 258, 44], [372, 258, 40])}`,
      palette.grassShade,
    ),
    ...pines(palette, [2, 222, 50], [389, 222, 42]),
    ...marks.flatMap((mark) => mark.shapes),
  ];
  return svgDocument(
    { width: WIDTH, height: 260, sky: palette.sky, shapes },
    marks.flatMap((mark) => mark.labels),
  );
}
