import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type {
  LocalNotification,
  NotificationPermission,
  NotificationScheduler,
  NotificationTap,
} from '../deviceServices';

const REMINDER_CHANNEL_ID = 'reminders';
// The server addresses its pushes to this channel.
const MATCH_CHANNEL_ID = 'matches';

// `status` is not used: Android 13 and later report `denied` before the first prompt.
function readPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

function readTap(response: Notifications.NotificationResponse): NotificationTap {
  const tenderId = response.notification.request.content.data?.tenderId;
  return { tenderId: typeof tenderId === 'string' ? tenderId : null };
}

// The fire time is read from `data`, because iOS reports a date trigger as a relative interval.
function readNotification({
  identifier,
  content,
}: Notifications.NotificationRequest): LocalNotification {
  return {
    id: identifier,
    tenderId: String(content.data?.tenderId),
    title: content.title ?? '',
    body: content.body ?? '',
    fireTime: Number(content.data?.fireTime),
  };
}

export function createNotificationScheduler(): NotificationScheduler {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => readPermission(await Notifications.getPermissionsAsync()),

    requestPermission: async () => readPermission(await Notifications.requestPermissionsAsync()),

    async configureChannels(names) {
      if (Platform.OS !== 'android') return;
      await Notifications.setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
        name: names.reminders,
        importance: Notifications.AndroidImportance.HIGH,
      });
      await Notifications.setNotificationChannelAsync(MATCH_CHANNEL_ID, {
        name: names.matches,
        importance: Notifications.AndroidImportance.DEFAULT,
      });
    },

    async listNotifications() {
      return (await Notifications.getAllScheduledNotificationsAsync()).map(readNotification);
    },

    async scheduleNotification({ id, tenderId, title, body, fireTime }) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { tenderId, fireTime } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: fireTime,
          channelId: REMINDER_CHANNEL_ID,
        },
      });
    },

    cancelNotification: Notifications.cancelScheduledNotificationAsync,

    dismissDeliveredNotifications: Notifications.dismissAllNotificationsAsync,

    async getPushRegistration() {
      const { data } = await Notifications.getDevicePushTokenAsync();
      return { token: String(data), platform: Platform.OS === 'ios' ? 'ios' : 'android' };
    },

    takeLaunchTap() {
      const response = Notifications.getLastNotificationResponse();
      Notifications.clearLastNotificationResponse();
      return response ? readTap(response) : null;
    },

    subscribeToTaps(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener((response) => {
        Notifications.clearLastNotificationResponse();
        listener(readTap(response));
      });
      return () => subscription.remove();
    },
  };
}
