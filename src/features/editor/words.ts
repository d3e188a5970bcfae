import { compact } from 'es-toolkit/array';
import type { Units } from '@/domain/people';
import { type RouteFacts, TYPE_NAMES } from '@/domain/routes';
import { countOf, formatLength, joinFacts, joinWithAnd } from '@/lib/format';

export const routeFigures = ({ type, pitches, bolts, ...route }: RouteFacts, units: Units) =>
  joinFacts(
    TYPE_NAMES[type],
    formatLength(route, units),
    pitches > 1 && countOf(pitches, 'pitch', 'pitches'),
    bolts !== null && countOf(bolts, 'bolt'),
  );

/** What else leaves the guide with a wall or a sector. */
export function removalWarning(routeCount: number, ...others: (string | false)[]): string {
  const going = compact([...others, routeCount > 0 && countOf(routeCount, 'route')]);
  if (going.length === 0) return 'It has no routes.';
  return `This also removes its ${joinWithAnd(going)}, and can’t be undone.${routeCount > 0 ? ' Ascents stay in everyone’s logbooks.' : ''}`;
}
