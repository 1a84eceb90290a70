import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useUnreadNotificationCount } from '@/hooks/notifications/useNotifications';

const MAX_SHOWN_COUNT = 99;

export function UnreadBadge({ className }: { className?: string }): ReactNode {
  const unreadCount = useUnreadNotificationCount();
  if (unreadCount === 0) return null;
  return (
    <View
      role="img"
      aria-label={`${unreadCount} unread`}
      className={clsx('min-w-[18px] items-center rounded-full bg-sick px-1 py-0.5', className)}
    >
      <AppText variant="micro" weight="bold" color="on-accent" maxFontSizeMultiplier={1.15}>
        {Math.min(unreadCount, MAX_SHOWN_COUNT)}
      </AppText>
    </View>
  );
}
