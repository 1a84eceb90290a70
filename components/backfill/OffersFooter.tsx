import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { FooterSummary } from '@/components/ui/FooterSummary';
import { useSendOffersMutation, useWithdrawOffersMutation } from '@/hooks/backfill/useBackfill';
import { useIsOnline } from '@/hooks/useIsOnline';
import { requestConfirmation, showErrorToast } from '@/store/useOverlayStore';
import type { Backfill } from '@/types/backfill';
import { formatCount } from '@/utils/formatCount';

interface OffersFooterProps {
  backfill: Backfill;
  skippedMemberIds: string[];
  /** The selected candidates who have no offer yet. */
  selectedCount: number;
}

export function OffersFooter({
  backfill,
  skippedMemberIds,
  selectedCount,
}: OffersFooterProps): ReactNode {
  const { gap, offers } = backfill;
  const isOnline = useIsOnline();
  const sendMutation = useSendOffersMutation(gap.id);
  const withdrawMutation = useWithdrawOffersMutation(gap.id);

  async function withdrawOffers(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Withdraw the offers?',
      message: 'Nobody can accept them, and no more go out until you send offers again.',
      confirmLabel: 'Withdraw offers',
      cancelLabel: 'Keep them',
      isDestructive: true,
    });
    if (isConfirmed) withdrawMutation.mutate(undefined, { onError: showErrorToast });
  }

  if (gap.isOffering) {
    const openCount = offers.filter((offer) => offer.status === 'sent').length;
    return (
      <FooterSummary
        title={`${formatCount(openCount, 'offer')} out`}
        caption={selectedCount ? 'More follow if nobody accepts' : 'This is the last round'}
      >
        <Button
          label="Withdraw"
          variant="secondary"
          disabled={!isOnline}
          isLoading={withdrawMutation.isPending}
          onPress={withdrawOffers}
        />
      </FooterSummary>
    );
  }
  return (
    <FooterSummary
      title="First Yes gets it"
      caption={selectedCount ? 'Offers last 2 hours' : 'Tick someone to offer it to'}
    >
      <Button
        label="Send offers"
        icon="send"
        variant="accent"
        disabled={!isOnline || selectedCount === 0}
        isLoading={sendMutation.isPending}
        onPress={() => sendMutation.mutate(skippedMemberIds, { onError: showErrorToast })}
      />
    </FooterSummary>
  );
}
