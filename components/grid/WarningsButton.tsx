import type { ReactNode } from 'react';

import { GridText } from '@/components/grid/GridText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useIsWideLayout } from '@/hooks/ui/useIsWideLayout';
import { formatCount } from '@/utils/formatCount';

const MAX_SHORT_COUNT = 99;

export function WarningsButton({
  count,
  onPress,
}: {
  count: number;
  onPress: () => void;
}): ReactNode {
  const isWide = useIsWideLayout();
  if (count === 0) return null;
  const label = formatCount(count, 'warning');
  const shortLabel = count > MAX_SHORT_COUNT ? `${MAX_SHORT_COUNT}+` : count;
  return (
    <Touchable
      aria-label={label}
      className={`min-h-11 flex-row items-center gap-1 border border-border bg-surface ${isWide ? 'px-3' : 'px-2'}`}
      onPress={onPress}
    >
      <Icon name="alert" size={18} color="danger" />
      <GridText variant="caption" weight="bold" color="danger">
        {isWide ? label : shortLabel}
      </GridText>
    </Touchable>
  );
}
