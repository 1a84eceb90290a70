import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListCard } from '@/components/ui/ListCard';

/** The loading state of a screen: a summary block above rowCount list rows. */
export function Skeleton({ rowCount = 5 }: { rowCount?: number }): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading" className="gap-3">
      <View className="h-20 bg-muted" />
      <ListCard>
        {Array.from({ length: rowCount }, (_, rowIndex) => (
          <View key={rowIndex} className="flex-row items-center gap-3 p-3.5">
            <View className="h-10 w-10 bg-muted" />
            <View className="flex-1 gap-2">
              <View className="h-3.5 w-3/5 bg-muted" />
              <View className="h-3 w-2/5 bg-muted" />
            </View>
          </View>
        ))}
      </ListCard>
    </View>
  );
}
