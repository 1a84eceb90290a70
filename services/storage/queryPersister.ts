import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { type Persister, removeOldestQuery } from '@tanstack/react-query-persist-client';

import { getUserStorageKey } from '@/services/storage/userStorage';

// Android cannot read back an AsyncStorage value of about 2 MB.
const MAX_CACHE_LENGTH = 1_500_000;
const CACHE_NAME = 'query-cache';

/** isSignedIn stops a throttled write from restoring the cache after sign-out has cleared it. */
export function createQueryPersister(userId: string, isSignedIn: () => boolean): Persister {
  async function writeCache(key: string, value: string): Promise<void> {
    if (value.length > MAX_CACHE_LENGTH) {
      throw new RangeError(`Query cache has length ${value.length}, limit ${MAX_CACHE_LENGTH}`);
    }
    if (isSignedIn()) await AsyncStorage.setItem(key, value);
  }

  return createAsyncStoragePersister({
    key: getUserStorageKey(userId, CACHE_NAME),
    storage: {
      getItem: AsyncStorage.getItem,
      setItem: writeCache,
      removeItem: AsyncStorage.removeItem,
    },
    retry: removeOldestQuery,
  });
}

export function evictQueryCache(userId: string): Promise<void> {
  return AsyncStorage.removeItem(getUserStorageKey(userId, CACHE_NAME));
}
