import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { NOTIFICATION_KIND_DETAILS } from '@/constants/notifications';
import type { UserNotification } from '@/types/notifications';
import { formatDateTime } from '@/utils/formatDate';

interface NotificationRowProps {
  notification: UserNotification;
  onPress: () => void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps): ReactNode {
  const { kind, title, body, createdAt, readAt } = notification;
  const isUnread = readAt === null;
  return (
    <Touchable className="flex-row items-start gap-3 p-3.5" onPress={onPress}>
      <View
        className={clsx(
          'h-10 w-10 items-center justify-center',
          isUnread ? 'bg-accent' : 'bg-muted',
        )}
      >
        <Icon
          name={NOTIFICATION_KIND_DETAILS[kind].icon}
          color={isUnread ? 'on-accent' : 'secondary'}
        />
      </View>
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-start gap-2">
          <AppText weight={isUnread ? 'bold' : 'regular'} className="flex-1">
            {title}
          </AppText>
          {isUnread && <Badge label="New" tone="warning" />}
        </View>
        <AppText variant="caption" color="secondary">
          {body}
        </AppText>
        <AppText variant="micro" color="secondary" className="pt-1">
          {formatDateTime(createdAt)}
        </AppText>
      </View>
    </Touchable>
  );
}
