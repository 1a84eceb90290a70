import type { StateStorage } from 'zustand/middleware';

/** Browsers have no keychain. */
export const secureStorage: StateStorage = localStorage;

/** Calls onWrite whenever another tab changes key. */
export function subscribeToExternalWrites(key: string, onWrite: () => void): void {
  window.addEventListener('storage', (event) => {
    if (event.key === key) onWrite();
  });
}
