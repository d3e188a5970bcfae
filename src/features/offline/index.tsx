import type { StaticScreenProps } from '@react-navigation/native';
import { Screen } from '@/components/ui/Screen';

function StorageScreen(_: StaticScreenProps<undefined>) {
  return <Screen title="Offline storage">{null}</Screen>;
}
export const offlineScreens = { OfflineStorage: StorageScreen };
export function OfflineHost() {
  return null;
}
