import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/ui/Button';
import { EmptyState, FailureState } from '@/components/ui/EmptyState';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { FARTHEST_KM, FIRST_FILTERS, isNarrowed } from '@/domain/filters';
import { findMatches } from '@/domain/finding';
import { formatRadius } from '@/lib/format';
import { useUnits } from '@/store/standing';
import { matchCount } from '../matchCount';
import { useFilters } from '../useFilters';
import type { Finder } from '../useFinder';

/** What stands in place of an empty list, with the likeliest way out. */
export function NoMatches({ finder: { search, crags, loading, error, refresh } }: { finder: Finder }) {
  const navigation = useNavigation();
  const [filters, change] = useFilters();
  const units = useUnits();
  const { view, sort, maxKm } = filters;
  const otherView = view === 'crags' ? 'routes' : 'crags';
  const inOtherView = search.nameHits
    ? findMatches({ ...search, filters: { ...filters, view: otherView } }, crags)
    : [];

  function wayOut() {
    if (inOtherView.length > 0) {
      return {
        label: `Show ${matchCount(inOtherView, otherView)} by that name`,
        onPress: () => change({ view: otherView }),
      };
    }
    if (isNarrowed(filters) || filters.savedOnly || filters.unclimbedOnly) {
      return { label: 'Clear filters', onPress: () => change({ ...FIRST_FILTERS, view, sort, maxKm }) };
    }
    if (search.nameHits || maxKm === FARTHEST_KM) return null;
    return {
      label: `Widen to ${formatRadius(FARTHEST_KM, units)}`,
      onPress: () => change({ maxKm: FARTHEST_KM }),
    };
  }

  if (loading && inOtherView.length === 0) return <SkeletonRows lead={view === 'crags' ? 74 : 46} />;
  if (error) return <FailureState error={error} onRetry={refresh} />;
  const suggestion = wayOut();
  return (
    <EmptyState
      drawing={filters.savedOnly ? 'bookmark' : 'search'}
      title="No matches — widen filters or add a crag"
    >
      {suggestion && <Button variant="solid" {...suggestion} />}
      <Button icon="add" label="Add a crag" onPress={() => navigation.navigate('NewCrag')} />
    </EmptyState>
  );
}
