import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import type { NoticeSeason } from '@/domain/notices';
import type { Units } from '@/domain/people';
import { nextReportAt, REPORT_GAP_MINUTES } from '@/domain/reports';

const MM_PER_INCH = 25.4;

export const NO_VALUE = '–';

export const formatTemperature = (celsius: number | null, units: Units) =>
  celsius === null ? NO_VALUE : `${Math.round(units === 'metric' ? celsius : celsius * 1.8 + 32)}°`;

/** The least rain that a climber would notice never rounds down to none. */
export function formatRain(mm: number | null, units: Units): string {
  if (mm === null) return NO_VALUE;
  if (mm === 0) return 'Dry';
  return units === 'metric'
    ? `${Math.max(mm, 0.1).toFixed(mm < 10 ? 1 : 0)} mm`
    : `${Math.max(mm / MM_PER_INCH, 0.01).toFixed(2)} in`;
}

/** "15 Sep to 1 Mar, every year", "until 3 May 2027", or nothing for a notice without dates. */
export function formatSeason({ from, until, yearly }: NoticeSeason): string {
  const [first, last] = [from, until].map(
    (day) => day && format(parseISO(day), yearly ? 'd MMM' : 'd MMM yyyy'),
  );
  if (first && last) return `${first} to ${last}${yearly ? ', every year' : ''}`;
  return first ? `from ${first}` : last ? `until ${last}` : '';
}

export function formatNextReport(lastReportAt: number): string {
  const next = roundToNearestMinutes(nextReportAt(lastReportAt), { roundingMethod: 'ceil' });
  return `One report every ${REPORT_GAP_MINUTES} minutes. You can report here again at ${format(next, 'HH:mm')}.`;
}
