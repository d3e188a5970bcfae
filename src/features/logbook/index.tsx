import type { StaticScreenProps } from '@react-navigation/native';
import { Screen } from '@/components/ui/Screen';

export function LogbookTab(_: StaticScreenProps<undefined>) {
  return (
    <Screen tab title="Logbook">
      {null}
    </Screen>
  );
}
export function LogSheetHost() {
  return null;
}
