import AsyncStorage from '@react-native-async-storage/async-storage';

import { getUserStorageKey, listUserKeySuffixes } from '@/services/storage/userStorage';
import { writeWithEviction } from '@/services/storage/writeWithEviction';
import { ReplicaStorage } from '@/services/sync/ReplicaStorage';

const NAME_PREFIX = 'planner:';

export function createPlannerStorage(userId: string): ReplicaStorage {
  const keyPrefix = getUserStorageKey(userId, NAME_PREFIX);
  return new ReplicaStorage({
    listKeys: () => listUserKeySuffixes(userId, NAME_PREFIX),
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
