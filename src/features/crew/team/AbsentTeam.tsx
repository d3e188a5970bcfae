import { useNavigation } from '@react-navigation/native';
import { Awaiting } from '@/components/shared/Awaiting';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Bone, SkeletonRows } from '@/components/ui/Skeleton';
import type { Team } from '@/domain/teams';
import { RADIUS } from '@/lib/theme';
import type { useTeamDetails } from './api';

interface AbsentTeamProps {
  title: string;
  team: Team;
  source: ReturnType<typeof useTeamDetails>;
}

/** The screen of a team that is loading, out of reach or gone. */
export function AbsentTeam({ title, team, source }: AbsentTeamProps) {
  const navigation = useNavigation();
  return (
    <Screen title={title}>
      {source.data === null ? (
        <EmptyState
          drawing="signpost"
          title={`This ${team.teamKind} could not be found`}
          message="It may be gone, or its link may be incomplete."
        >
          <Button variant="solid" label="Find a crew" onPress={() => navigation.navigate('FindCrew')} />
        </EmptyState>
      ) : (
        <Awaiting source={source}>
          <Bone height={150} radius={RADIUS.card} />
          <SkeletonRows />
        </Awaiting>
      )}
    </Screen>
  );
}
