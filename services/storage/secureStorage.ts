import * as SecureStore from 'expo-secure-store';
import type { StateStorage } from 'zustand/middleware';

/** getItem is synchronous, so the session is known at the first render. */
export const secureStorage: StateStorage = {
  getItem: (key) => SecureStore.getItem(key),
  setItem: (key, value) =>
    SecureStore.setItem(key, value, { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK }),
  removeItem: (key) => SecureStore.deleteItemAsync(key),
};

/** On a phone, nothing else writes to the app's keychain. */
export function subscribeToExternalWrites(_key: string, _onWrite: () => void): void {}
