import { StorageScreen } from './StorageScreen';

export { OfflineHost } from './OfflineHost';

export const offlineScreens = { OfflineStorage: { screen: StorageScreen, linking: 'settings/storage' } };
