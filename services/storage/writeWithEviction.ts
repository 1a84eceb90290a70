import AsyncStorage from '@react-native-async-storage/async-storage';

import { ApiError } from '@/services/api/errors';
import { evictQueryCache } from '@/services/storage/queryPersister';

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
