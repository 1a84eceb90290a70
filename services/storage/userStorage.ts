import AsyncStorage from '@react-native-async-storage/async-storage';

const STORAGE_FORMAT_VERSION = 1;

/** Every AsyncStorage key that holds a user's data comes from here, so that sign-out finds it. */
export function getUserStorageKey(userId: string, name: string): string {
  return `flyday:v${STORAGE_FORMAT_VERSION}:${userId}:${name}`;
}

export async function clearUserStorage(userId: string): Promise<void> {
  const keyPrefix = getUserStorageKey(userId, '');
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(keyPrefix)));
}
