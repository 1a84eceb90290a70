import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { SharedCalendarView } from '@/components/sharing/SharedCalendarView';
import { SubscriptionOptions } from '@/components/sharing/SubscriptionOptions';
import { Banner } from '@/components/ui/Banner';
import { BrandMark } from '@/components/ui/BrandMark';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { isNotSharedError, useSharedCalendarQuery } from '@/hooks/sharing/useSharedCalendarQuery';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useAuthStore } from '@/store/useAuthStore';

// A link can launch the phone app on this screen, which has no address bar to leave by.
const SIGNED_OUT_BACK_PATH = Platform.OS === 'web' ? undefined : '/sign-in';

export default function SharedCalendarRoute(): ReactNode {
  const { token } = useLocalSearchParams<{ token: string }>();
  const calendarQuery = useSharedCalendarQuery(token);
  const isOnline = useIsOnline();
  const backPath = useAuthStore((state) => (state.session ? '/' : SIGNED_OUT_BACK_PATH));

  const header = (
    <ScreenHeader
      overline="Flyday"
      title="Shared swing"
      backPath={backPath}
      trailing={<BrandMark size={40} />}
    >
      {!isOnline && calendarQuery.data && (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          message="Offline · this may be out of date"
        />
      )}
    </ScreenHeader>
  );
  return (
    <Screen header={header} onRefresh={calendarQuery.refetch}>
      {Platform.OS === 'web' && (
        <>
          <meta name="robots" content="noindex, nofollow" />
          <meta name="referrer" content="no-referrer" />
        </>
      )}
      {isNotSharedError(calendarQuery.error) ? (
        <EmptyState
          icon="lock-outline"
          title="This calendar is not shared"
          message="Ask the person who sent it for a new link."
        />
      ) : (
        <QueryContent query={calendarQuery}>
          {(calendar) => (
            <>
              <SharedCalendarView calendar={calendar} />
              <SubscriptionOptions token={token} />
            </>
          )}
        </QueryContent>
      )}
    </Screen>
  );
}
