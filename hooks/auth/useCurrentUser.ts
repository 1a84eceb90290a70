import { createContext, use } from 'react';

import type { User } from '@/types/auth';

export const CurrentUserContext = createContext<User | null>(null);

export function useCurrentUser(): User {
  const user = use(CurrentUserContext);
  if (!user) throw new Error('useCurrentUser was called outside app/(signed-in)');
  return user;
}
