import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/ui/Button';
import { Pinned } from '@/components/ui/Txt';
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

const LAST_MEMBER_QUESTION = {
  title: 'Dissolve this crew?',
  message: 'You are its only member, so leaving ends it. Your logbook stays as it is.',
  yes: 'Dissolve',
  destructive: true,
};

export function LeaveButton({
  team,
  details,
}: {
  team: Team;
  details: { name: string; memberCount?: number };
}) {
  const navigation = useNavigation();
  const { name, memberCount } = details;
  const { mutateAsync, isPending } = useTeamChange(team);

  async function dissolve() {
    if (!(await ask(LAST_MEMBER_QUESTION))) return;
    await mutateAsync({ action: 'dissolve' }).then(() => {
      navigation.navigate('Tabs', { screen: 'Crew' }, { pop: true });
      showToast({ message: `You dissolved ${name}` });
    }, showFailure);
  }

  async function leave() {
    if (!(await ask({ ...QUESTIONS[team.teamKind], yes: 'Leave', destructive: true }))) return;
    await mutateAsync({ action: 'leave' }).then(
      () => showToast({ message: `You left ${name}` }),
      showFailure,
    );
  }

  return (
    <Pinned as="header">
      <Button
        label="Leave"
        busy={isPending}
        style={useStyles().button}
        onPress={memberCount === 1 ? dissolve : leave}
      />
    </Pinned>
  );
}

const useStyles = themedStyles((colors) => ({
  button: { borderRadius: RADIUS.pill, backgroundColor: colors.card, boxShadow: SHADOW.card },
}));
