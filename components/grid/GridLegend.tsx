import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { LegendItem } from '@/components/ui/LegendItem';

/** Explains the marks that carry no letter. */
export function GridLegend(): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-1.5">
      <LegendItem
        label="Off"
        marker={<View className="h-3 w-3 border border-border bg-surface" />}
      />
      <LegendItem label="Not rostered" marker={<View className="h-0.5 w-3 bg-border" />} />
      <LegendItem
        label="Changed"
        marker={<View className="h-3 w-3 border-t-[3px] border-foreground bg-muted" />}
      />
      <LegendItem
        label="Warning"
        marker={<View className="h-3 w-3 border-b-[3px] border-danger bg-muted" />}
      />
      <LegendItem label="Locked" marker={<Icon name="lock" size={12} />} />
      <LegendItem label="Today" marker={<View className="h-3 w-px bg-placeholder" />} />
      <LegendItem
        label="Holiday"
        marker={<View className="mx-0.5 h-1.5 w-1.5 rotate-45 bg-placeholder" />}
      />
    </View>
  );
}
