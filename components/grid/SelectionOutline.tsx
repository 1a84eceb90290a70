import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Rectangle } from '@/types/grid';

interface SelectionOutlineProps {
  rectangle: Rectangle;
  hasFillHandle: boolean;
}

export function SelectionOutline({ rectangle, hasFillHandle }: SelectionOutlineProps): ReactNode {
  return (
    <View className="absolute border-2 border-foreground" style={rectangle}>
      <View className="flex-1 border border-surface" />
      <View className="absolute inset-0 bg-foreground opacity-5" />
      {hasFillHandle && (
        <View
          testID="fill-handle"
          className="absolute -bottom-1.5 -right-1.5 h-2.5 w-2.5 border border-surface bg-foreground web:cursor-crosshair"
        />
      )}
    </View>
  );
}
