import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { type ReactNode, useState } from 'react';

import { CurrentUserContext } from '@/hooks/auth/useCurrentUser';
import { QUERY_CACHE_LIFETIME_MS, queryClient } from '@/services/api/queryClient';
import { createQueryPersister } from '@/services/storage/queryPersister';
import { useAuthStore } from '@/store/useAuthStore';
import type { User } from '@/types/auth';

/** Provides user and that user's stored query cache. Give it user.id as its key. */
export function UserScope({ user, children }: { user: User; children: ReactNode }): ReactNode {
  const [persistOptions] = useState(() => ({
    persister: createQueryPersister(
      user.id,
      () => useAuthStore.getState().session?.user.id === user.id,
    ),
    maxAge: QUERY_CACHE_LIFETIME_MS,
    // Another app version may have cached responses of another shape.
    buster: Constants.expoConfig?.version,
  }));
  return (
    <CurrentUserContext value={user}>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        {children}
      </PersistQueryClientProvider>
    </CurrentUserContext>
  );
}
