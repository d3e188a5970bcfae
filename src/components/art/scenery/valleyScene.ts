import { pine, puff, several, tuft } from '../motifs';
import { blend, disc, fill, type Scene, type Shape, softFill, stroke, transformed } from '../shapes';
import { diceFor } from './dice';
import { ropeTeam, tent } from './figures';
import { foothills, heavens, mountains, pines, rock } from './layers';
import { paletteOf, type SceneryPalette, SEASONS, STONES } from './palette';
import { ROCK_FORMS } from './rockForms';

const PROW = {
  body: 'M270 284 284 232 276 200 284 170 256 128 260 96 280 70 318 56 348 60 390 46V284Z',
  light:
    'M260 96 280 70 318 56 304 88 288 104 290 136 256 128ZM284 170 302 184 298 226 306 284H270L284 232 276 200Z',
  shade: 'M348 60 340 108 352 146 338 198 350 284H390V46ZM256 128 290 136 306 132 300 158 302 184 284 170Z',
  deep: 'M256 128 290 136 306 132 291 143 265 141ZM372 92 380 142 370 196 378 284H370L364 196 374 143Z',
  cracks: 'M326 74l-5 20M312 206l20-4M322 222l4 20-3 12M272 104l-2 14M354 96l10-3M350 222l10 2M288 200l3 18',
  turf: 'M273 78 279 67 318 52 348 56 390 42V55L368 60 350 68 332 63 318 63 298 71Z',
};

function distantTowers(palette: SceneryPalette): Shape[] {
  const hazy = (color: string) => blend(color, palette.farRidge, 0.45);
  const { body, light, shade } = ROCK_FORMS.towers;
  return transformed('translate(-26 88) scale(0.46)', [
    fill(body, hazy(palette.stone.body)),
    fill(light, hazy(palette.stone.light)),
    fill(shade, hazy(palette.stone.shade)),
  ]);
}

const valleyFloor = (palette: SceneryPalette): Shape[] => [
  fill('M0 220Q90 208 190 216T390 212V300H0Z', palette.grassLight),
  fill('M0 244Q80 228 180 242T390 236V300H0Z', palette.grass),
  fill(
    'M196 216C150 222 214 230 172 241C120 254 168 268 96 300H206C236 268 170 262 204 245C240 228 172 224 204 217Z',
    palette.water,
  ),
  stroke('M188 236h12M164 256h16M176 272h22M146 286h20M178 290h10', palette.snow, 1.5, 0.75),
  fill(
    several(pine, [132, 228, 20], [144, 230, 15], [232, 232, 22], [246, 235, 28], [259, 233, 18]),
    palette.grassShade,
  ),
];

const foreground = (palette: SceneryPalette): Shape[] => [
  fill('M212 300Q222 260 290 259T390 256V300ZM0 268Q70 262 118 282L96 300H0Z', palette.grassShade),
  fill(several(puff, [306, 261, 30], [348, 260, 44]), palette.grassShade),
  softFill('M226 288l5-10 13-2 8 12ZM108 292l4-7 9 1 3 6Z', palette.stone.light),
  softFill('M244 276l8 12h-11Z', palette.stone.shade),
  ...pines(palette, [14, 292, 104], [46, 298, 70], [374, 304, 72]),
  fill(several(puff, [338, 301, 60], [78, 301, 44]), palette.pine),
  stroke(several(tuft, [272, 290, 7], [300, 284, 5], [130, 256, 5]), palette.grassLight, 1.2),
  fill(
    several(disc, [272, 281, 1.6], [284, 292, 1.4], [72, 276, 1.5], [84, 280, 1.3]),
    palette.lit('#FBE3A0', 0.3),
  ),
];

export function valleyScene(isDusk: boolean): Scene {
  const palette = paletteOf(SEASONS.dawn, STONES.sandstone, isDusk);
  const dice = diceFor('valley');
  const shapes = [
    ...heavens(palette, [142, 84]),
    ...transformed('translate(118 0)', mountains(palette, dice, 170)),
    ...distantTowers(palette),
    ...foothills(palette, dice, 180),
    ...valleyFloor(palette),
    ...tent(palette, [92, 256]),
    ...rock(palette, PROW),
    ...foreground(palette),
    ...transformed('scale(1.3)', ropeTeam([246, 100], [207, 204])),
  ];
  return { width: 390, height: 300, sky: palette.sky, shapes };
}
