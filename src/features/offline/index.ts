import { StorageScreen } from './StorageScreen';

export { OfflineHost } from './OfflineHost';
export { useKeeping } from './useKeeping';

export const offlineScreens = { OfflineStorage: { screen: StorageScreen, linking: 'settings/storage' } };
