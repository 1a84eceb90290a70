import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsWideLayout } from '@/hooks/ui/useIsWideLayout';

/** Lays its Column children side by side on a wide screen, and stacks them on a phone. */
export function Columns({ children }: { children: ReactNode }): ReactNode {
  const isWide = useIsWideLayout();
  return <View className={isWide ? 'flex-row gap-4' : 'gap-3'}>{children}</View>;
}

interface ColumnProps {
  /** The column's width relative to its siblings. */
  flex?: number;
  children: ReactNode;
}

export function Column({ flex = 1, children }: ColumnProps): ReactNode {
  const isWide = useIsWideLayout();
  return (
    <View className="gap-3" style={isWide ? { flex } : undefined}>
      {children}
    </View>
  );
}
