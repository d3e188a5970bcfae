import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import { compact } from 'es-toolkit/array';
import type { Day } from '@/domain/days';
import type { Point } from '@/domain/geo';
import { inWords } from '@/domain/limits';
import type { Units } from '@/domain/people';
import type { RouteFacts } from '@/domain/routes';

export const KM_PER_MILE = 1.609344;
export const METRES_PER_FOOT = 0.3048;

const inUnits = (km: number, units: Units) =>
  units === 'metric' ? { value: km, unit: 'km' } : { value: km / KM_PER_MILE, unit: 'mi' };

/** "2.4 km", and no decimals from 100 up. */
export function formatDistance(km: number, units: Units): string {
  const { value, unit } = inUnits(km, units);
  return `${value < 99.95 ? value.toFixed(1) : inWords(Math.round(value))} ${unit}`;
}

/** "50 km": a search radius. */
export function formatRadius(km: number, units: Units): string {
  const { value, unit } = inUnits(km, units);
  return `${value < 3 ? Number(value.toFixed(1)) : Math.round(value)} ${unit}`;
}

export const LENGTH_UNITS: Record<Units, string> = { metric: 'm', imperial: 'ft' };

export const wholeMetres = (feet: number) => Math.round(feet * METRES_PER_FOOT);

type Measured = Partial<Pick<RouteFacts, 'lengthM' | 'lengthFt'>>;

/** Typed feet count only while they agree with the metres, which may have been corrected since. */
export function lengthIn({ lengthM, lengthFt }: Measured, units: Units): number | null {
  if (!lengthM) return null;
  if (units === 'metric') return lengthM;
  return lengthFt && wholeMetres(lengthFt) === lengthM ? lengthFt : Math.round(lengthM / METRES_PER_FOOT);
}

export const formatLength = (route: Measured, units: Units) =>
  route.lengthM ? `${lengthIn(route, units)} ${LENGTH_UNITS[units]}` : null;

export const countOf = (count: number, one: string, many = `${one}s`) =>
  `${inWords(count)} ${count === 1 ? one : many}`;

/** Joins the facts that are present with " · ". */
export const joinFacts = (...facts: (string | false | null | undefined)[]) =>
  facts.filter(Boolean).join(' · ');

/** The same, for a line that may break between facts but never inside one. */
export const joinWholeFacts: typeof joinFacts = (...facts) =>
  joinFacts(...facts.map((fact) => fact && fact.replaceAll(' ', '\u00a0')));

/** "a, b and c". */
export const joinWithAnd = (parts: readonly string[]) =>
  compact([parts.slice(0, -1).join(', '), parts.at(-1)]).join(' and ');

/** "Today", "Yesterday", "12 Sep", or with the year when it is another. */
export function formatDay(day: Day, now: Date | number = Date.now()): string {
  const date = parseISO(day);
  const nearby = ['Today', 'Yesterday'][differenceInCalendarDays(now, date)];
  return nearby ?? format(date, isSameYear(date, now) ? 'd MMM' : 'd MMM yyyy');
}

/** "just now", "40 min ago", "2 h ago", "3 days ago". */
export function formatAgo(moment: Date | number, now: Date | number): string {
  const minutes = differenceInMinutes(now, moment);
  if (minutes < 1) return 'just now';
  if (minutes < 60) return `${minutes} min ago`;
  const hours = Math.floor(minutes / 60);
  return hours < 24 ? `${hours} h ago` : `${countOf(Math.floor(hours / 24), 'day')} ago`;
}

/** "45.05° N, 5.55° E". */
export const formatPoint = ({ lat, lon }: Point, decimals = 2) =>
  `${Math.abs(lat).toFixed(decimals)}° ${lat < 0 ? 'S' : 'N'}, ${Math.abs(lon).toFixed(decimals)}° ${lon < 0 ? 'W' : 'E'}`;
