import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { BackfillScreen } from '@/components/backfill/BackfillScreen';
import { RosterScreen } from '@/components/navigation/RosterScreen';
import { QueryFallback } from '@/components/ui/QueryContent';
import { ATTENDANCE_PATH } from '@/constants/attendance';
import { useBackfillQuery } from '@/hooks/backfill/useBackfill';

export default function BackfillRoute(): ReactNode {
  const { gapId } = useLocalSearchParams<{ gapId: string }>();
  const query = useBackfillQuery(gapId);
  if (query.data) return <BackfillScreen key={gapId} backfill={query.data} />;
  return (
    <RosterScreen overline="Backfill" title="Find cover" backPath={ATTENDANCE_PATH}>
      <QueryFallback query={query} />
    </RosterScreen>
  );
}
