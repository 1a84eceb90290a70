import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { useNotificationPermission } from '@/hooks/notifications/useNotificationPermission';
import { requestNotificationPermission } from '@/store/useNotificationPermissionStore';

/** Renders only on a phone that does not allow notifications. */
export function NotificationPermissionBanner(): ReactNode {
  const permission = useNotificationPermission();
  if (permission === 'undetermined') {
    return (
      <Banner
        icon="bell-outline"
        message="Get a reminder on this phone before a ticket expires."
        action={{ label: 'Turn on', onPress: requestNotificationPermission }}
      />
    );
  }
  if (permission !== 'denied') return null;
  return (
    <Banner
      tone="warning"
      icon="bell-off-outline"
      message="Notifications are off, so this phone can't remind you."
      action={{ label: 'Open settings', onPress: () => Linking.openSettings() }}
    />
  );
}
