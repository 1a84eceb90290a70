import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { type BillingAction, useActivatePlanMutation } from '@/hooks/billing/useBilling';
import type { Billing } from '@/services/billing';
import { showErrorToast, showToast } from '@/store/useOverlayStore';

interface PurchaseButtonsProps {
  billing: Billing;
  onPurchased: () => void;
}

export function PurchaseButtons({ billing, onPurchased }: PurchaseButtonsProps): ReactNode {
  const { mutate, isPending, variables: lastAction } = useActivatePlanMutation(billing);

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
      <Button
        label="Get the site plan"
        variant="accent"
        disabled={isPending}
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
