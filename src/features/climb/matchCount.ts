import type { Filters } from '@/domain/filters';
import { cardsIn, type CragMatch } from '@/domain/finding';
import { countOf } from '@/lib/format';
import type { Finder } from './useFinder';

/** "7 crags", "42 routes", or "1,232 boulders" when that is all they are. */
export function matchCount(matches: readonly CragMatch[], view: Filters['view']): string {
  const allBoulders = matches.length > 0 && matches.every(({ byType, count }) => byType.boulder === count);
  return countOf(cardsIn(matches), view === 'crags' ? 'crag' : allBoulders ? 'boulder' : 'route');
}

/** Goes before "near you". It says that there are none only once that is known. */
export function countSoFar(matches: readonly CragMatch[], { search, loading, error }: Finder): string {
  const { view } = search.filters;
  if (matches.length === 0 && loading) return 'Looking';
  return matches.length === 0 && error ? 'No stored matches' : matchCount(matches, view);
}
