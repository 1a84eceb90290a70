import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { NotificationRow } from '@/components/notifications/NotificationRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListCardItem } from '@/components/ui/ListCard';
import { QueryContent } from '@/components/ui/QueryContent';
import { useNotificationsQuery } from '@/hooks/notifications/useNotifications';
import { useOpenNotification } from '@/hooks/notifications/useOpenNotification';
import { useContentStyle } from '@/hooks/ui/useContentStyle';
import { usePullToRefresh } from '@/hooks/ui/usePullToRefresh';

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

export function NotificationList(): ReactNode {
  const query = useNotificationsQuery();
  const openNotification = useOpenNotification();
  const refreshControl = usePullToRefresh(query.refetch);
  const contentStyle = useContentStyle();
  const notifications = query.data?.notifications ?? [];
  return (
    <View className="flex-1" style={contentStyle}>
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
  );
}
