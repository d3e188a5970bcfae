import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { ClimberLine } from '@/components/shared/ClimberLine';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { RoundButton } from '@/components/ui/RoundButton';
import { Row } from '@/components/ui/Stack';
import type { MembershipDoc } from '@/domain/documents';
import type { Role } from '@/domain/teams';
import { formatAgo, joinFacts } from '@/lib/format';
import { useNow } from '@/lib/useNow';
import { useClimber } from '@/store/climbers';
import { showFailure } from '@/store/toast';
import { useTeamChange } from './api';
import { ROLE_NAMES } from './words';

interface TeamMateRowProps {
  userId: string;
  role: Role;
  /** Given to stewards. */
  onManage?: (userId: string) => void;
}

export const TeamMateRow = memo(function TeamMateRow({ userId, role, onManage }: TeamMateRowProps) {
  const climber = useClimber(userId);
  return (
    <Card testID="member-row" style={styles.member}>
      <ClimberLine
        userId={userId}
        size={44}
        detail={joinFacts(ROLE_NAMES[role], climber && `Level ${climber.level}`)}
        end={
          onManage && (
            <RoundButton
              variant="soft"
              icon="ellipsis-horizontal"
              label={`Manage ${climber?.displayName ?? 'this member'}`}
              onPress={() => onManage(userId)}
            />
          )
        }
      />
    </Card>
  );
});

export function JoinRequestRow({ request }: { request: MembershipDoc }) {
  const { userId, createdAt, needsApproval } = request;
  const climber = useClimber(userId);
  const { mutateAsync, isPending, variables } = useTeamChange(request);
  const decision = (action: 'approve' | 'refuse', label: string) => ({
    label,
    'aria-label': `${label} ${climber?.displayName ?? 'this request'}`,
    busy: isPending && variables.action === action,
    disabled: isPending && variables.action !== action,
    style: styles.decision,
    onPress: () => mutateAsync({ action, userId }).catch(showFailure),
  });
  const detail = joinFacts(
    `Asked ${formatAgo(createdAt, useNow())}`,
    climber && `Level ${climber.level}`,
    needsApproval && 'Removed before',
  );
  return (
    <Card testID="request-row" gap={12}>
      <ClimberLine userId={userId} size={44} detail={detail} />
      <Row wrap>
        <Button {...decision('refuse', 'Refuse')} />
        <Button variant="solid" icon="checkmark" {...decision('approve', 'Approve')} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  member: { paddingVertical: 10 },
  decision: { flexGrow: 1 },
});
