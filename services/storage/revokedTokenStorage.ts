/** A token that got a 401 opens nothing, but it lets this device ask if its account was deleted. */
import AsyncStorage from '@react-native-async-storage/async-storage';

import { getUserStorageKey, listUserIdsWithKey } from '@/services/storage/userStorage';

const KEY_NAME = 'revokedToken';

export function saveRevokedToken(userId: string, token: string): Promise<void> {
  return AsyncStorage.setItem(getUserStorageKey(userId, KEY_NAME), token);
}

export async function listRevokedTokens(): Promise<{ userId: string; token: string }[]> {
  const userIds = await listUserIdsWithKey(KEY_NAME);
  const tokens = await Promise.all(
    userIds.map((userId) => AsyncStorage.getItem(getUserStorageKey(userId, KEY_NAME))),
  );
  return tokens.flatMap((token, index) => (token ? { userId: userIds[index], token } : []));
}
