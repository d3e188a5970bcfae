import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import { KeepOffline } from '@/components/shared/KeepOffline';
import { OfflineLine } from '@/components/shared/SyncStatus';
import { useOrigin } from '@/components/shared/useOrigin';
import { Banner } from '@/components/ui/Banner';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { Pinned, Txt } from '@/components/ui/Txt';
import { SPACE, TARGET } from '@/lib/theme';
import { useStanding } from '@/store/standing';
import { countSoFar } from '../matchCount';
import type { Finder } from '../useFinder';
import { AtCragCard } from './AtCragCard';
import { ResultList } from './ResultList';
import { FilterChips, SearchBox, ViewSegments } from './SearchControls';
import { SortButton } from './SortButton';

function ListHeading({ finder }: { finder: Finder }) {
  const { matches, search, text, lacksAreas, refresh } = finder;
  const navigation = useNavigation();
  const { place } = useOrigin();
  const lacksLogbook = useStanding(({ loaded }) => search.filters.unclimbedOnly && !loaded);
  const near = matches.filter(({ far }) => !far);
  const count = countSoFar(near, finder);
  const where = `near ${place?.name ?? 'you'}`;
  return (
    <Column gap={0}>
      <OfflineLine />
      {text === '' && <AtCragCard />}
      <Pinned as="header">
        <Row>
          <Tappable
            aria-label={`${count} ${where}. Choose a place`}
            style={styles.place}
            onPress={() => navigation.navigate('ChoosePlace')}
          >
            <Txt variant="label" numberOfLines={2} style={styles.shrink}>
              {count}{' '}
              <Txt variant="label" color="accent">
                {where}
              </Txt>
            </Txt>
            <Icon name="chevron-down" size={14} color="accent" />
          </Tappable>
          {!search.nameHits && <SortButton />}
        </Row>
      </Pinned>
      {text === '' && place && <KeepOffline place={place} />}
      {lacksLogbook && (
        <Column style={styles.notice}>
          <Banner
            icon="hourglass-outline"
            message="Your logbook isn’t here yet, so routes that you have sent may show."
          />
        </Column>
      )}
      {lacksAreas && matches.length > 0 && (
        <Column style={styles.notice}>
          <Banner
            icon="cloud-offline-outline"
            message="Showing only the crags stored on this phone."
            action={{ label: 'Retry', onPress: refresh }}
          />
        </Column>
      )}
    </Column>
  );
}

export function ListMode({ finder }: { finder: Finder }) {
  const pull = useMutation({ mutationFn: finder.refresh });
  return (
    <>
      <Pinned as="header">
        <Column style={styles.controls}>
          <ViewSegments />
          <Column gap={4}>
            <SearchBox finder={finder} />
            <FilterChips finder={finder} />
          </Column>
        </Column>
      </Pinned>
      <ResultList
        finder={finder}
        matches={finder.matches}
        ListHeaderComponent={<ListHeading finder={finder} />}
        refreshing={pull.isPending}
        onRefresh={() => pull.mutate()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACE.gutter },
  place: { flex: 1, minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: 4 },
  shrink: { flexShrink: 1 },
  notice: { paddingBottom: SPACE.cardGap },
});
