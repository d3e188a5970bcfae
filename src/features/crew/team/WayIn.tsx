import { Banner, FailureBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { type GateMode, standingAfter, type Team, type TeamStanding } from '@/domain/teams';
import { useTeamChange } from './api';

interface WayInProps {
  team: Team;
  gateMode: GateMode;
  mine: TeamStanding | null;
}

/** The footer for someone who is not a member: join, ask to, or take the request back. */
export function WayIn({ team, gateMode, mine }: WayInProps) {
  const { mutate, isPending, variables, error } = useTeamChange(team);
  const walksIn = standingAfter({ action: 'join' }, mine ?? undefined, gateMode)?.status === 'active';
  const isRequested = mine?.status === 'requested';
  const hasLanded = variables?.action === (isRequested ? 'join' : 'leave');
  return (
    <>
      {!hasLanded && <FailureBanner error={error} />}
      {isRequested ? (
        <>
          <Banner
            tone="warning"
            icon="hourglass-outline"
            title="Requested"
            message="You’re in as soon as a steward approves."
          />
          <Button label="Withdraw request" busy={isPending} onPress={() => mutate({ action: 'leave' })} />
        </>
      ) : (
        <>
          {mine?.status === 'removed' && (
            <Banner
              icon="information-circle-outline"
              message="A steward removed you, so joining again needs approval."
            />
          )}
          <Button
            variant="main"
            label={walksIn ? 'Join' : 'Request to join'}
            busy={isPending}
            onPress={() => mutate({ action: 'join' })}
          />
        </>
      )}
    </>
  );
}
