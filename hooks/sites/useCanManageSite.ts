import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useIsOnline } from '@/hooks/useIsOnline';

/** Returns whether the user is a superintendent of the current site and is online. */
export function useCanManageSite(): boolean {
  const isOnline = useIsOnline();
  return useCurrentSite().accessLevel === 'superintendent' && isOnline;
}
