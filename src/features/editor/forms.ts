/** Between what is typed into a form and what the domain's schemas take. */
import { z } from 'zod';
import { typedPositionSchema, writePosition } from '@/domain/coordinates';
import { type CragInput, cragInputSchema } from '@/domain/crags';
import type { Point } from '@/domain/geo';
import { wholeNumber } from '@/domain/limits';
import type { Units } from '@/domain/people';
import { ROUTE_TYPES, type RouteFacts, type RouteInput, routeInputSchema } from '@/domain/routes';
import { lengthIn, wholeMetres } from '@/lib/format';

/** Anything but digits becomes NaN, which the domain refuses in its own words. */
const typedNumber = z
  .string()
  .trim()
  .transform((text) => (text === '' ? null : /^\d+$/.test(text) ? Number(text) : NaN));

export const cragFormSchema = cragInputSchema.pick({ name: true, approachText: true }).extend({
  position: typedPositionSchema,
  approachMinutes: typedNumber.pipe(cragInputSchema.shape.approachMinutes),
});
type TypedCrag = z.input<typeof cragFormSchema>;
export type CragValues = z.output<typeof cragFormSchema>;

export const typedCrag = (position?: Point, crag?: CragInput): TypedCrag => ({
  name: crag?.name ?? '',
  position: position ? writePosition(position) : '',
  approachText: crag?.approachText ?? '',
  approachMinutes: String(crag?.approachMinutes ?? ''),
});

/** Checked in the units that it was typed in, so that the message names limits in those. */
function lengthSchema(units: Units) {
  const { minValue, maxValue } = routeInputSchema.shape.lengthM.unwrap();
  const inUnits = (lengthM: number | null) => Number(lengthIn({ lengthM }, units));
  return wholeNumber('Length', inUnits(minValue), inUnits(maxValue)).nullable();
}

const storedLength = (typed: number | null, units: Units) =>
  typed && units === 'imperial' ? { lengthM: wholeMetres(typed), lengthFt: typed } : { lengthM: typed };

const UNROPED = { pitches: 1, bolts: null };

export const routeFormSchema = (units: Units) =>
  z
    .object({
      name: z.string(),
      type: z.enum(ROUTE_TYPES),
      grade: z.string(),
      lengthM: typedNumber,
      pitches: typedNumber.transform((pitches) => pitches ?? 1),
      bolts: typedNumber,
      description: z.string(),
    })
    .transform((route) => (route.type === 'boulder' ? { ...route, ...UNROPED } : route))
    .pipe(routeInputSchema.safeExtend({ lengthM: lengthSchema(units) }))
    .transform((route): RouteInput => ({ ...route, ...storedLength(route.lengthM, units) }));
type TypedRoute = z.input<ReturnType<typeof routeFormSchema>>;

export const typedRoute = (
  route: Pick<RouteFacts, 'type'> & Partial<RouteFacts>,
  units: Units,
): TypedRoute => ({
  name: route.name ?? '',
  type: route.type,
  grade: route.gradeLabel ?? '',
  lengthM: String(lengthIn(route, units) ?? ''),
  pitches: String(route.pitches ?? ''),
  bolts: String(route.bolts ?? ''),
  description: route.description ?? '',
});
