import { getDevicePushTokenAsync } from 'expo-notifications';
import { Platform } from 'react-native';

import { apiClient, getResponseData } from '@/services/api/client';

/** Returns whether the server will push to this device. */
export async function registerPushDevice(): Promise<boolean> {
  const { data: deviceToken } = await getDevicePushTokenAsync();
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  const { isRegistered } = await getResponseData(
    apiClient.PUT('/me/push-device', {
      body: { deviceToken, platform, schedulesLocalReminders: true },
    }),
  );
  return isRegistered;
}
