import { format } from 'date-fns/format';
import { ClimberLine } from '@/components/shared/ClimberLine';
import { FailureBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { Txt } from '@/components/ui/Txt';
import type { MembershipDoc } from '@/domain/documents';
import { useAccount } from '@/services/context';
import { ask } from '@/store/question';
import { useTeamChange } from './api';

const POWERS = {
  crew: 'Stewards approve requests, give roles, remove members, set the gate and edit the crew.',
  crag: 'Stewards edit the guidebook, review new routes, post notices and manage this team.',
};

const STEPPING_DOWN = {
  title: 'Step down?',
  message: 'Only another steward can make you one again.',
  yes: 'Step down',
  destructive: true,
};
const REMOVING = {
  title: 'Remove this member?',
  message: 'They lose their place at once, and need a steward’s approval to come back.',
  yes: 'Remove',
  destructive: true,
};

export function MemberSheet({ member, onClose }: { member: MembershipDoc; onClose(): void }) {
  const { userId, role, teamKind, createdAt } = member;
  const isMe = userId === useAccount().userId;
  const { mutate, isPending, variables, error } = useTeamChange(member);
  const otherRole = role === 'steward' ? 'member' : 'steward';
  // Its answer may still be lost, and trying again would then undo it.
  const hasLanded = variables?.action === 'setRole' && variables.role === role;
  const detail = `Joined in ${format(createdAt, 'MMM yyyy')}`;

  async function changeRole() {
    if (isMe && !(await ask(STEPPING_DOWN))) return;
    mutate({ action: 'setRole', userId, role: otherRole }, { onSuccess: onClose });
  }
  async function remove() {
    if (await ask(REMOVING)) mutate({ action: 'remove', userId }, { onSuccess: onClose });
  }

  return (
    <Sheet
      title="Manage member"
      onClose={onClose}
      heading={<ClimberLine userId={userId} size={52} detail={detail} />}
    >
      <Txt color="muted">{POWERS[teamKind]}</Txt>
      <Column>
        {!hasLanded && <FailureBanner error={error} />}
        <Button
          icon={role === 'steward' ? 'person-outline' : 'shield-checkmark-outline'}
          label={isMe ? 'Step down' : `Make ${otherRole}`}
          busy={isPending && variables.action === 'setRole'}
          onPress={changeRole}
        />
        {!isMe && (
          <Button
            variant="danger"
            icon="person-remove-outline"
            label="Remove member"
            busy={isPending && variables.action === 'remove'}
            onPress={remove}
          />
        )}
      </Column>
    </Sheet>
  );
}
