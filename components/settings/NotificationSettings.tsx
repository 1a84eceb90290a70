import type { ReactNode } from 'react';

import { NotificationPermissionBanner } from '@/components/tickets/NotificationPermissionBanner';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/ListCard';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { NOTIFICATION_KIND_DETAILS, NOTIFICATION_KINDS } from '@/constants/notifications';
import { usePushRegistration } from '@/hooks/notifications/usePushRegistration';
import { usePreferences } from '@/hooks/planner/usePreferences';
import { updatePreferences } from '@/store/plannerWrites';
import { showErrorToast } from '@/store/useOverlayStore';
import type { NotificationKind } from '@/types/notifications';

export function NotificationSettings(): ReactNode {
  const { notifications } = usePreferences();
  const receivesPush = usePushRegistration();

  function setKindEnabled(kind: NotificationKind, isEnabled: boolean): void {
    const changes = { notifications: { ...notifications, [kind]: isEnabled } };
    updatePreferences(changes).catch(showErrorToast);
  }

  return (
    <>
      <SectionHeader
        title="Notifications"
        action={
          <AppText variant="caption" color="secondary">
            {receivesPush ? 'Sent to this phone' : 'By email, or to your phone'}
          </AppText>
        }
      />
      <NotificationPermissionBanner />
      <ListCard>
        {NOTIFICATION_KINDS.map((kind) => (
          <SwitchRow
            key={kind}
            title={NOTIFICATION_KIND_DETAILS[kind].label}
            subtitle={NOTIFICATION_KIND_DETAILS[kind].description}
            value={notifications[kind]}
            onChange={(isEnabled) => setKindEnabled(kind, isEnabled)}
          />
        ))}
      </ListCard>
    </>
  );
}
