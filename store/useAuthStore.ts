import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { setSessionCallbacks } from '@/services/api/client';
import { queryClient } from '@/services/api/queryClient';
import { deleteRevokedToken, saveRevokedToken } from '@/services/storage/revokedTokenStorage';
import { secureStorage, subscribeToExternalWrites } from '@/services/storage/secureStorage';
import { dismissOverlays } from '@/store/useOverlayStore';
import type { Session, User } from '@/types/auth';

const SESSION_STORAGE_KEY = 'flyday.session';

interface AuthState {
  session: Session | null;
}

export const useAuthStore = create<AuthState>()(
  persist((): AuthState => ({ session: null }), {
    name: SESSION_STORAGE_KEY,
    version: 1,
    storage: createJSONStorage(() => secureStorage),
  }),
);

export function isUserSignedIn(userId: string): boolean {
  return useAuthStore.getState().session?.user.id === userId;
}

export function startSession(session: Session): void {
  useAuthStore.setState({ session });
  void Promise.allSettled([deleteRevokedToken(session.user.id)]);
}

export function setSessionUser(user: User): void {
  useAuthStore.setState(({ session }) => ({ session: session && { ...session, user } }));
}

/** Returns to Sign-in. The user's stored records stay on the device for their next sign-in. */
export function endSession(): void {
  useAuthStore.setState({ session: null });
}

async function endRevokedSession(): Promise<void> {
  const { session } = useAuthStore.getState();
  if (!session) return;
  // Full storage must not keep the user from Sign-in.
  await Promise.allSettled([saveRevokedToken(session.user.id, session.token)]);
  endSession();
}

/** Calls onChange after each sign-in and sign-out, so that it can drop per-user state. */
export function subscribeToUserChange(onChange: () => void): void {
  useAuthStore.subscribe((state, previousState) => {
    if (state.session?.user.id !== previousState.session?.user.id) onChange();
  });
}

subscribeToUserChange(() => {
  queryClient.clear();
  // An Undo or a confirmation would otherwise act on the next user's data.
  dismissOverlays();
});

subscribeToExternalWrites(SESSION_STORAGE_KEY, useAuthStore.persist.rehydrate);

setSessionCallbacks({
  getAccessToken: () => useAuthStore.getState().session?.token,
  handleUnauthorized: () => void endRevokedSession(),
});
