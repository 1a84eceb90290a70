import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { SideScreen } from '@/components/navigation/SideScreen';
import { NotificationList } from '@/components/notifications/NotificationList';
import { IconButton } from '@/components/ui/IconButton';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { useMarkReadMutation, useNotificationsQuery } from '@/hooks/notifications/useNotifications';
import { useOpenNotification } from '@/hooks/notifications/useOpenNotification';
import { useCurrentSide } from '@/hooks/ui/useCurrentSide';
import { useIsOnline } from '@/hooks/useIsOnline';
import { showErrorToast } from '@/store/useOverlayStore';

function MarkAllReadButton(): ReactNode {
  const isOnline = useIsOnline();
  const { mutate: markRead, isPending } = useMarkReadMutation();
  return (
    <IconButton
      icon="check-all"
      label="Mark all read"
      isOutlined
      disabled={!isOnline || isPending}
      onPress={() => markRead({ notificationIds: null }, { onError: showErrorToast })}
    />
  );
}

export default function NotificationsRoute(): ReactNode {
  // The link in a push or an e-mail sets open to the notification's ID.
  const { open: linkedId } = useLocalSearchParams<{ open?: string }>();
  const side = useCurrentSide();
  const isOnline = useIsOnline();
  const query = useNotificationsQuery();
  const openNotification = useOpenNotification();
  const unreadCount = query.data?.unreadCount ?? 0;
  const linkedNotification = query.data?.notifications.find(({ id }) => id === linkedId);

  useEffect(() => {
    if (!linkedNotification) return;
    router.setParams({ open: undefined });
    openNotification(linkedNotification);
  }, [linkedNotification, openNotification]);

  return (
    <SideScreen
      side={side}
      overline={unreadCount > 0 ? `${unreadCount} unread` : 'Your account'}
      title="Notifications"
      backPath="/"
      trailing={unreadCount > 0 && <MarkAllReadButton />}
      banner={!isOnline && <OfflineBanner message="Offline · new ones need signal" />}
      hasOwnScroll
    >
      <NotificationList />
    </SideScreen>
  );
}
