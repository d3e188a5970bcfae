import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { SearchField } from '@/components/ui/Field';
import { Column, Row } from '@/components/ui/Stack';
import { Txt, useTextScale } from '@/components/ui/Txt';
import { inWords } from '@/domain/limits';
import { SPACE } from '@/lib/theme';
import type { LoadedGuide } from '@/services/catalogue/catalogue';
import type { RouteFinder } from '../useRouteFinder';
import { countRoutes } from '../words';
import { AddRouteButton } from './AddRouteButton';
import { MySuggestions } from './MySuggestions';
import { PyramidFilter } from './PyramidFilter';

const LEAST_SEARCH_WIDTH = 150;

interface RouteFiltersProps {
  guide: LoadedGuide;
  finder: RouteFinder;
  /** The keyboard is coming up, so the rows should move above it. */
  onSearch(): void;
}

/** What stands above a crag's rows: adding to them, searching them and the pyramid. */
export function RouteFilters({ guide: { crag, routes, digest }, finder, onSearch }: RouteFiltersProps) {
  const searchWidth = LEAST_SEARCH_WIDTH * useTextScale();
  return (
    <Column style={styles.frame}>
      {routes.length > 0 && (
        <Row wrap justify="flex-end" style={styles.tools}>
          <Column style={{ flexGrow: 1, flexShrink: 1, flexBasis: searchWidth }}>
            <SearchField
              label="Search this crag"
              placeholder="Name or grade"
              value={finder.text}
              onChangeText={finder.setText}
              onFocus={onSearch}
            />
          </Column>
          <AddRouteButton crag={crag} variant="link" />
        </Row>
      )}
      {routes.length > 0 && finder.text.trim() === '' && (
        <PyramidFilter tallies={digest.tallies} chosen={finder.band} onChoose={finder.setBand} />
      )}
      {finder.matchCount !== undefined && (
        <Row>
          <Txt variant="label" aria-live="polite" style={styles.count}>
            {inWords(finder.matchCount)} of {countRoutes(routes)}
          </Txt>
          <Button variant="link" label="Show all" onPress={finder.clear} />
        </Row>
      )}
      <MySuggestions crag={crag} hidden={finder.matchCount !== undefined} />
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: SPACE.gutter },
  tools: { rowGap: 0 },
  count: { flex: 1 },
});
