import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { CrewEmblem } from '@/components/art/Badges';
import { BesidePicture } from '@/components/shared/BesidePicture';
import { TappableCard } from '@/components/ui/Card';
import { RowChevron } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { Column, Row } from '@/components/ui/Stack';
import { Txt } from '@/components/ui/Txt';
import type { CrewFacts } from '@/domain/teams';
import { countOf, joinFacts } from '@/lib/format';
import { useAccount } from '@/services/context';
import { crewTeam, noteCrew, useCragFacts } from '../api';
import { useMyMembership } from '../team/api';
import { GATES } from '../team/words';
import { StandingPill } from './MembershipPills';

export const CrewRow = memo(function CrewRow({ crew }: { crew: CrewFacts }) {
  const { id, name, cragId, memberCount, gateMode } = crew;
  const account = useAccount();
  const navigation = useNavigation();
  const mine = useMyMembership(crewTeam(id));
  const gate = GATES[gateMode];
  function open() {
    noteCrew(account, crew);
    navigation.navigate('CrewPage', { crewId: id });
  }
  return (
    <TappableCard testID="crew-row" onPress={open}>
      <BesidePicture picture={<CrewEmblem seed={id} size={64} />} end={<RowChevron />}>
        <Column gap={2}>
          <Txt variant="strong" numberOfLines={2}>
            {name}
          </Txt>
          <Txt variant="small" numberOfLines={2}>
            {joinFacts(countOf(memberCount, 'member'), useCragFacts(cragId)?.name)}
          </Txt>
          <Row>
            {mine && mine.status !== 'removed' ? (
              <StandingPill mine={mine} />
            ) : (
              <Pill tone="quiet" icon={gate.icon} label={gate.name} />
            )}
          </Row>
        </Column>
      </BesidePicture>
    </TappableCard>
  );
});
