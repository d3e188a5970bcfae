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
const STAGING: Record<FormName, { climber: Spot; belayer?: Spot; trees?: Spot }> = {
  buttress: { climber: [242, 146], belayer: [206, 238], trees: [348, 48] },
  slab: { climber: [214, 138], belayer: [176, 240], trees: [352, 238] },
  boulders: { climber: [204, 172] },
  towers: { climber: [196, 126], belayer: [178, 240], trees: [356, 236] },
  quarry: { climber: [250, 98], belayer: [226, 222], trees: [28, 148] },
  seaCliff: { climber: [322, 126], belayer: [292, 224], trees: [282, 63] },
  cave: { climber: [146, 158], belayer: [122, 242], trees: [236, 57] },
  tor: { climber: [200, 100], belayer: [176, 240] },
  edge: { climber: [214, 158], belayer: [188, 240] },
  peak: { climber: [200, 136], belayer: [174, 240], trees: [356, 236] },
};

const copse = (palette: SceneryPalette, [x, y]: Spot) =>
  pines(palette, [x - 16, y, 22], [x + 16, y, 19], [x, y, 29]);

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
    ...(trees ? copse(palette, trees) : []),
    stroke(several(bird, [128, 20, 7], [114, 27, 5]), palette.treeLine, 1),
    ...(belayer && form.setting === 'water' ? ledge(palette, belayer) : wildflowers(palette, dice)),
    ...(belayer ? ropeTeam(climber, belayer) : leader(climber)),
  ];
  return svgDocument({ ...scene, shapes });
}
