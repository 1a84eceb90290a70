import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GridText } from '@/components/grid/GridText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { GridMetrics } from '@/domain/grid/metrics';
import type { CalendarDate } from '@/types/calendar';
import type { GridZoom } from '@/types/grid';
import { formatCount } from '@/utils/formatCount';
import { formatDate } from '@/utils/formatDate';

const CELL_CLASS_NAME = 'flex-row items-center border-b border-border pl-3 pr-1.5';

export interface HeadcountLabel {
  caption: string;
  onPress?: () => void;
}

interface GridCornerProps {
  visibleMonthStart: CalendarDate;
  memberCount: number;
  headcountLabel: HeadcountLabel | undefined;
  metrics: GridMetrics;
  onZoom: (zoom: GridZoom) => void;
}

/** The labels of the date row and the headcount row. */
export function GridCorner({
  visibleMonthStart,
  memberCount,
  headcountLabel,
  metrics,
  onZoom,
}: GridCornerProps): ReactNode {
  const isDayZoom = metrics.zoom === 'days';
  const dateText = isDayZoom
    ? formatDate(visibleMonthStart, 'fullMonth')
    : formatCount(memberCount, 'crew', 'crew');
  const headcountStyle = { height: metrics.headcountRowHeight };
  const headcountText = (
    <View className="flex-1">
      <GridText variant="caption" weight="semibold">
        On site
      </GridText>
      {headcountLabel && <GridText color="secondary">{headcountLabel.caption}</GridText>}
    </View>
  );
  return (
    <View className="border-r border-border bg-surface" style={{ width: metrics.nameColumnWidth }}>
      <Touchable
        aria-label={`${dateText}. ${isDayZoom ? 'Show the whole quarter' : 'Show days'}`}
        className={CELL_CLASS_NAME}
        style={{ height: metrics.dateRowHeight }}
        onPress={() => onZoom(isDayZoom ? 'quarter' : 'days')}
      >
        <GridText variant="caption" weight="semibold" className="flex-1">
          {dateText}
        </GridText>
        <Icon
          name={isDayZoom ? 'magnify-minus-outline' : 'magnify-plus-outline'}
          size={18}
          color="secondary"
        />
      </Touchable>
      {headcountLabel?.onPress ? (
        <Touchable
          className={CELL_CLASS_NAME}
          style={headcountStyle}
          onPress={headcountLabel.onPress}
        >
          {headcountText}
          <Icon name="pencil-outline" size={16} color="secondary" />
        </Touchable>
      ) : (
        <View className={CELL_CLASS_NAME} style={headcountStyle}>
          {headcountText}
        </View>
      )}
    </View>
  );
}
