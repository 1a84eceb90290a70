import type { ReactNode } from 'react';
import { clsx } from 'clsx';
import { View, type ViewProps } from 'react-native';

interface CardProps extends ViewProps {
  /** Adds the gold top edge. */
  isImportant?: boolean;
}

/** A surface with no padding of its own. */
export function Card({ isImportant, className, ...viewProps }: CardProps): ReactNode {
  return (
    <View
      {...viewProps}
      className={clsx(
        'border border-b-[3px] border-border bg-surface',
        isImportant && 'border-t-4 border-t-accent',
        className,
      )}
    />
  );
}
