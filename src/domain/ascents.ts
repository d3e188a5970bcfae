import { subDays } from 'date-fns/subDays';
import { takeWhile } from 'es-toolkit/array';
import { z } from 'zod';
import { type Day, daySchema, localDay } from './days';
import { idSchema, LIMITS, longText, wholeNumber } from './limits';
import { gradeIndexSchema, routeStampSchema } from './routes';
import { ASCENT_STYLES, type AscentStyle } from './xp';

export const STYLE_NAMES: Record<AscentStyle, string> = {
  onsight: 'Onsight',
  flash: 'Flash',
  redpoint: 'Redpoint',
  project: 'Project',
  attempt: 'Attempt',
};

export const isFirstGo = (style: AscentStyle) => style === 'onsight' || style === 'flash';
export const isSend = (style: AscentStyle) => isFirstGo(style) || style === 'redpoint';

/** What the climber fills in on the log sheet. */
export const ascentFieldsSchema = z.object({
  date: daySchema,
  style: z.enum(ASCENT_STYLES),
  attempts: wholeNumber('Attempts', 1, LIMITS.maxAttempts),
  rating: wholeNumber('A rating', 1, 5).nullable(),
  feltGradeIndex: gradeIndexSchema.nullable(),
  notes: longText('Notes'),
});
export type AscentFields = z.infer<typeof ascentFieldsSchema>;

/** What the device sends. It makes the id and the times, so that a replay changes nothing. */
export const ascentInputSchema = ascentFieldsSchema.extend({
  id: idSchema,
  routeId: idSchema,
  /** Orders the ascents of one day. */
  createdAt: z.int().nonnegative(),
  /** Grows with each edit. A write that is not newer than the stored ascent is a replay. */
  editedAt: z.int().nonnegative(),
});
export type AscentInput = z.infer<typeof ascentInputSchema>;

export const ascentSchema = ascentInputSchema.extend({ ...routeStampSchema.shape, xpAwarded: z.int() });
export type Ascent = z.infer<typeof ascentSchema>;

export interface AscentProblem {
  field: keyof AscentFields;
  message: string;
}

/** Why this ascent cannot be logged beside the climber's others on the same route, if it cannot. */
export function ascentProblem(
  ascent: Pick<Ascent, 'id' | 'date' | 'style' | 'attempts'>,
  onSameRoute: readonly Pick<Ascent, 'id' | 'style'>[],
  today: Day,
): AscentProblem | null {
  if (ascent.date > today) return { field: 'date', message: 'An ascent can’t be dated in the future.' };
  if (!isFirstGo(ascent.style)) return null;
  const earlier = onSameRoute.find(({ id, style }) => id !== ascent.id && isFirstGo(style));
  if (earlier) {
    const done = earlier.style === 'flash' ? 'flashed' : 'onsighted';
    return { field: 'style', message: `You already ${done} this route. Only one onsight or flash counts.` };
  }
  if (ascent.attempts !== 1) {
    return { field: 'attempts', message: 'An onsight or flash takes exactly 1 attempt.' };
  }
  return null;
}

type Dated = Pick<Ascent, 'id' | 'date' | 'createdAt'>;

export function newestFirst(a: Dated, b: Dated): number {
  if (a.date !== b.date) return a.date < b.date ? 1 : -1;
  return b.createdAt - a.createdAt || (a.id < b.id ? 1 : -1);
}

/** Puts and deletions (`null`) by id, applied to a list that is newest first and stays so. */
export function withAscentChanges(ascents: Ascent[], changes: ReadonlyMap<string, Ascent | null>): Ascent[] {
  if (changes.size === 0) return ascents;
  const put = [...changes.values()].filter((ascent) => ascent !== null).sort(newestFirst);
  const kept = ascents.filter(({ id }) => !changes.has(id));
  const oldest = put.at(-1);
  if (!oldest) return kept;
  // A log is usually the newest of all, and then little has to be sorted.
  const newer = takeWhile(kept, (ascent) => newestFirst(ascent, oldest) < 0);
  return put.concat(newer).sort(newestFirst).concat(kept.slice(newer.length));
}

/** Of one climber's ascents on one route: the latest project, unless a send has followed it. */
export function openProject<Logged extends Dated & Pick<Ascent, 'style'>>(
  onRoute: readonly Logged[],
): Logged | undefined {
  const [latest] = onRoute.filter(({ style }) => style !== 'attempt').sort(newestFirst);
  return latest?.style === 'project' ? latest : undefined;
}

const PROJECTING_DAYS = 90;

/** An open project counts as projecting when it is dated on or after this day. */
export const projectingSince = (now: Date | number = Date.now()): Day =>
  localDay(subDays(now, PROJECTING_DAYS));
