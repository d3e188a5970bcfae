import type { GearId } from '@/domain/gear';
import type { Look } from '@/domain/look';
import { BEARDS, brows, ears, type Expression, eyes, faceShape, GLASSES, mouth, nose } from './face';
import { CHIN_STRAP, HELMET_SHADOW, HELMETS } from './gear/helmets';
import { HAIRDOS } from './hair';
import { HAIR, SCARF, SKIN } from './palette';

/** In two layers, so that the shoulders can come between them. */
export function drawHead(look: Look, helmet: GearId<'helmet'> | undefined, expression: Expression) {
  const skin = SKIN[look.skin];
  const hair = HAIR[look.hairColor];
  const scarfed = look.hairStyle === 'headscarf';
  const hairdo = HAIRDOS[look.hairStyle](scarfed ? SCARF[look.hairColor] : hair, helmet !== undefined);
  const beard = BEARDS[look.beard](hair, skin);
  return {
    behind: hairdo.behind,
    front: [
      ...(scarfed ? [] : ears(skin)),
      ...faceShape(skin),
      ...(helmet ? [CHIN_STRAP] : []),
      ...beard.under,
      ...mouth(expression),
      ...beard.over,
      nose(skin),
      ...eyes(expression),
      brows(hair, expression),
      ...hairdo.front,
      ...GLASSES[look.glasses],
      ...(helmet ? [HELMET_SHADOW, ...HELMETS[helmet]] : []),
    ],
  };
}
