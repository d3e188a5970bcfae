import type { StaticScreenProps } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { Awaiting } from '@/components/shared/Awaiting';
import { CardList, Gutter, ListLabel } from '@/components/shared/CardList';
import { OfflineLine } from '@/components/shared/SyncStatus';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import type { MembershipDoc } from '@/domain/documents';
import type { GuideCrag } from '@/domain/guide';
import { type CrewFacts, isActiveSteward, type Team } from '@/domain/teams';
import { AbsentTeam } from './AbsentTeam';
import { useMyMembership, useTeamDetails } from './api';
import { LeaveButton } from './LeaveButton';
import { JoinRequestRow, TeamMateRow } from './MemberRows';
import { MemberSheet } from './MemberSheet';
import { useJoinRequests, usePortraitMembers, useTeamMates } from './roster/api';
import { firstLines, type RosterLine, rosterLines } from './roster/lines';
import { TeamSummary } from './TeamSummary';
import { WayIn } from './WayIn';
import { GATES } from './words';

/** A crag names its stewards to everyone. A crew names nobody. */
const publicMembers = (details: GuideCrag | CrewFacts) =>
  'stewardIds' in details ? details.stewardIds.map((userId) => ({ userId, role: 'steward' as const })) : [];

function TeamRoster({
  team,
  details,
  mine,
}: {
  team: Team;
  details: GuideCrag | CrewFacts;
  mine: MembershipDoc | null;
}) {
  const isMember = mine?.status === 'active';
  const canManage = isActiveSteward(mine);
  const members = useTeamMates(team, isMember);
  const firstFew = usePortraitMembers(team.teamId, isMember && team.teamKind === 'crew' && !members.data);
  const requests = useJoinRequests(team, canManage);
  const [managedId, manage] = useState<string>();
  const lines = useMemo(
    () =>
      members.data || !firstFew
        ? rosterLines(requests ?? [], members.data ?? publicMembers(details), members.hasMore)
        : firstLines(firstFew),
    [requests, members.data, members.hasMore, firstFew, details],
  );
  const wholeRoster = members.hasMore ? undefined : members.data;
  const managed = (members.data ?? firstFew)?.find(({ userId }) => userId === managedId);
  // Otherwise the sheet of someone who has left would open again on their return.
  if (managedId && !managed) manage(undefined);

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
        inSight={8}
        renderRow={renderLine}
        onEndReached={members.showMore}
        // A page that arrives late mounts a screenful of avatars in one frame.
        onEndReachedThreshold={1.5}
        header={
          <Gutter>
            <OfflineLine />
            <TeamSummary
              team={team}
              details={details}
              memberCount={'memberCount' in details ? details.memberCount : wholeRoster?.length}
              canManage={canManage}
            />
          </Gutter>
        }
        footer={
          isMember ? (
            !wholeRoster && <Awaiting source={members} partly={lines.length > 0} />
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
      {managed && canManage && <MemberSheet member={managed} onClose={() => manage(undefined)} />}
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
