import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { ScrollView } from 'react-native';
import { COVER_HEIGHT } from '@/components/shared/CoverHeading';
import { FloatingBar, useFloatingBar } from '@/components/shared/FloatingBar';
import { EmptyState } from '@/components/ui/EmptyState';
import { RoundButton } from '@/components/ui/RoundButton';
import { Screen } from '@/components/ui/Screen';
import type { MembershipDoc } from '@/domain/documents';
import { type CrewFacts, isActiveSteward } from '@/domain/teams';
import { crewTeam } from './api';
import { CrewHeading } from './components/CrewHeading';
import { CrewInvite } from './components/CrewInvite';
import { CrewFeed } from './feed/CrewFeed';
import { AbsentTeam } from './team/AbsentTeam';
import { useCrew, useMyMembership } from './team/api';
import { LeaveButton } from './team/LeaveButton';
import { WayIn } from './team/WayIn';

interface PageProps {
  crew: CrewFacts;
  mine: MembershipDoc | null;
}

function MembersPage({ crew, mine }: PageProps) {
  const navigation = useNavigation();
  const bar = useFloatingBar(COVER_HEIGHT);
  const crewIds = useMemo(() => [crew.id], [crew.id]);
  return (
    <Screen scroll={false}>
      <FloatingBar title={crew.name} solid={bar.solid}>
        {/* Once the bar holds the crew's name, a narrow phone has room for one button. */}
        {!bar.solid && <LeaveButton team={crewTeam(crew.id)} details={crew} />}
        {!bar.solid && isActiveSteward(mine) && (
          <RoundButton
            variant="floating"
            icon="create-outline"
            label="Edit crew"
            onPress={() => navigation.navigate('EditCrew', { crewId: crew.id })}
          />
        )}
        <CrewInvite crew={crew} />
      </FloatingBar>
      <CrewFeed crewIds={crewIds} onScroll={bar.onScroll} header={<CrewHeading crew={crew} mine={mine} />} />
    </Screen>
  );
}

function VisitorsPage({ crew, mine }: PageProps) {
  const bar = useFloatingBar(COVER_HEIGHT);
  return (
    <Screen scroll={false} footer={<WayIn team={crewTeam(crew.id)} gateMode={crew.gateMode} mine={mine} />}>
      <FloatingBar title={crew.name} solid={bar.solid}>
        <CrewInvite crew={crew} />
      </FloatingBar>
      <ScrollView scrollEventThrottle={50} onScroll={bar.onScroll}>
        <CrewHeading crew={crew} mine={mine} />
        <EmptyState
          drawing="crew"
          title="The feed is for members"
          message="Members see the route, style and date of each other’s climbs. Notes stay private."
        />
      </ScrollView>
    </Screen>
  );
}

export function CrewPageScreen({ route }: StaticScreenProps<{ crewId: string }>) {
  const team = crewTeam(route.params.crewId);
  const crew = useCrew(team.teamId);
  const mine = useMyMembership(team);
  if (!crew.data || mine === undefined) return <AbsentTeam title="Crew" team={team} source={crew} />;
  const Page = mine?.status === 'active' ? MembersPage : VisitorsPage;
  return <Page crew={crew.data} mine={mine} />;
}
