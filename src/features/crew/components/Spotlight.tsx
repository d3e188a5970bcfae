import { CommonActions, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { BesidePicture } from '@/components/shared/BesidePicture';
import { CardList, Gutter } from '@/components/shared/CardList';
import { ClimberLine } from '@/components/shared/ClimberLine';
import { CragPhoto } from '@/components/shared/CragPhoto';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState, FailureState } from '@/components/ui/EmptyState';
import { RoundButton } from '@/components/ui/RoundButton';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Txt } from '@/components/ui/Txt';
import { RADIUS } from '@/lib/theme';
import { useAccount } from '@/services/context';
import { useClimber } from '@/store/climbers';
import { useCragFacts, useCrewsAt, useSharedCrew } from '../api';
import { CrewFeed } from '../feed/CrewFeed';
import { useCrew } from '../team/api';
import { CrewRow } from './CrewRow';

/** Leads from what the tab is narrowed to back to the whole of it. */
function ShowAllButton() {
  const navigation = useNavigation();
  const showAll = () => navigation.dispatch(CommonActions.replaceParams({}));
  return <RoundButton variant="soft" icon="close" label="Show all my crews" onPress={showAll} />;
}

function StrangerNote({ climberId }: { climberId: string }) {
  const name = useClimber(climberId)?.displayName ?? 'that climber';
  if (climberId === useAccount().userId) return null;
  return <Banner icon="people-outline" message={`You don’t share a crew with ${name} yet.`} />;
}

export function CrewsOfCrag({ cragId, strangerId }: { cragId: string; strangerId?: string }) {
  const navigation = useNavigation();
  const crag = useCragFacts(cragId);
  const { data, error, refetch } = useCrewsAt([cragId]);

  function renderEnd() {
    if (!data)
      return error ? <FailureState error={error} onRetry={refetch} /> : <SkeletonRows count={3} lead={64} />;
    const start = {
      icon: 'add',
      label: 'Start a crew here',
      onPress: () => navigation.navigate('NewCrew', { cragId }),
    } as const;
    if (data.length > 0) return <Button variant="plain" {...start} />;
    return (
      <EmptyState drawing="crew" title="No crew calls this crag home yet">
        <Button variant="solid" {...start} />
      </EmptyState>
    );
  }

  return (
    <CardList
      rows={(data ?? []).map((crew) => ({ key: crew.id, crew }))}
      inSight={6}
      renderRow={({ crew }) => <CrewRow crew={crew} />}
      header={
        <Gutter>
          <Card testID="spotlight">
            <BesidePicture
              picture={<CragPhoto crag={crag ?? { id: cragId }} style={styles.picture} />}
              end={<ShowAllButton />}
            >
              <Txt role="heading" aria-level={2} variant="strong" numberOfLines={3}>
                Crews at {crag?.name ?? 'this crag'}
              </Txt>
            </BesidePicture>
          </Card>
          {strangerId && <StrangerNote climberId={strangerId} />}
        </Gutter>
      }
      footer={renderEnd()}
    />
  );
}

function CrewMateFeed({ climberId, crewId }: { climberId: string; crewId: string }) {
  const crew = useCrew(crewId).data;
  return (
    <CrewFeed
      crewIds={useMemo(() => [crewId], [crewId])}
      climberId={climberId}
      header={
        <Gutter>
          <Card testID="spotlight">
            <ClimberLine
              userId={climberId}
              size={52}
              end={<ShowAllButton />}
              detail={crew ? `Climbs with ${crew.name}` : undefined}
            />
          </Card>
        </Gutter>
      }
    />
  );
}

interface ClimberSpotlightProps {
  climberId: string;
  cragId: string;
  myCrewIds: readonly string[];
}

/** A climber's activity where the viewer shares a crew with them, and otherwise the crews of the crag. */
export function ClimberSpotlight({ climberId, cragId, myCrewIds }: ClimberSpotlightProps) {
  const { data: crewId, error, refetch } = useSharedCrew(climberId, myCrewIds);
  if (crewId) return <CrewMateFeed climberId={climberId} crewId={crewId} />;
  if (crewId === null) return <CrewsOfCrag cragId={cragId} strangerId={climberId} />;
  return <Gutter>{error ? <FailureState error={error} onRetry={refetch} /> : <SkeletonRows />}</Gutter>;
}

const styles = StyleSheet.create({
  picture: { width: 52, height: 52, borderRadius: RADIUS.control },
});
