import { STYLE_NAMES } from '@/domain/ascents';
import { type GearPiece, SLOT_NAMES } from '@/domain/gear';
import { type GradeSystems, labelAt } from '@/domain/grades';
import type { Suggestion } from '@/domain/levelling';

/** "Breeze helmet". The names of shoes already say what they are. */
export const fullGearName = ({ name, slot }: GearPiece) =>
  slot === 'shoes' ? name : `${name} ${SLOT_NAMES[slot].toLowerCase()}`;

/** "Redpoint one route at 6b", "Flash 3 boulders at V2". */
export const suggestionInWords = ({ count, style, kind, gradeIndex }: Suggestion, systems: GradeSystems) =>
  `${STYLE_NAMES[style]} ${count === 1 ? `one ${kind}` : `${count} ${kind}s`} at ${labelAt(gradeIndex, systems[kind])}`;
