import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Persister, PersistRetryer } from '@tanstack/react-query-persist-client';

import { getUserStorageKey } from '@/services/storage/userStorage';

// Android cannot read back an AsyncStorage value of about 2 MB.
const MAX_CACHE_LENGTH = 1_500_000;
const MIN_LARGE_QUERY_LENGTH = 20_000;
const CACHE_NAME = 'query-cache';

/** Removes a small query only when no large one is left, and never the site list. */
const removeOldestLargeQuery: PersistRetryer = ({ persistedClient }) => {
  const { clientState } = persistedClient;
  // Every roster screen needs the site list in order to open offline.
  const removableQueries = clientState.queries
    .filter(({ queryKey }) => queryKey[1] !== '/sites')
    .sort((first, second) => first.state.dataUpdatedAt - second.state.dataUpdatedAt);
  if (removableQueries.length === 0) return undefined;
  const removedQuery =
    removableQueries.find((query) => JSON.stringify(query).length >= MIN_LARGE_QUERY_LENGTH) ??
    removableQueries[0];
  const queries = clientState.queries.filter((query) => query !== removedQuery);
  return { ...persistedClient, clientState: { ...clientState, queries } };
};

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
    retry: removeOldestLargeQuery,
  });
}

export function evictQueryCache(userId: string): Promise<void> {
  return AsyncStorage.removeItem(getUserStorageKey(userId, CACHE_NAME));
}
