import type { StaticScreenProps } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { Awaiting } from '@/components/shared/Awaiting';
import { CardList, Gutter, ListLabel } from '@/components/shared/CardList';
import { OfflineLine } from '@/components/shared/SyncStatus';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import type { CragDoc, CrewDoc, MembershipDoc } from '@/domain/documents';
import { isActiveSteward, type Team } from '@/domain/teams';
import { AbsentTeam } from './AbsentTeam';
import { useMyMembership, useRoster, useTeamDetails } from './api';
import { LeaveButton } from './LeaveButton';
import { JoinRequestRow, TeamMateRow } from './MemberRows';
import { MemberSheet } from './MemberSheet';
import { type RosterLine, rosterLines } from './rosterLines';
import { TeamSummary } from './TeamSummary';
import { WayIn } from './WayIn';
import { GATES } from './words';

/** A crag names its stewards to everyone. A crew names nobody. */
const publicMembers = (details: CragDoc | CrewDoc) =>
  'stewardIds' in details ? details.stewardIds.map((userId) => ({ userId, role: 'steward' as const })) : [];

function TeamRoster({
  team,
  details,
  mine,
}: {
  team: Team;
  details: CragDoc | CrewDoc;
  mine: MembershipDoc | null;
}) {
  const isMember = mine?.status === 'active';
  const canManage = isActiveSteward(mine ?? undefined);
  const members = useRoster(team, 'active', isMember);
  const requests = useRoster(team, 'requested', canManage);
  const [managed, setManaged] = useState<MembershipDoc>();
  const lines = useMemo(
    () => rosterLines(requests.data ?? [], members.data ?? publicMembers(details)),
    [requests.data, members.data, details],
  );
  const manage = (userId: string) => setManaged(members.data?.find((member) => member.userId === userId));

  function renderLine(line: RosterLine) {
    if (line.kind === 'heading') return <ListLabel>{line.title}</ListLabel>;
    // The key keeps a decision under way from passing to the next request in a recycled row.
    if (line.kind === 'request') return <JoinRequestRow key={line.key} request={line.request} />;
    return <TeamMateRow {...line.member} onManage={canManage ? manage : undefined} />;
  }

  return (
    <Screen
      title="Team"
      scroll={false}
      actions={isMember && <LeaveButton team={team} details={details} />}
      footer={!isMember && <WayIn team={team} gateMode={details.gateMode} mine={mine} />}
    >
      <CardList
        rows={lines}
        renderRow={renderLine}
        header={
          <Gutter>
            <OfflineLine />
            <TeamSummary
              team={team}
              details={details}
              memberCount={'memberCount' in details ? details.memberCount : members.data?.length}
              canManage={canManage}
            />
          </Gutter>
        }
        footer={
          isMember ? (
            !members.data && <Awaiting source={members} />
          ) : (
            <EmptyState
              drawing="crew"
              title={
                team.teamKind === 'crag' && lines.length === 0
                  ? 'This crag has no steward yet'
                  : 'Members see the whole team'
              }
              message={GATES[details.gateMode].meaning}
            />
          )
        }
      />
      {managed && canManage && <MemberSheet member={managed} onClose={() => setManaged(undefined)} />}
    </Screen>
  );
}

export function TeamScreen({ route: { params: team } }: StaticScreenProps<Team>) {
  const details = useTeamDetails(team);
  const mine = useMyMembership(team);
  if (!details.data || mine === undefined) return <AbsentTeam title="Team" team={team} source={details} />;
  // Keyed by role too, so that a sheet left open on stepping down does not return with a later promotion.
  return (
    <TeamRoster
      key={`${team.teamId} ${mine?.role === 'steward'}`}
      team={team}
      details={details.data}
      mine={mine}
    />
  );
}
