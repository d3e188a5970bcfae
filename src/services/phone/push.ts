import * as Notifications from 'expo-notifications';
import type { PushMessage, PushService } from '../ports';

function messageOf({ request: { content } }: Notifications.Notification, tapped: boolean): PushMessage {
  return { title: content.title ?? '', body: content.body ?? '', data: content.data, tapped };
}

export const phonePush: PushService = {
  async register() {
    // Android asks for permission only once a channel exists. On iOS this does nothing.
    await Notifications.setNotificationChannelAsync('activity', {
      name: 'Crews and crags',
      importance: Notifications.AndroidImportance.DEFAULT,
    });
    if (!(await Notifications.requestPermissionsAsync()).granted) return null;
    return String((await Notifications.getDevicePushTokenAsync()).data);
  },

  onMessage(handler) {
    function onTap({ notification }: Notifications.NotificationResponse) {
      Notifications.clearLastNotificationResponse();
      handler(messageOf(notification, true));
    }
    const launchedBy = Notifications.getLastNotificationResponse();
    if (launchedBy) onTap(launchedBy);
    const subscriptions = [
      Notifications.addNotificationReceivedListener((notification) =>
        handler(messageOf(notification, false)),
      ),
      Notifications.addNotificationResponseReceivedListener(onTap),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },

  unregister: () => Notifications.unregisterForNotificationsAsync(),
};
