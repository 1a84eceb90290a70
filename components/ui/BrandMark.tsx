import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';

export function BrandMark({ size }: { size: number }): ReactNode {
  return (
    <View className="items-center justify-center bg-accent" style={{ width: size, height: size }}>
      <Icon name="airplane-takeoff" size={size * 0.64} color="on-accent" />
    </View>
  );
}
