import type { StaticScreenProps } from '@react-navigation/native';
import { Screen } from '@/components/ui/Screen';

export function CharacterTab(_: StaticScreenProps<undefined>) {
  return (
    <Screen tab title="Character">
      {null}
    </Screen>
  );
}
export const characterScreens = {};
export function RewardHost() {
  return null;
}
