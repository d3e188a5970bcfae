import { Pill } from '@/components/ui/Pill';
import type { MembershipDoc } from '@/domain/documents';
import { isActiveSteward } from '@/domain/teams';
import { countOf } from '@/lib/format';
import { useJoinRequests } from '../team/roster/api';
import { ROLE_NAMES } from '../team/words';

export function StandingPill({ mine: { status, role } }: { mine: MembershipDoc }) {
  if (status === 'removed') return null;
  if (status === 'requested') return <Pill tone="warning" icon="hourglass-outline" label="Requested" />;
  return (
    <Pill
      tone="accent"
      icon={role === 'steward' ? 'shield-checkmark' : 'checkmark'}
      label={ROLE_NAMES[role]}
    />
  );
}

/** Tells a steward how many are waiting at the gate. */
export function RequestsPill({ mine }: { mine: MembershipDoc }) {
  const waiting = useJoinRequests(mine, isActiveSteward(mine))?.length;
  return waiting ? <Pill tone="warning" icon="person-add" label={countOf(waiting, 'request')} /> : null;
}
