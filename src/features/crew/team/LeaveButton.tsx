import { Button } from '@/components/ui/Button';
import type { Team } from '@/domain/teams';
import { RADIUS, SHADOW, themedStyles } from '@/lib/theme';
import { ask } from '@/store/question';
import { showFailure, showToast } from '@/store/toast';
import { useTeamChange } from './api';

const QUESTIONS = {
  crew: {
    title: 'Leave this crew?',
    message: 'You will no longer see its feed, and your climbs are taken out of it.',
  },
  crag: {
    title: 'Leave this team?',
    message: 'You give up your role here. You can still see the crag and log its routes.',
  },
};

export function LeaveButton({ team, name }: { team: Team; name: string }) {
  const { mutateAsync, isPending } = useTeamChange(team);
  async function leave() {
    if (!(await ask({ ...QUESTIONS[team.teamKind], yes: 'Leave', destructive: true }))) return;
    await mutateAsync({ action: 'leave' }).then(
      () => showToast({ message: `You left ${name}` }),
      showFailure,
    );
  }
  return <Button label="Leave" busy={isPending} style={useStyles().button} onPress={leave} />;
}

const useStyles = themedStyles((colors) => ({
  button: { borderRadius: RADIUS.pill, backgroundColor: colors.card, boxShadow: SHADOW.card },
}));
