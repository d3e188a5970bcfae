import { range } from 'es-toolkit/math';
import { bird, type Placing, several, tuft } from '@/components/art/motifs';
import { composeCrag } from '@/components/art/scenery/cragScene';
import type { Dice } from '@/components/art/scenery/dice';
import { leader, ropeTeam } from '@/components/art/scenery/figures';
import { pines } from '@/components/art/scenery/layers';
import type { SceneryPalette } from '@/components/art/scenery/palette';
import { ROCK_FORMS } from '@/components/art/scenery/rockForms';
import { disc, fill, path, type Shape, softFill, type Spot, stroke } from '@/components/art/shapes';
import { svgDocument } from './svg';

type FormName = keyof typeof ROCK_FORMS;

/** Where people and trees can stand on each form. A boulderer has no belayer. */
const STAGING: Record<FormName, { climber: Spot; belayer?: Spot; trees: Placing[] }> = {
  buttress: {
    climber: [242, 146],
    belayer: [206, 238],
    trees: [
      [330, 44, 20],
      [346, 47, 26],
      [364, 45, 18],
    ],
  },
  slab: {
    climber: [214, 138],
    belayer: [166, 240],
    trees: [
      [338, 126, 22],
      [368, 184, 30],
    ],
  },
  boulders: { climber: [204, 172], trees: [] },
  towers: {
    climber: [204, 132],
    belayer: [178, 240],
    trees: [
      [346, 236, 34],
      [368, 238, 46],
    ],
  },
  quarry: {
    climber: [250, 98],
    belayer: [226, 222],
    trees: [
      [18, 148, 30],
      [38, 148, 22],
      [324, 76, 22],
      [372, 98, 30],
    ],
  },
  seaCliff: {
    climber: [322, 126],
    belayer: [292, 224],
    trees: [
      [280, 60, 20],
      [298, 56, 26],
    ],
  },
  cave: {
    climber: [146, 158],
    belayer: [122, 242],
    trees: [
      [222, 55, 22],
      [240, 56, 28],
      [334, 74, 24],
    ],
  },
  tor: { climber: [196, 142], belayer: [168, 240], trees: [] },
  edge: { climber: [214, 158], belayer: [188, 240], trees: [] },
  peak: {
    climber: [200, 136],
    belayer: [174, 240],
    trees: [
      [344, 238, 30],
      [368, 238, 44],
    ],
  },
};

function wildflowers(palette: SceneryPalette, { between }: Dice): Shape[] {
  const scatter = (count: number, size: number) =>
    range(count).map((): Placing => [between(104, 320), between(246, 259), size * between(0.7, 1.2)]);
  return [
    stroke(several(tuft, ...scatter(8, 4)), palette.grassLight, 0.8),
    fill(several(disc, ...scatter(12, 1)), '#FFF6DF'),
    fill(several(disc, ...scatter(9, 1.1)), '#F4C04E'),
  ];
}

const ledge = ({ stone }: SceneryPalette, [x, y]: Spot): Shape[] => [
  softFill(path`M${x - 22} ${y + 9}l6-8h34l8 8Z`, stone.shade),
  stroke(path`M${x - 16} ${y + 1}h34`, stone.light, 3),
];

/** The crag's scenery on a good day, with people on the rock. */
export function heroPicture(formName: FormName, palette: SceneryPalette, dice: Dice): string {
  const form = ROCK_FORMS[formName];
  const { climber, belayer, trees } = STAGING[formName];
  const scene = composeCrag(form, palette, dice);
  const shapes = [
    ...scene.shapes,
    ...pines(palette, ...trees),
    stroke(several(bird, [128, 20, 7], [114, 27, 5]), palette.treeLine, 1),
    ...(belayer && form.setting === 'water' ? ledge(palette, belayer) : wildflowers(palette, dice)),
    ...(belayer ? ropeTeam(climber, belayer) : leader(climber)),
  ];
  return svgDocument({ ...scene, shapes });
}
