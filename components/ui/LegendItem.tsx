import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { ColorToken } from '@/constants/theme';

interface LegendItemProps {
  label: string;
  color?: ColorToken;
  /** Replaces the square of color. */
  marker?: ReactNode;
}

export function LegendItem({ label, color = 'muted', marker }: LegendItemProps): ReactNode {
  return (
    <View className="flex-row items-center gap-1">
      {marker ?? <View className={`h-3 w-3 border border-border bg-${color}`} />}
      <AppText variant="micro" color="secondary">
        {label}
      </AppText>
    </View>
  );
}
