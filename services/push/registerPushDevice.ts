import { getDevicePushTokenAsync } from 'expo-notifications';
import { Platform } from 'react-native';

import { apiClient, getResponseData } from '@/services/api/client';

/** Returns null in a build without push credentials. */
async function findDeviceToken(): Promise<string | null> {
  try {
    return (await getDevicePushTokenAsync()).data;
  } catch {
    return null;
  }
}

/**
 * Returns whether the server will push to this device. Without a token, registering still stops the
 * server from e-mailing the reminders that this device schedules.
 */
export async function registerPushDevice(): Promise<boolean> {
  const deviceToken = await findDeviceToken();
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  const { isRegistered } = await getResponseData(
    apiClient.PUT('/me/push-device', {
      body: { deviceToken, platform, schedulesLocalReminders: true },
    }),
  );
  return isRegistered;
}
