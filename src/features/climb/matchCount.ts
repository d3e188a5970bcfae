import type { Filters } from '@/domain/filters';
import { cardsIn, type CragMatch } from '@/domain/finding';
import { countOf } from '@/lib/format';

/** "7 crags", "42 routes", or "1,232 boulders" when that is all they are. */
export function matchCount(matches: readonly CragMatch[], view: Filters['view']): string {
  const allBoulders = matches.length > 0 && matches.every(({ byType, count }) => byType.boulder === count);
  return countOf(cardsIn(matches), view === 'crags' ? 'crag' : allBoulders ? 'boulder' : 'route');
}
