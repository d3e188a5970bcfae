import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { sortBy } from 'es-toolkit/array';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { FailureBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import type { RouteDoc } from '@/domain/documents';
import { type Guide, routesOf } from '@/domain/guide';
import { foldName } from '@/domain/search';
import { SPACE } from '@/lib/theme';
import { useLive } from '@/store/live';
import { useWaitingSources } from '@/store/submissions';
import { CragGate } from '../components/CragGate';
import { Unavailable } from '../components/Unavailable';
import { placeNames } from '../places';
import { RejectSheet } from './RejectSheet';
import { SuggestionCard } from './SuggestionCard';

const TITLE = 'Inbox';

function Inbox({ guide }: { guide: Guide }) {
  const cragId = guide.crag.id;
  const navigation = useNavigation();
  const { data, error, retry } = useLive(useWaitingSources(cragId).routes);
  const [rejecting, setRejecting] = useState<RouteDoc | null>(null);
  const places = useMemo(() => placeNames(guide), [guide]);
  const listedAt = useMemo(
    () => new Map(routesOf(guide).map(({ name, sectorId }) => [foldName(name), places.get(sectorId)])),
    [guide, places],
  );
  if (!data)
    return <Unavailable title={TITLE} subject="inbox" isPending={!error} error={error} onRetry={retry} />;

  return (
    <Screen
      title={TITLE}
      scroll={false}
      footer={Boolean(error) && <FailureBanner error={error} onRetry={retry} />}
    >
      <List
        data={sortBy(data, ['createdAt'])}
        keyExtractor={({ id }) => id}
        contentContainerStyle={styles.content}
        renderItem={({ item }) => (
          // A recycled card must not take over another route's approval.
          <SuggestionCard
            key={item.id}
            route={item}
            place={places.get(item.sectorId)}
            namesakeAt={listedAt.get(foldName(item.name))}
            onReject={() => setRejecting(item)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            drawing="cairn"
            title="Nothing to review"
            message={`Routes that climbers suggest for ${guide.crag.name} wait here for you.`}
          >
            <Button
              variant="solid"
              label="Open the guidebook"
              onPress={() => navigation.navigate('ManageCrag', { cragId }, { pop: true })}
            />
          </EmptyState>
        }
      />
      {rejecting && <RejectSheet route={rejecting} onClose={() => setRejecting(null)} />}
    </Screen>
  );
}

export function RouteInboxScreen({ route }: StaticScreenProps<{ cragId: string }>) {
  return (
    <CragGate cragId={route.params.cragId} title={TITLE}>
      {(guide) => <Inbox guide={guide} />}
    </CragGate>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.gutter, paddingTop: 4, paddingBottom: SPACE.section },
});
