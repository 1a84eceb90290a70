import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { CallButton } from '@/components/attendance/CallButton';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useCancelCoverMutation, useDismissGapMutation } from '@/hooks/backfill/useBackfill';
import { useIsOnline } from '@/hooks/useIsOnline';
import { requestConfirmation, showErrorToast } from '@/store/useOverlayStore';
import type { CoverMember, Gap } from '@/types/backfill';

export function CoverCard({ gap, cover }: { gap: Gap; cover: CoverMember }): ReactNode {
  const isOnline = useIsOnline();
  const cancelMutation = useCancelCoverMutation(gap.id);
  const dismissMutation = useDismissGapMutation(gap.id);
  const needsDecision = gap.isMemberReturning && !gap.isDismissed;

  async function cancelCover(): Promise<void> {
    const outcome = gap.isMemberReturning
      ? `${gap.memberName} keeps the shift`
      : 'the shift has no cover';
    const isConfirmed = await requestConfirmation({
      title: `Cancel ${cover.name}'s cover?`,
      message: `They go back to their day off, and ${outcome}.`,
      confirmLabel: 'Cancel their cover',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) cancelMutation.mutate(undefined, { onError: showErrorToast });
  }

  return (
    <>
      {needsDecision && (
        <Banner
          tone="warning"
          icon="account-multiple-outline"
          message={`${gap.memberName} is coming after all. Keep both, or cancel the cover.`}
        />
      )}
      <Card>
        <ListRow
          leading={<Avatar name={cover.name} />}
          title={`${cover.name} is covering`}
          subtitle={`${cover.role} · ${cover.crewName}`}
          trailing={<Badge label="Filled" tone="success" />}
        />
        <View className="gap-2 px-3.5 pb-3.5 pt-1">
          <CallButton phone={cover.phone} />
          <View className="flex-row gap-2">
            {needsDecision && (
              <Button
                label="Keep both"
                className="flex-1"
                disabled={!isOnline}
                isLoading={dismissMutation.isPending}
                onPress={() => dismissMutation.mutate(undefined, { onError: showErrorToast })}
              />
            )}
            <Button
              label="Cancel cover"
              variant="danger"
              className="flex-1"
              disabled={!isOnline}
              isLoading={cancelMutation.isPending}
              onPress={cancelCover}
            />
          </View>
        </View>
      </Card>
    </>
  );
}
