import type { StaticScreenProps } from '@react-navigation/native';
import { Screen } from '@/components/ui/Screen';

export function ClimbTab(_: StaticScreenProps<undefined>) {
  return (
    <Screen tab title="Climb">
      {null}
    </Screen>
  );
}
export const climbScreens = {};
