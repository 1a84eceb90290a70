import { FlashList } from '@shopify/flash-list';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import { NotificationRow } from '@/components/notifications/NotificationRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ListCardItem } from '@/components/ui/ListCard';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { QueryContent } from '@/components/ui/QueryContent';
import { CONTENT_COLUMN_STYLE, Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useMarkReadMutation, useNotificationsQuery } from '@/hooks/notifications/useNotifications';
import { useOpenNotification } from '@/hooks/notifications/useOpenNotification';
import { usePullToRefresh } from '@/hooks/ui/usePullToRefresh';
import { useIsOnline } from '@/hooks/useIsOnline';
import { showErrorToast } from '@/store/useOverlayStore';

function NotificationsHeader({ unreadCount }: { unreadCount: number }): ReactNode {
  const isOnline = useIsOnline();
  const { mutate: markRead, isPending } = useMarkReadMutation();
  const markAllButton = (
    <IconButton
      icon="check-all"
      label="Mark all read"
      isOutlined
      disabled={!isOnline || isPending}
      onPress={() => markRead({ notificationIds: null }, { onError: showErrorToast })}
    />
  );
  return (
    <ScreenHeader
      overline={unreadCount > 0 ? `${unreadCount} unread` : 'Your account'}
      title="Notifications"
      backPath="/"
      trailing={unreadCount > 0 && markAllButton}
    >
      {!isOnline && <OfflineBanner message="Offline · new ones need signal" />}
    </ScreenHeader>
  );
}

function EmptyInbox(): ReactNode {
  return (
    <EmptyState
      icon="bell-check-outline"
      title="You're all caught up"
      message="Roster changes, leave decisions, gaps and ticket reminders will show here."
    >
      <Button
        label="Choose what you get"
        variant="secondary"
        onPress={() => router.push('/settings')}
      />
    </EmptyState>
  );
}

export default function NotificationsRoute(): ReactNode {
  // The link in a push or an e-mail sets open to the notification's ID.
  const { open: linkedId } = useLocalSearchParams<{ open?: string }>();
  const query = useNotificationsQuery();
  const openNotification = useOpenNotification();
  const refreshControl = usePullToRefresh(query.refetch);
  const notifications = query.data?.notifications ?? [];
  const linkedNotification = notifications.find(({ id }) => id === linkedId);

  useEffect(() => {
    if (!linkedNotification) return;
    router.setParams({ open: undefined });
    openNotification(linkedNotification);
  }, [linkedNotification, openNotification]);

  return (
    <Screen
      header={<NotificationsHeader unreadCount={query.data?.unreadCount ?? 0} />}
      hasOwnScroll
    >
      <View className="flex-1" style={CONTENT_COLUMN_STYLE}>
        <FlashList
          data={notifications}
          keyExtractor={({ id }) => id}
          refreshControl={refreshControl}
          // The default would keep a new first row out of view.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingBottom: 16 }}
          ListEmptyComponent={<QueryContent query={query}>{() => <EmptyInbox />}</QueryContent>}
          renderItem={({ item, index }) => (
            <ListCardItem isLast={index === notifications.length - 1}>
              <NotificationRow notification={item} onPress={() => openNotification(item)} />
            </ListCardItem>
          )}
        />
      </View>
    </Screen>
  );
}
