import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import {
  type BillingAction,
  useActivatePlanMutation,
  usePlanPriceQuery,
} from '@/hooks/billing/useBilling';
import type { Billing } from '@/services/billing';
import { showErrorToast, showToast } from '@/store/useOverlayStore';

interface PurchaseButtonsProps {
  billing: Billing;
  onPurchased: () => void;
}

export function PurchaseButtons({ billing, onPurchased }: PurchaseButtonsProps): ReactNode {
  const { mutate, isPending, variables: lastAction } = useActivatePlanMutation(billing);
  const priceQuery = usePlanPriceQuery(billing);

  function activatePlan(action: BillingAction): void {
    mutate(action, {
      onError: showErrorToast,
      onSuccess: (isActivated) => {
        if (isActivated) onPurchased();
        else if (action === 'restore') showToast({ message: 'No earlier purchase was found.' });
      },
    });
  }

  return (
    <>
      {priceQuery.isError ? (
        <Banner
          tone="danger"
          message="The store didn't send the price."
          action={{ label: 'Try again', onPress: priceQuery.refetch }}
        />
      ) : (
        <AppText aria-live="polite" variant="heading" className="text-center">
          {priceQuery.data ?? 'Getting the price…'}
        </AppText>
      )}
      <Button
        label="Get the site plan"
        variant="accent"
        disabled={isPending || !priceQuery.isSuccess}
        isLoading={isPending && lastAction === 'purchase'}
        onPress={() => activatePlan('purchase')}
      />
      <Button
        label="Restore purchase"
        variant="plain"
        isCompact
        disabled={isPending}
        isLoading={isPending && lastAction === 'restore'}
        onPress={() => activatePlan('restore')}
      />
    </>
  );
}
