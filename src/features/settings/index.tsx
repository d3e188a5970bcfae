import type { StaticScreenProps } from '@react-navigation/native';
import { Screen } from '@/components/ui/Screen';

function SettingsHome(_: StaticScreenProps<undefined>) {
  return <Screen title="Settings">{null}</Screen>;
}
export const settingsScreens = { Settings: { screen: SettingsHome, linking: 'settings' } };
export function AlertsHost() {
  return null;
}
