import { type ReactNode, useState } from 'react';

import { RejectedEditsSheet } from '@/components/sync/RejectedEditsSheet';
import { Banner } from '@/components/ui/Banner';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { useIsSyncOverdue } from '@/hooks/planner/useIsSyncOverdue';
import { useIsOnline } from '@/hooks/useIsOnline';
import { syncPlanner, usePlannerStore } from '@/store/usePlannerStore';
import { formatCount } from '@/utils/formatCount';

function PendingEditsBanner(): ReactNode {
  const isOnline = useIsOnline();
  const isOverdue = useIsSyncOverdue();
  const pendingCount = usePlannerStore((state) => state.pendingCount);
  const pendingText = `${formatCount(pendingCount, 'edit')} waiting to sync`;

  if (!isOnline) {
    const detail = pendingCount > 0 ? pendingText : 'edits save on this device';
    return <OfflineBanner message={`Offline · ${detail}`} />;
  }
  if (!isOverdue) return null;
  return (
    <Banner
      icon="cloud-sync-outline"
      message={pendingText}
      action={{ label: 'Sync now', onPress: syncPlanner }}
    />
  );
}

function RejectedEditsBanner(): ReactNode {
  const rejectedCount = usePlannerStore((state) => state.rejectedMutations.length);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (rejectedCount === 0) return null;
  return (
    <>
      <Banner
        tone="danger"
        icon="cloud-alert-outline"
        message={`${formatCount(rejectedCount, 'edit')} couldn't be saved`}
        action={{ label: 'Review', onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && <RejectedEditsSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

export function SyncBanners(): ReactNode {
  return (
    <>
      <PendingEditsBanner />
      <RejectedEditsBanner />
    </>
  );
}
