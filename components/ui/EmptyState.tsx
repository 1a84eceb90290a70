import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { IconName } from '@/types/icons';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** 1 on a screen that has no header. */
  headingLevel?: 1 | 2;
  /** The buttons for the next action. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  headingLevel = 2,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <View className="w-full max-w-[328px] items-center gap-2 self-center py-10 lg:py-20">
      <View className="mb-2 h-[72px] w-[72px] items-center justify-center border-b-4 border-accent bg-hero">
        <Icon name={icon} size={34} color="accent" />
      </View>
      <AppText role="heading" aria-level={headingLevel} variant="heading" className="text-center">
        {title}
      </AppText>
      <AppText color="secondary" className="text-center">
        {message}
      </AppText>
      {children ? <View className="gap-2 self-stretch pt-3">{children}</View> : null}
    </View>
  );
}
