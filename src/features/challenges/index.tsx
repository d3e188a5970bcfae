import type { StaticScreenProps } from '@react-navigation/native';
import { Screen } from '@/components/ui/Screen';

export function ChallengesHome(_: StaticScreenProps<undefined>) {
  return (
    <Screen tab title="Challenges">
      {null}
    </Screen>
  );
}
export const challengeScreens = {};
