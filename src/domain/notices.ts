import { z } from 'zod';
import { type Day, daySchema } from './days';
import { idSchema, longText } from './limits';

export const NOTICE_KINDS = ['closure', 'parking', 'crowd'] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

const monthAndDay = (day: Day) => day.slice(5);
const aYearAfter = (day: Day) => `${Number(day.slice(0, 4)) + 1}-${monthAndDay(day)}`;

export const noticeSchema = z
  .object({
    id: idSchema,
    kind: z.enum(NOTICE_KINDS),
    text: longText('A notice').trim().min(1, 'Say what visitors should know.'),
    from: daySchema.nullable(),
    until: daySchema.nullable(),
    yearly: z.boolean(),
  })
  .refine(({ from, until, yearly }) => !yearly || (from && until), {
    path: ['yearly'],
    error: 'A yearly notice needs a first and a last day.',
  })
  .refine(({ from, until, yearly }) => !yearly || !from || !until || until < aYearAfter(from), {
    path: ['until'],
    error: 'A yearly notice must last less than a year.',
  })
  .refine(({ from, until, yearly }) => yearly || !from || !until || from <= until, {
    path: ['until'],
    error: 'The last day can’t be before the first.',
  });
export type Notice = z.infer<typeof noticeSchema>;

/** What a crag card needs of a notice. */
export type NoticeSeason = Pick<Notice, 'kind' | 'from' | 'until' | 'yearly'>;

export function isInForce({ from, until, yearly }: NoticeSeason, day: Day): boolean {
  if (!yearly || !from || !until) return (!from || from <= day) && (!until || day <= until);
  const started = monthAndDay(from) <= monthAndDay(day);
  const notOver = monthAndDay(day) <= monthAndDay(until);
  const crossesNewYear = monthAndDay(from) > monthAndDay(until);
  return crossesNewYear ? started || notOver : started && notOver;
}

/** A yearly notice never ends: out of season it is coming again. */
export function noticePhase(notice: NoticeSeason, day: Day): 'inForce' | 'coming' | 'ended' {
  if (isInForce(notice, day)) return 'inForce';
  return !notice.yearly && notice.until && notice.until < day ? 'ended' : 'coming';
}
