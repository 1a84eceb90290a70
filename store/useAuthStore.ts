import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { setSessionCallbacks } from '@/services/api/client';
import { queryClient } from '@/services/api/queryClient';
import { secureStorage } from '@/services/storage/secureStorage';
import type { Session, User } from '@/types/auth';

interface AuthState {
  session: Session | null;
}

export const useAuthStore = create<AuthState>()(
  persist((): AuthState => ({ session: null }), {
    name: 'flyday.session',
    version: 1,
    storage: createJSONStorage(() => secureStorage),
  }),
);

export function startSession(session: Session): void {
  useAuthStore.setState({ session });
}

export function setSessionUser(user: User): void {
  useAuthStore.setState(({ session }) => ({ session: session && { ...session, user } }));
}

/** Returns to Sign-in. The user's stored records stay on the device for their next sign-in. */
export function endSession(): void {
  useAuthStore.setState({ session: null });
  queryClient.clear();
}

setSessionCallbacks({
  getAccessToken: () => useAuthStore.getState().session?.token,
  handleUnauthorized: endSession,
});
