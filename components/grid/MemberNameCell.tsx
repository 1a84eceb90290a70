import { clsx } from 'clsx';
import { memo, type ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { GridText } from '@/components/grid/GridText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { GridMetrics } from '@/domain/grid/metrics';
import type { RosterRow } from '@/types/rosters';

// In a browser the arrow keys reach every row, so thousands of names stay out of the tab order.
const TAB_INDEX = Platform.OS === 'web' ? -1 : undefined;

interface MemberNameCellProps extends Pick<RosterRow, 'memberId' | 'name' | 'role'> {
  top: number;
  hasWarning: boolean;
  metrics: GridMetrics;
  onPress: (memberId: string) => void;
}

export const MemberNameCell = memo(function MemberNameCell({
  memberId,
  name,
  role,
  top,
  hasWarning,
  metrics,
  onPress,
}: MemberNameCellProps): ReactNode {
  const nameText = (
    <GridText variant="caption" weight="semibold" className="shrink">
      {name}
    </GridText>
  );
  return (
    <Touchable
      tabIndex={TAB_INDEX}
      aria-label={`Select ${name}, ${role}${hasWarning ? ', has a warning' : ''}`}
      className={clsx(
        'absolute left-0 border-b border-r border-border bg-surface pl-3',
        metrics.isWide ? 'flex-row items-center justify-between gap-2 pr-2' : 'justify-center pr-1',
      )}
      style={{ top, width: metrics.nameColumnWidth, height: metrics.rowHeight }}
      onPress={() => onPress(memberId)}
    >
      {hasWarning ? (
        <View className="shrink flex-row items-center gap-0.5">
          {nameText}
          <Icon name="alert" size={14} color="danger" />
        </View>
      ) : (
        nameText
      )}
      <GridText color="secondary" className={clsx(metrics.isWide && 'max-w-[40%] shrink-0')}>
        {role}
      </GridText>
    </Touchable>
  );
});
