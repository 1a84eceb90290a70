import { useQuery } from '@tanstack/react-query';

import { removeDeletedAccounts } from '@/store/removeDeletedAccounts';
import { useAuthStore } from '@/store/useAuthStore';

/** Runs removeDeletedAccounts at launch, after a session ends, on reconnect and on foreground. */
export function DeletedAccountCleanup(): null {
  const userId = useAuthStore((state) => state.session?.user.id);
  useQuery({
    queryKey: ['deleted-accounts', userId],
    // A query may not resolve to undefined.
    queryFn: () => removeDeletedAccounts().then(() => null),
    staleTime: 0,
  });
  return null;
}
