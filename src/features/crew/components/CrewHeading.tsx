import { useNavigation } from '@react-navigation/native';
import { CrewEmblem } from '@/components/art/Badges';
import { COVER_BADGE_SIZE, CoverHeading } from '@/components/shared/CoverHeading';
import { OfflineLine } from '@/components/shared/SyncStatus';
import { GroupRow, RowGroup } from '@/components/ui/RowGroup';
import type { MembershipDoc } from '@/domain/documents';
import type { CrewFacts } from '@/domain/teams';
import { countOf, joinWholeFacts } from '@/lib/format';
import { crewTeam, useCragFacts } from '../api';
import { GATES } from '../team/words';
import { CrewPortrait } from './CrewPortrait';
import { RequestsPill, StandingPill } from './MembershipPills';

export function CrewHeading({ crew, mine }: { crew: CrewFacts; mine: MembershipDoc | null }) {
  const navigation = useNavigation();
  const { id, name, cragId, memberCount, gateMode } = crew;
  const cragName = useCragFacts(cragId)?.name;
  const isMember = mine?.status === 'active';
  return (
    <CoverHeading
      cover={<CrewPortrait crewId={id} isMember={isMember} figureHeight={156} ground={40} />}
      badge={<CrewEmblem seed={id} size={COVER_BADGE_SIZE} />}
      status={mine && <StandingPill mine={mine} />}
      title={name}
      subtitle={joinWholeFacts(countOf(memberCount, 'member'), GATES[gateMode].name)}
    >
      <OfflineLine />
      {(isMember || cragId) && (
        <RowGroup>
          {isMember && (
            <GroupRow
              icon="people"
              title={mine.role === 'steward' ? 'Members and gate' : 'Members'}
              onPress={() => navigation.navigate('Team', crewTeam(id))}
            >
              <RequestsPill mine={mine} />
            </GroupRow>
          )}
          {cragId && (
            <GroupRow
              icon="location"
              title="Home crag"
              detail={cragName}
              onPress={() => navigation.navigate('Crag', { cragId })}
            />
          )}
        </RowGroup>
      )}
    </CoverHeading>
  );
}
