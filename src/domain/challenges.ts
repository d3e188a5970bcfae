import { intersection } from 'es-toolkit/array';
import { z } from 'zod';
import { type Ascent, isSend } from './ascents';
import { type Day, daySchema } from './days';
import { idSchema, LIMITS, longText, nameSchema } from './limits';

export const challengeInputSchema = z
  .object({
    title: nameSchema,
    /** The organizer's calendar days, both included. */
    firstDay: daySchema,
    lastDay: daySchema,
    /** The organizer's offset from UTC on the last day, which fixes when the challenge ends for everyone. */
    utcOffsetMinutes: z
      .int()
      .min(-12 * 60)
      .max(14 * 60),
    rules: longText('The rules'),
    routeIds: z
      .array(idSchema)
      .min(1, 'Pick at least one route.')
      .max(LIMITS.routesPerChallenge, `A challenge can have at most ${LIMITS.routesPerChallenge} routes.`),
  })
  .refine(({ firstDay, lastDay }) => firstDay <= lastDay, {
    path: ['lastDay'],
    error: 'The last day can’t be before the first.',
  });
export type ChallengeInput = z.infer<typeof challengeInputSchema>;

type ChallengeWindow = Pick<ChallengeInput, 'firstDay' | 'lastDay' | 'utcOffsetMinutes'>;

export const organizersDay = ({ utcOffsetMinutes }: ChallengeWindow, now: number): Day =>
  new Date(now + utcOffsetMinutes * 60_000).toISOString().slice(0, 10);

export function phaseOf(challenge: ChallengeWindow, now: number): 'upcoming' | 'active' | 'ended' {
  const day = organizersDay(challenge, now);
  if (day < challenge.firstDay) return 'upcoming';
  return day > challenge.lastDay ? 'ended' : 'active';
}

/** Judged by the ascent's own date, so a send counts however late it syncs, and from before joining. */
export const countsToward = (challenge: ChallengeWindow, { style, date }: Pick<Ascent, 'style' | 'date'>) =>
  isSend(style) && challenge.firstDay <= date && date <= challenge.lastDay;

export const sentRouteIds = (
  challenge: ChallengeWindow,
  ascents: readonly Pick<Ascent, 'routeId' | 'style' | 'date'>[],
): string[] => ascents.filter((ascent) => countsToward(challenge, ascent)).map(({ routeId }) => routeId);

/** An entry's progress: the targets among the sent routes, each once and in the challenge's order. */
export function progressOf({ routeIds }: Pick<ChallengeInput, 'routeIds'>, sentIds: readonly string[]) {
  const completedRouteIds = intersection(routeIds, sentIds);
  return { completedRouteIds, completedCount: completedRouteIds.length };
}
