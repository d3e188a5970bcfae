import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/ui/Button';
import { EmptyState, FailureState } from '@/components/ui/EmptyState';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Column } from '@/components/ui/Stack';
import { Txt } from '@/components/ui/Txt';
import { FARTHEST_KM, FIRST_FILTERS, isNarrowed } from '@/domain/filters';
import { findMatches, leadingRoutes, type Search } from '@/domain/finding';
import { formatRadius } from '@/lib/format';
import { useUnits } from '@/store/standing';
import { matchCount } from '../matchCount';
import { nearestRadius } from '../radii';
import { useFilters } from '../useFilters';
import type { Finder } from '../useFinder';
import { ResultCard, resultKey } from './ResultCard';

const FIRST_FEW = 3;

/** What stands in place of an empty list, with the likeliest way out. */
export function NoMatches({ finder }: { finder: Finder }) {
  const { search, crags, loading, error, retry, lacksAreas } = finder;
  const navigation = useNavigation();
  const [filters, change] = useFilters();
  const units = useUnits();
  const { view, sort, maxKm } = filters;
  const otherView = view === 'crags' ? 'routes' : 'crags';
  const otherSearch: Search = { ...search, filters: { ...filters, view: otherView } };
  const inOtherView = search.nameHits ? findMatches(otherSearch, crags) : [];

  if (inOtherView.length > 0) {
    const best =
      otherView === 'routes'
        ? leadingRoutes(otherSearch, inOtherView, FIRST_FEW).results
        : inOtherView.slice(0, FIRST_FEW);
    return (
      <Column>
        <Txt color="muted">
          No {loading || error ? `stored ${view}` : view} by that name, but these match:
        </Txt>
        {best.map((result) => (
          <ResultCard key={resultKey(result)} result={result} />
        ))}
        <Button
          label={`Show ${matchCount(inOtherView, otherView)} by that name`}
          onPress={() => change({ view: otherView })}
        />
      </Column>
    );
  }

  function wayOut() {
    if (isNarrowed(filters) || filters.savedOnly || filters.unclimbedOnly) {
      return { label: 'Clear filters', onPress: () => change({ ...FIRST_FILTERS, view, sort, maxKm }) };
    }
    const widest = nearestRadius(FARTHEST_KM, units);
    if (search.nameHits || maxKm === widest) return null;
    return {
      label: `Widen to ${formatRadius(widest, units)}`,
      onPress: () => change({ maxKm: widest }),
    };
  }

  if (loading) return <SkeletonRows lead={view === 'crags' ? 74 : 46} />;
  const suggestion = wayOut();
  if (error) {
    return (
      <FailureState title={lacksAreas ? undefined : 'No match on this phone'} error={error} onRetry={retry}>
        {suggestion && <Button {...suggestion} />}
      </FailureState>
    );
  }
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
