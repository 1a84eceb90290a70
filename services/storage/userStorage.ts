import AsyncStorage from '@react-native-async-storage/async-storage';

const STORAGE_FORMAT_VERSION = 1;

/** Every AsyncStorage key that holds a user's data comes from here, so that sign-out finds it. */
export function getUserStorageKey(userId: string, name: string): string {
  return `flyday:v${STORAGE_FORMAT_VERSION}:${userId}:${name}`;
}

/** Returns the rest of each of the user's key names that starts with namePrefix. */
export async function listUserKeySuffixes(userId: string, namePrefix: string): Promise<string[]> {
  const keyPrefix = getUserStorageKey(userId, namePrefix);
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(keyPrefix)).map((key) => key.slice(keyPrefix.length));
}

export async function clearUserStorage(userId: string): Promise<void> {
  const names = await listUserKeySuffixes(userId, '');
  await AsyncStorage.multiRemove(names.map((name) => getUserStorageKey(userId, name)));
}
