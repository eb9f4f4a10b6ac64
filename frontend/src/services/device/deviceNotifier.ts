import { sendIntent } from 'expo-linking';
import {
  addNotificationReceivedListener,
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationResponse,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationPermission, Notifier } from '../notifier';

const CHANNEL_ID = 'reminders';
/** From this Android version, an alarm can be an hour late unless "Alarms & reminders" is allowed. */
const EXACT_ALARM_SETTING_API_LEVEL = 31;

async function getPermission(): Promise<NotificationPermission> {
  if (Platform.OS === 'android') {
    // The channel must exist before the prompt. An existing channel keeps the importance that the builder chose.
    const channel = await setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Reminders',
      importance: AndroidImportance.HIGH,
    });
    if (channel?.importance === AndroidImportance.NONE) return 'denied';
  }
  const { status, canAskAgain } = await getPermissionsAsync();
  if (status === 'granted') return 'granted';
  // Android 13 reports status "denied" before the first prompt, so only canAskAgain tells the two apart.
  return canAskAgain ? 'requestable' : 'denied';
}

/** Returns the URL of `response`, and clears the stored response so that it opens only once. */
function consumeResponse(response: NotificationResponse | null): string | null {
  const url = response?.notification.request.content.data?.url;
  clearLastNotificationResponse();
  return typeof url === 'string' ? url : null;
}

export function createDeviceNotifier(): Notifier {
  // Without a handler, a notification that fires while the app is in the foreground is dropped.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  const hasExactAlarmSetting = Platform.OS === 'android' && Platform.Version >= EXACT_ALARM_SETTING_API_LEVEL;

  return {
    getPermission,

    async requestPermission() {
      if ((await getPermission()) === 'requestable') await requestPermissionsAsync();
      return getPermission();
    },

    async schedule(id, title, fireAt, { url, body }) {
      await scheduleNotificationAsync({
        identifier: id,
        // iOS lists a date trigger as a time interval, so `listPending` reads fireAt from the data.
        content: { title, body, sound: true, data: { url, fireAt: fireAt.toISOString() } },
        trigger: { type: SchedulableTriggerInputTypes.DATE, date: fireAt, channelId: CHANNEL_ID },
      });
    },

    cancel: cancelScheduledNotificationAsync,

    async listPending() {
      const requests = await getAllScheduledNotificationsAsync();
      return requests.map(({ identifier, content }) => ({ id: identifier, fireAt: String(content.data?.fireAt) }));
    },

    subscribeToDeliveries(listener) {
      const subscription = addNotificationReceivedListener(() => listener());
      return () => subscription.remove();
    },

    getInitialUrl: async () => consumeResponse(getLastNotificationResponse()),

    subscribe(listener) {
      const subscription = addNotificationResponseReceivedListener((response) => {
        const url = consumeResponse(response);
        if (url) listener(url);
      });
      return () => subscription.remove();
    },

    openExactAlarmSettings: hasExactAlarmSetting
      ? () => sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
      : null,
  };
}
