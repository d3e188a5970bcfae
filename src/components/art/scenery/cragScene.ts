import type { GradeKind } from '@/domain/grades';
import { puff, several, treeCrown, tuft } from '../motifs';
import { blend, fill, oval, type Scene, type Shape, softFill, stroke, transformed } from '../shapes';
import { type Dice, diceFor } from './dice';
import { foothills, heavens, mountains, pines, rock } from './layers';
import { paletteOf, type SceneryPalette, SEASONS, STONES } from './palette';
import { ROCK_FORMS, type RockForm } from './rockForms';

type Setting = (palette: SceneryPalette, dice: Dice, rockShapes: Shape[]) => Shape[];

const meadow: Setting = (palette, dice, rockShapes) => [
  ...foothills(palette, dice, 172),
  fill('M0 216Q80 204 190 218T390 212V260H0Z', palette.grassLight),
  ...rockShapes,
  fill('M0 232Q90 220 190 230T390 226V260H0Z', palette.grass),
  softFill('M282 238l5-10 13-2 8 12ZM150 238l4-6 8 1 3 5Z', palette.stone.light),
  softFill('M300 226l8 12h-11ZM314 239l3-5 6 1 2 4Z', palette.stone.shade),
  fill('M0 244Q70 236 160 250T390 244V260H0Z' + several(puff, [352, 254, 62]), palette.grassShade),
  ...pines(
    palette,
    [22, 250, dice.between(60, 88)],
    [52, 246, dice.between(44, 60)],
    [dice.between(78, 90), 252, dice.between(46, 70)],
  ),
  stroke(several(tuft, [128, 240, 6], [214, 244, 7], [254, 242, 5]), palette.grassShade, 1.3),
];

const wood: Setting = (palette, dice, rockShapes) => [
  ...foothills(palette, dice, 164),
  fill('M0 204Q110 192 210 204T390 200V260H0Z', palette.grassLight),
  stroke('M112 204V110M112 150l14-18M292 204V100M292 146l-14-16', palette.treeLine, 5),
  fill(several(treeCrown, [112, 112, 36], [290, 98, 42]), palette.grass),
  fill('M0 224Q90 212 190 222T390 218V260H0Z', palette.grass),
  stroke('M46 232V60M46 128l24-30M348 232V60M348 136l-22-30', palette.lit('#6B5244'), 8),
  fill(several(treeCrown, [40, 62, 62], [354, 62, 64]), palette.grassShade),
  fill(several(treeCrown, [6, 30, 54], [392, 26, 56]), palette.pine),
  fill(oval(214, 238, 146, 9), palette.grassShade),
  ...rockShapes,
  softFill('M172 238h54l8 8h-68Z', palette.lit('#D9663D', 0.35), 4),
  fill(several(puff, [22, 261, 84], [368, 261, 76]), palette.pine),
  stroke(several(tuft, [100, 252, 7], [244, 254, 7], [296, 254, 5]), palette.grassShade, 1.3),
];

const water: Setting = (palette, _dice, rockShapes) => [
  fill('M0 186Q50 164 120 178T390 172V200H0Z', palette.nearRidge),
  fill('M0 190H390V260H0Z', blend(palette.water, palette.sky[1], 0.3)),
  ...rockShapes,
  fill('M0 222Q50 218 98 222T196 222T294 222T390 222V260H0Z', palette.water),
  stroke('M160 230H390M186 239H350M226 248H320M92 231h34', palette.waterShade, 5),
  stroke('M78 223h58M146 223h62M254 223h70M30 236h30M110 246h40M270 239h26M52 251h18', palette.snow, 2, 0.8),
];

const SETTINGS = { meadow, wood, water };

export function composeCrag(form: RockForm, palette: SceneryPalette, dice: Dice): Scene {
  const sunX = form.setting === 'wood' ? dice.between(170, 210) : dice.between(92, 116);
  const shapes = [
    ...heavens(palette, [sunX, dice.between(54, 70)]),
    ...mountains(palette, dice, 156),
    ...SETTINGS[form.setting](palette, dice, rock(palette, form)),
  ];
  return { width: 390, height: 260, sky: palette.sky, shapes };
}

const FORMS_FOR = {
  boulder: [ROCK_FORMS.boulders, ROCK_FORMS.tor, ROCK_FORMS.cave],
  route: Object.values(ROCK_FORMS).filter((form) => form !== ROCK_FORMS.boulders),
};

/** A seed keeps its rock and its ridges from day to dusk: only the light changes. */
export function cragScene(seed: string, kind: GradeKind, isDusk: boolean): Scene {
  const dice = diceFor(seed);
  const form = dice.pick(FORMS_FOR[kind]);
  const palette = paletteOf(dice.pick(Object.values(SEASONS)), dice.pick(Object.values(STONES)), isDusk);
  const isMirrored = dice.pick([true, false]);
  const scene = composeCrag(form, palette, dice);
  return isMirrored
    ? { ...scene, shapes: transformed(`matrix(-1 0 0 1 ${scene.width} 0)`, scene.shapes) }
    : scene;
}
