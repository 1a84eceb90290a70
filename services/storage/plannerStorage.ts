import AsyncStorage from '@react-native-async-storage/async-storage';

import { ApiError } from '@/services/api/errors';
import { evictQueryCache } from '@/services/storage/queryPersister';
import { getUserStorageKey } from '@/services/storage/userStorage';
import { ReplicaStorage } from '@/services/sync/ReplicaStorage';

const STORAGE_FULL_MESSAGE = "Couldn't save on this device. Free up some space and try again.";

/** When storage is full, gives up the cached server responses before it lets the write fail. */
export async function writeWithEviction(
  userId: string,
  entries: [string, string][],
): Promise<void> {
  try {
    await AsyncStorage.multiSet(entries);
  } catch {
    await evictQueryCache(userId);
    await AsyncStorage.multiSet(entries).catch(() => {
      throw new ApiError(0, { code: 'storage_full', message: STORAGE_FULL_MESSAGE });
    });
  }
}

export function createPlannerStorage(userId: string): ReplicaStorage {
  const keyPrefix = getUserStorageKey(userId, 'planner:');
  return new ReplicaStorage({
    async listKeys() {
      const keys = await AsyncStorage.getAllKeys();
      return keys
        .filter((key) => key.startsWith(keyPrefix))
        .map((key) => key.slice(keyPrefix.length));
    },
    async readValues(keys) {
      const entries = await AsyncStorage.multiGet(keys.map((key) => keyPrefix + key));
      return entries.map(([, value]) => value);
    },
    writeEntries: (entries) =>
      writeWithEviction(
        userId,
        entries.map(([key, value]) => [keyPrefix + key, value]),
      ),
    removeKeys: (keys) => AsyncStorage.multiRemove(keys.map((key) => keyPrefix + key)),
  });
}
