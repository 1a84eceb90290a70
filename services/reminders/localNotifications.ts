import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { LocalNotification, NotificationPermission } from '@/types/localNotifications';

const CHANNEL_ID = 'ticket-reminders';

// Without a handler, a notification that arrives while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Ticket reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function toPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export async function getSystemPermission(): Promise<NotificationPermission> {
  return toPermission(await Notifications.getPermissionsAsync());
}

export async function requestSystemPermission(): Promise<NotificationPermission> {
  // Android shows the permission prompt only after a channel exists.
  await createAndroidChannel();
  const { granted } = await Notifications.requestPermissionsAsync();
  return granted ? 'granted' : 'denied';
}

export async function replaceScheduledNotifications(
  notifications: LocalNotification[],
): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  if (notifications.length > 0) await createAndroidChannel();
  for (const { title, body, path, time } of notifications) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, data: { path } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: time,
        channelId: CHANNEL_ID,
      },
    });
  }
}

/** Calls openPath for each tapped notification, including the one that launched the app. */
export function subscribeToNotificationTaps(openPath: (path: string) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    const path = response?.notification.request.content.data?.path;
    if (typeof path !== 'string' || !path.startsWith('/')) return;
    Notifications.clearLastNotificationResponse();
    openPath(path);
  }

  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}
