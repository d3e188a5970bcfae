import { z } from 'zod';
import { type GradeKind, readGrade, TOP_GRADE_INDEX, unreadableGrade } from './grades';
import { idSchema, longText, nameSchema, wholeNumber } from './limits';

/** Packed areas and guides store a type as its position here. */
export const ROUTE_TYPES = ['boulder', 'sport', 'trad'] as const;
export type RouteType = (typeof ROUTE_TYPES)[number];

export function typeAt(position: number): RouteType {
  const type = ROUTE_TYPES[position];
  if (!type) throw new RangeError(`No route type is stored as ${position}.`);
  return type;
}

export const TYPE_NAMES: Record<RouteType, string> = { boulder: 'Boulder', sport: 'Sport', trad: 'Trad' };

export const kindOf = (type: RouteType): GradeKind => (type === 'boulder' ? 'boulder' : 'route');

/** What to call several climbs in one word: boulders only when they all are. */
export const kindOfAll = (climbs: readonly { type: RouteType }[]): GradeKind =>
  climbs.every(({ type }) => type === 'boulder') ? 'boulder' : 'route';

/** A removed route is `archived` while logbooks still point at it. */
export type RouteStatus = 'pending' | 'published' | 'rejected' | 'archived';

/** Whether everyone can see the route, or once could. A submission that was archived unapproved has a reason. */
export const isPublic = (route: { status: RouteStatus; rejectionReason: string | null }) =>
  route.status === 'published' || (route.status === 'archived' && route.rejectionReason === null);

export const gradeIndexSchema = z.int().min(0).max(TOP_GRADE_INDEX);

/** A route as its author types it, in the editor or in an imported file. */
export const routeInputSchema = z
  .object({
    name: nameSchema,
    type: z.enum(ROUTE_TYPES, 'The type must be boulder, sport or trad.'),
    grade: z.string().max(24, 'That is too long for a grade.'),
    lengthM: wholeNumber('Length', 1, 9000).nullable(),
    lengthFt: wholeNumber('Length', 1, 30_000).nullish(),
    pitches: wholeNumber('Pitches', 1, 200),
    bolts: wholeNumber('Bolts', 0, 2000).nullable(),
    description: longText('A description'),
  })
  .superRefine(
    ({ grade, type }, context) => {
      if (readGrade(grade, kindOf(type))) return;
      context.addIssue({ code: 'custom', path: ['grade'], message: unreadableGrade(grade, kindOf(type)) });
    },
    // By default a mistyped number in another field would skip this check.
    {
      when: ({ issues }) =>
        !issues.some(({ path: [field] = [] }) => !field || field === 'grade' || field === 'type'),
    },
  );
export type RouteInput = z.infer<typeof routeInputSchema>;

/** What every screen knows of a route, whether from a guide or from its own document. */
export interface RouteFacts {
  id: string;
  cragId: string;
  sectorId: string;
  name: string;
  type: RouteType;
  gradeIndex: number;
  gradeLabel: string;
  lengthM: number | null;
  /** The length as it was last typed in feet, which whole metres are too coarse to give back. */
  lengthFt?: number | null;
  pitches: number;
  bolts: number | null;
  /** The average of each climber's latest rating, to one decimal. */
  stars: number | null;
  /** `null` in a guide that had no room for it: it is then read from the route's document. */
  description: string | null;
}

/** The copy of a route that ascents, feeds and challenges keep, so that they outlive edits to it. */
export const routeStampSchema = z.object({
  routeId: idSchema,
  routeName: z.string(),
  routeType: z.enum(ROUTE_TYPES),
  gradeIndex: z.int(),
  gradeLabel: z.string(),
  cragId: idSchema,
  cragName: z.string(),
});
export type RouteStamp = z.infer<typeof routeStampSchema>;

export const stampOf = (route: RouteFacts, cragName: string): RouteStamp => ({
  routeId: route.id,
  routeName: route.name,
  routeType: route.type,
  gradeIndex: route.gradeIndex,
  gradeLabel: route.gradeLabel,
  cragId: route.cragId,
  cragName,
});

export const averageStars = (ratingSum: number, ratingCount: number): number | null =>
  ratingCount > 0 ? Math.round((ratingSum / ratingCount) * 10) / 10 : null;
