import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';

export function SectionHeader({ title, action }: { title: string; action?: ReactNode }): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 pt-1">
      <AppText
        role="heading"
        aria-level={2}
        variant="overline"
        color="secondary"
        className="shrink"
      >
        {title}
      </AppText>
      {action}
    </View>
  );
}
