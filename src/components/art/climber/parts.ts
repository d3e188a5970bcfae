import { wornIn } from '@/domain/gear';
import type { Appearance } from '@/domain/people';
import { stroke } from '../shapes';
import { ANKLE_Y, BUILDS, forearm, legs, torso, TRAINER, upperArm } from './body';
import { CHALK_BAGS } from './gear/chalkBags';
import { drawHarness } from './gear/harnesses';
import { SHOES } from './gear/shoes';
import { at, bothSides } from './layout';
import { SKIN, TOPS, TROUSERS, WEBBING } from './palette';
import { chalkBagAt } from './poses';

export type Outfit = Pick<Appearance, 'look' | 'equipped'>;

/** Everything below the head, in the parts that move against each other. */
export function drawBody({ look, equipped }: Outfit) {
  const build = BUILDS[look.bodyStyle];
  const [skin, top] = [SKIN[look.skin], TOPS[look.top]];
  // A headscarf comes with long sleeves.
  const arm = look.hairStyle === 'headscarf' ? { ...top, base: top.shade } : skin;
  const harnessId = wornIn(equipped, 'harness')?.id;
  const shoesId = wornIn(equipped, 'shoes')?.id;
  const bagId = wornIn(equipped, 'chalkbag')?.id;
  const harness = harnessId && drawHarness(harnessId, build);
  const [bagX, bagY] = chalkBagAt(build);
  return {
    trunk: [
      ...legs(build, TROUSERS[look.trousers], skin),
      ...bothSides(...at(build.stance, ANKLE_Y, shoesId ? SHOES[shoesId] : TRAINER)),
      ...torso(build, top, skin),
      ...(bagId
        ? [stroke(`M${-build.waist - 1} -1Q0 5 ${build.waist + 1} -1L${bagX - 9} ${bagY}`, WEBBING, 2)]
        : []),
      ...(harness ? [...harness.chest, ...harness.front] : []),
    ],
    upperArm: upperArm(build, top, arm),
    forearm: forearm(build, arm, skin),
    chalkBag: bagId ? at(bagX, bagY, CHALK_BAGS[bagId], { turn: -7 }) : [],
  };
}
