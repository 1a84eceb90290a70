import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useCurrentUser } from '@/hooks/auth/useCurrentUser';
import { apiClient, apiQueries } from '@/services/api/client';
import { reloadSiteList } from '@/services/api/siteQueries';
import type { Billing } from '@/services/billing';
import type { ApiMutation, ApiQuery } from '@/types/schemas';
import type { BillingStatus } from '@/types/sites';

export type BillingAction = 'purchase' | 'restore';

export function useBillingStatusQuery(): ApiQuery<BillingStatus> {
  return apiQueries.useQuery('get', '/billing');
}

export function usePlanPriceQuery(billing: Billing): UseQueryResult<string> {
  return useQuery({
    queryKey: ['planPrice'],
    queryFn: () => billing.getPriceText(),
    // The price that the user agrees to must be the store's current one.
    gcTime: 0,
    networkMode: 'always',
  });
}

/** Has the server verify a store receipt. Resolves to false if the store returns none. */
export function useActivatePlanMutation(billing: Billing): ApiMutation<boolean, BillingAction> {
  const userId = useCurrentUser().id;
  return useMutation({
    mutationFn: async (action) => {
      // A user whose receipt never reached the server must not be charged again.
      const isRestore = action === 'restore' || (await billing.getPlan(userId)) === 'paid';
      const receipt = await (isRestore
        ? billing.restorePurchases(userId)
        : billing.purchasePlan(userId));
      if (receipt === null) return false;
      await apiClient.POST('/billing/purchases', { body: { receipt } });
      await reloadSiteList();
      return true;
    },
  });
}
