import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { type ReactNode, useEffect, useState } from 'react';

import { CurrentUserContext } from '@/hooks/auth/useCurrentUser';
import { QUERY_CACHE_LIFETIME_MS, queryClient } from '@/services/api/queryClient';
import { createQueryPersister } from '@/services/storage/queryPersister';
import { resumeRosterEdits } from '@/store/rosterEditStore';
import { isUserSignedIn } from '@/store/useAuthStore';
import type { User } from '@/types/auth';

/** Provides user, and restores their query cache and roster edits. Give it user.id as its key. */
export function UserScope({ user, children }: { user: User; children: ReactNode }): ReactNode {
  const [persistOptions] = useState(() => ({
    persister: createQueryPersister(user.id, () => isUserSignedIn(user.id)),
    maxAge: QUERY_CACHE_LIFETIME_MS,
    // Another app version may have cached responses of another shape.
    buster: Constants.expoConfig?.version,
  }));
  useEffect(() => void resumeRosterEdits(user.id), [user.id]);

  return (
    <CurrentUserContext value={user}>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        {children}
      </PersistQueryClientProvider>
    </CurrentUserContext>
  );
}
