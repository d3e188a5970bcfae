import { type GradeSystem, isInSpan, spanAt, TOP_GRADE_INDEX } from './grades';

/**
 * The next easier or harder grade of the viewer's system, or `null` past the end of the scale. A step onto
 * the route's own label gives the route's own index: agreeing with V4 must not call a 6B+ a 6B.
 */
export function stepFeltGrade(from: number, direction: -1 | 1, routeIndex: number, system: GradeSystem) {
  const next = spanAt(from, system)[direction < 0 ? 0 : 1] + direction;
  if (next < 0 || next > TOP_GRADE_INDEX) return null;
  const span = spanAt(next, system);
  return isInSpan(routeIndex, span) ? routeIndex : span[0];
}
