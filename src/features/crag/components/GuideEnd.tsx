import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Stack';
import { Txt } from '@/components/ui/Txt';
import { SPACE } from '@/lib/theme';
import type { LoadedGuide } from '@/services/catalogue/catalogue';
import type { RouteFinder } from '../useRouteFinder';
import { AddRouteButton } from './AddRouteButton';

/** What follows a crag's rows: why there are none, and the credit for them. */
export function GuideEnd({ guide: { crag, routes }, finder }: { guide: LoadedGuide; finder: RouteFinder }) {
  return (
    <Column style={styles.end}>
      {routes.length === 0 ? (
        <EmptyState
          drawing="rope"
          title="No routes yet"
          message="A name and a grade are enough to start the guide."
        >
          <AddRouteButton crag={crag} variant="solid" />
        </EmptyState>
      ) : (
        finder.matchCount === 0 && (
          <EmptyState
            drawing="search"
            title="Nothing here matches"
            message="Try the start of a name, or a grade."
          >
            <Button variant="solid" label="Clear the search" onPress={finder.clear} />
          </EmptyState>
        )
      )}
      {crag.credit !== null && (
        <Txt variant="small" centred>
          {crag.credit}
        </Txt>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ end: { padding: SPACE.gutter } });
