import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';

/** The large number of days at the side of a HeroPanel. */
export function DayCounter({ dayCount }: { dayCount: number }): ReactNode {
  return (
    <View className="items-center">
      <AppText variant="display" color="accent">
        {dayCount}
      </AppText>
      <AppText variant="caption" color="hero-secondary" className="-mt-1">
        {dayCount === 1 ? 'day' : 'days'}
      </AppText>
    </View>
  );
}
