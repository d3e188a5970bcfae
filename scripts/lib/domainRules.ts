import { z } from 'zod';
import { GEAR, GEAR_SLOTS } from '@/domain/gear';
import { appearanceSchema, feedbackSchema, preferencesSchema, saveTargetSchema } from '@/domain/people';
import { REPORT_GAP_MINUTES, reportInputSchema } from '@/domain/reports';
import { conditionsFor, listOf } from './schemaConditions';

export const RULES_FILE = 'firestore.rules';

const BLOCK = /(?<=\/\/ BEGIN GENERATED.*\n)[^]*?(?= *\/\/ END GENERATED)/;

const ruleFunction = (signature: string, conditions: string[]) =>
  `    function ${signature} {\n      return ${conditions.join('\n        && ')};\n    }\n`;

/** `nameFields()` lists a schema's fields, and `nameIsValid(data)` checks their values. */
const schemaFunctions = (name: string, schema: z.ZodObject) => [
  ruleFunction(`${name}Fields()`, [listOf(Object.keys(schema.shape))]),
  ruleFunction(
    `${name}IsValid(data)`,
    Object.entries(schema.shape).flatMap(([field, value]) =>
      conditionsFor(`data.${field}`, z.toJSONSchema(value)),
    ),
  ),
];

/** Rules have no loops, so each slot and each place in the list gets a condition of its own. */
function gearFunctions() {
  const levels = GEAR.map(({ id, unlockLevel }) => `        '${id}': ${unlockLevel}`).join(',\n');
  const idsBySlot = GEAR_SLOTS.map((slot) => GEAR.filter((piece) => piece.slot === slot).map(({ id }) => id));
  return [
    ruleFunction('unlockLevel(piece)', [`{\n${levels}\n      }[piece]`]),
    ruleFunction('isOnePieceASlot(equipped)', [
      'equipped.toSet().size() == equipped.size()',
      ...idsBySlot.map((ids) => `equipped.toSet().intersection(${listOf(ids)}.toSet()).size() <= 1`),
    ]),
    ruleFunction(
      'isUnlocked(equipped, level)',
      GEAR_SLOTS.map(
        (_, place) => `(equipped.size() <= ${place} || unlockLevel(equipped[${place}]) <= level)`,
      ),
    ),
  ];
}

/** The security rules, with their generated block brought up to date with the domain. */
export function withDomainRules(rules: string): string {
  if (!BLOCK.test(rules)) throw new Error(`${RULES_FILE} has lost its BEGIN and END GENERATED comments.`);
  const functions = [
    ...schemaFunctions('preference', preferencesSchema),
    ...schemaFunctions('appearance', appearanceSchema),
    ...gearFunctions(),
    ...schemaFunctions('saveTarget', saveTargetSchema),
    ...schemaFunctions('report', reportInputSchema),
    ruleFunction('reportGap()', [`duration.value(${REPORT_GAP_MINUTES}, 'm')`]),
    ...schemaFunctions('feedback', feedbackSchema),
  ];
  return rules.replace(BLOCK, () => functions.join('\n'));
}
