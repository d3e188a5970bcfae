import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import { type ChallengeInput, organizersDay, phaseOf } from '@/domain/challenges';
import type { Day } from '@/domain/days';
import { countOf } from '@/lib/format';

type Dates = Pick<ChallengeInput, 'firstDay' | 'lastDay' | 'utcOffsetMinutes'>;

/** "3 May – 14 Jun 2026". */
export function datesInWords({ firstDay, lastDay }: Dates): string {
  const [first, last] = [parseISO(firstDay), parseISO(lastDay)];
  const end = format(last, 'd MMM yyyy');
  return firstDay === lastDay
    ? end
    : `${format(first, isSameYear(first, last) ? 'd MMM' : 'd MMM yyyy')} – ${end}`;
}

/** By the organizer's calendar, like the window itself. */
export function timeLeftInWords(dates: Dates, now: number): string {
  const daysTo = (day: Day) => differenceInCalendarDays(parseISO(day), parseISO(organizersDay(dates, now)));
  const [toStart, toEnd] = [daysTo(dates.firstDay), daysTo(dates.lastDay)];
  return {
    upcoming: toStart === 1 ? 'Starts tomorrow' : `Starts in ${countOf(toStart, 'day')}`,
    active: toEnd === 0 ? 'Last day' : `${countOf(toEnd, 'day')} left`,
    ended: 'Ended',
  }[phaseOf(dates, now)];
}
