/** Landscapes where climbers meet: a crew's camp and a challenge's festival. */
import { range } from 'es-toolkit/math';
import { puff, several, tuft } from '../motifs';
import { fill, path, type Scene, type Shape, softFill, stroke, transformed } from '../shapes';
import { composeCrag } from './cragScene';
import { type Dice, diceFor } from './dice';
import { tent } from './figures';
import { foothills, heavens, mountains, pines } from './layers';
import { paletteOf, type SceneryPalette, SEASONS, STONES } from './palette';
import { ROCK_FORMS } from './rockForms';

const PENNANTS = ['#DE7338', '#EDB447', '#2F7F80', '#FFF6E2', '#B5483F'];

const anyPalette = ({ pick }: Dice, isDusk: boolean) =>
  paletteOf(pick(Object.values(SEASONS)), pick(Object.values(STONES)), isDusk);

/** A line of pennants that sags across the whole picture, between two heights. */
function bunting({ lit }: SceneryPalette, left: number, right: number): Shape[] {
  const sag = 26;
  const heightAt = (x: number) => left + ((right - left) * x) / 390 + 4 * sag * (x / 390) * (1 - x / 390);
  const pennant = (x: number) =>
    path`M${x} ${heightAt(x)}L${x + 13} ${heightAt(x + 13)} ${x + 7} ${heightAt(x + 7) + 16}Z`;
  return [
    stroke(path`M0 ${left}Q195 ${(left + right) / 2 + 2 * sag} 390 ${right}`, lit('#6B5244', 0.1), 1.2),
    ...PENNANTS.map((color, turn) =>
      softFill(
        range(turn * 20, 390, PENNANTS.length * 20)
          .map(pennant)
          .join(''),
        lit(color, 0.15),
        1,
      ),
    ),
  ];
}

export function festivalScene(seed: string, isDusk: boolean): Scene {
  const dice = diceFor(`festival ${seed}`);
  const palette = anyPalette(dice, isDusk);
  const form = dice.pick(Object.values(ROCK_FORMS).filter(({ setting }) => setting === 'meadow'));
  const scene = composeCrag(form, palette, dice);
  const shapes = [
    // Lifted, since a page overlaps the foot of its cover.
    fill('M0 240H390V260H0Z', palette.grassShade),
    ...transformed('translate(0 -12)', scene.shapes),
    ...tent(palette, [186, 224]),
    ...tent(palette, [238, 227]),
    ...bunting(palette, dice.between(62, 80), dice.between(36, 56)),
  ];
  return { ...scene, shapes };
}

/** The middle is left open for the members to stand in. */
export function campScene(seed: string, isDusk: boolean): Scene {
  const dice = diceFor(`camp ${seed}`);
  const palette = anyPalette(dice, isDusk);
  const shapes = [
    ...heavens(palette, [dice.between(110, 250), dice.between(48, 60)]),
    ...mountains(palette, dice, 128),
    ...foothills(palette, dice, 140),
    fill('M0 184Q90 170 200 182T390 178V260H0Z', palette.grassLight),
    ...transformed('scale(1.7)', tent(palette, [190, 116])),
    fill('M0 208Q100 192 200 204T390 202V260H0Z', palette.grass),
    ...pines(palette, [16, 218, dice.between(92, 116)], [46, 208, dice.between(54, 70)], [382, 222, 84]),
    fill(several(puff, [26, 261, 84], [366, 261, 76]), palette.grassShade),
    stroke(several(tuft, [84, 226, 7], [190, 246, 6], [316, 230, 7]), palette.grassShade, 1.3),
  ];
  return { width: 390, height: 260, sky: palette.sky, shapes };
}
