import { StyleSheet } from 'react-native';
import { CrewEmblem } from '@/components/art/Badges';
import { BesidePicture } from '@/components/shared/BesidePicture';
import { CragPhoto } from '@/components/shared/CragPhoto';
import { FailureBanner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Txt } from '@/components/ui/Txt';
import type { GuideCrag } from '@/domain/guide';
import type { CrewFacts, Team } from '@/domain/teams';
import { countOf, joinWholeFacts } from '@/lib/format';
import { RADIUS } from '@/lib/theme';
import { useTeamChange } from './api';
import { GateChoice } from './GateChoice';
import { GATES } from './words';

const PICTURE_SIZE = 60;

interface TeamSummaryProps {
  team: Team;
  details: GuideCrag | CrewFacts;
  memberCount: number | undefined;
  canManage: boolean;
}

export function TeamSummary({ team, details, memberCount, canManage }: TeamSummaryProps) {
  const { mutate, isPending, variables, error } = useTeamChange(team);
  const askedGate = variables?.action === 'setGate' ? variables.gateMode : details.gateMode;
  const chosenGate = isPending ? askedGate : details.gateMode;
  return (
    <Card gap={12}>
      <BesidePicture
        picture={
          'heroPhotoKey' in details ? (
            <CragPhoto crag={details} style={styles.picture} />
          ) : (
            <CrewEmblem seed={details.id} size={PICTURE_SIZE} />
          )
        }
      >
        <Txt variant="section" numberOfLines={3}>
          {details.name}
        </Txt>
        <Txt variant="small">
          {joinWholeFacts(
            memberCount !== undefined && countOf(memberCount, 'member'),
            GATES[details.gateMode].name,
          )}
        </Txt>
      </BesidePicture>
      {canManage && (
        <GateChoice value={chosenGate} onChange={(gateMode) => mutate({ action: 'setGate', gateMode })} />
      )}
      {askedGate !== details.gateMode && <FailureBanner error={error} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: { width: PICTURE_SIZE, height: PICTURE_SIZE, borderRadius: RADIUS.control },
});
