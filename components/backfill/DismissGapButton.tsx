import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { useDismissGapMutation } from '@/hooks/backfill/useBackfill';
import { useIsOnline } from '@/hooks/useIsOnline';
import { requestConfirmation, showErrorToast } from '@/store/useOverlayStore';

export function DismissGapButton({ gapId }: { gapId: string }): ReactNode {
  const isOnline = useIsOnline();
  const dismissMutation = useDismissGapMutation(gapId);

  async function dismissGap(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Run this shift one short?',
      message: 'The gap comes off your list, and any offers are withdrawn.',
      confirmLabel: 'Run one short',
    });
    if (isConfirmed) dismissMutation.mutate(undefined, { onError: showErrorToast });
  }

  return (
    <Button
      label="Go without cover"
      variant="secondary"
      className="my-2"
      disabled={!isOnline}
      isLoading={dismissMutation.isPending}
      onPress={dismissGap}
    />
  );
}
