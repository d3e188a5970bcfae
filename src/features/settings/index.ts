import { CreditsScreen } from './CreditsScreen';
import { DeletionScreen } from './DeletionScreen';
import { FeedbackFormScreen } from './FeedbackFormScreen';
import { SettingsHome } from './SettingsHome';

export { AlertsHost } from './alerts/AlertsHost';
export { usePushFarewell } from './push/usePushFarewell';

export const settingsScreens = {
  Settings: { screen: SettingsHome, linking: 'settings' },
  Feedback: { screen: FeedbackFormScreen, linking: 'settings/feedback' },
  About: { screen: CreditsScreen, linking: 'settings/about' },
  DeleteAccount: { screen: DeletionScreen, linking: 'settings/delete-account' },
};
