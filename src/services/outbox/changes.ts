import { z } from 'zod';
import { ascentSchema } from '@/domain/ascents';
import { appearanceSchema, preferencesSchema, saveKeyOf, saveTargetSchema } from '@/domain/people';

/** What a climber can do with no signal. Each states an end result, so sending it twice does no harm. */
export const changeSchema = z.lazy(() =>
  z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('putAscent'), ascent: ascentSchema }),
    z.object({ kind: z.literal('deleteAscent'), ascent: ascentSchema }),
    z.object({ kind: z.literal('setSaved'), target: saveTargetSchema, name: z.string(), saved: z.boolean() }),
    /** `atLevel` is the level that the gear was chosen at, from which later level changes are followed. */
    z.object({ kind: z.literal('setAppearance'), changes: appearanceSchema.partial(), atLevel: z.int() }),
    z.object({ kind: z.literal('setPreferences'), changes: preferencesSchema.partial() }),
  ]),
);
export type Change = z.infer<typeof changeSchema>;

export const outboxItemSchema = z.object({
  position: z.int(),
  change: changeSchema,
  /** Why the server refused it. Such an item has left the queue and waits as a draft. */
  refusal: z.string().nullable(),
});
export type OutboxItem = z.infer<typeof outboxItemSchema>;

export const isPending = (item: OutboxItem) => item.refusal === null;

/** What a change is about. A draft is outdated by any later change with the same subject. */
export function subjectOf(change: Change): string {
  if ('ascent' in change) return change.ascent.id;
  return 'target' in change ? saveKeyOf(change.target) : Object.keys(change.changes).join();
}
