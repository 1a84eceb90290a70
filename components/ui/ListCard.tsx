import { clsx } from 'clsx';
import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';

/** A card with a divider between its children. Use FlashList where the row count is unbounded. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card>
      {rows.map((row, rowIndex) => (
        <View key={row.key} className={clsx(rowIndex > 0 && 'border-t border-border')}>
          {row}
        </View>
      ))}
    </Card>
  );
}

interface ListCardItemProps {
  isLast: boolean;
  children: ReactNode;
}

/** Frames one FlashList row so that consecutive rows look like a ListCard. */
export function ListCardItem({ isLast, children }: ListCardItemProps): ReactNode {
  return (
    <View
      className={clsx('border-x border-t border-border bg-surface', isLast && 'border-b-[3px]')}
    >
      {children}
    </View>
  );
}
