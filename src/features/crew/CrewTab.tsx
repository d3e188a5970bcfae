import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { sortBy } from 'es-toolkit/array';
import { useMemo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Awaiting } from '@/components/shared/Awaiting';
import { Gutter } from '@/components/shared/CardList';
import { OfflineLine } from '@/components/shared/SyncStatus';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { RoundButton } from '@/components/ui/RoundButton';
import { Screen } from '@/components/ui/Screen';
import { Bone, SkeletonRows } from '@/components/ui/Skeleton';
import { Pinned } from '@/components/ui/Txt';
import type { MembershipDoc } from '@/domain/documents';
import { RADIUS, SPACE } from '@/lib/theme';
import { CrewResults } from './components/CrewResults';
import { MyCrews } from './components/MyCrews';
import { ClimberSpotlight, CrewsOfCrag } from './components/Spotlight';
import { CrewFeed } from './feed/CrewFeed';
import { activeCrewIds, useMyMemberships } from './team/api';

/** Narrows the tab to a crag's crews, or to a climber who was seen there. */
type Focus = { cragId?: string; climberId?: string };

function WithoutCrew({ requests }: { requests: MembershipDoc[] }) {
  const navigation = useNavigation();
  return (
    <ScrollView contentContainerStyle={styles.page}>
      {requests.length > 0 && <MyCrews memberships={requests} />}
      <Gutter>
        <EmptyState
          drawing="crew"
          title={requests.length > 0 ? 'Waiting for a steward' : 'Climb with a crew'}
          message="Once you’re in, you see what your friends send and what they’re working on."
        >
          <Button
            variant="solid"
            icon="search"
            label="Find a crew"
            onPress={() => navigation.navigate('FindCrew')}
          />
          <Button icon="add" label="Start a crew" onPress={() => navigation.navigate('NewCrew')} />
        </EmptyState>
        <CrewResults text="" empty={null} />
      </Gutter>
    </ScrollView>
  );
}

function Crews({ memberships, cragId, climberId }: Focus & { memberships: MembershipDoc[] }) {
  const mine = useMemo(
    () =>
      sortBy(
        memberships.filter(({ teamKind, status }) => teamKind === 'crew' && status !== 'removed'),
        ['status', 'createdAt'],
      ),
    [memberships],
  );
  const crewIds = useMemo(() => activeCrewIds(mine), [mine]);

  if (cragId && climberId)
    return <ClimberSpotlight climberId={climberId} cragId={cragId} myCrewIds={crewIds} />;
  if (cragId) return <CrewsOfCrag cragId={cragId} />;
  if (crewIds.length === 0) return <WithoutCrew requests={mine} />;
  return <CrewFeed crewIds={crewIds} header={<MyCrews memberships={mine} />} />;
}

export function CrewTab({ route }: StaticScreenProps<(Focus & { routeId?: string }) | undefined>) {
  const navigation = useNavigation();
  const memberships = useMyMemberships();
  const { cragId, climberId, routeId } = route.params ?? {};
  return (
    <Screen
      tab
      title="Crew"
      scroll={false}
      actions={
        <>
          <RoundButton icon="search" label="Search crews" onPress={() => navigation.navigate('FindCrew')} />
          <RoundButton icon="add" label="New crew" onPress={() => navigation.navigate('NewCrew')} />
        </>
      }
    >
      <Pinned as="header">
        <Gutter>
          {cragId && routeId && (
            <Button
              variant="link"
              icon="chevron-back"
              label="Return to the route"
              style={styles.wayBack}
              onPress={() => navigation.navigate('Route', { cragId, routeId })}
            />
          )}
          <OfflineLine />
        </Gutter>
      </Pinned>
      {memberships.data ? (
        <Crews
          key={`${cragId} ${climberId}`}
          memberships={memberships.data}
          cragId={cragId}
          climberId={climberId}
        />
      ) : (
        <ScrollView>
          <Gutter>
            <Awaiting source={memberships}>
              <Bone height={194} radius={RADIUS.card} />
              <SkeletonRows count={4} />
            </Awaiting>
          </Gutter>
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  wayBack: { alignSelf: 'flex-start', gap: 2 },
  page: { paddingBottom: SPACE.section },
});
