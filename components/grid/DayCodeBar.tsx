import { memo, type ReactNode } from 'react';
import { Text, View } from 'react-native';

import { DAY_CODE_STYLES } from '@/constants/dayCodes';
import { FONT_FAMILIES } from '@/constants/theme';
import type { DayCodeRun } from '@/domain/dayCodes';
import { getRunBounds, type GridMetrics, MIN_LEGIBLE_CELL_WIDTH } from '@/domain/grid/metrics';

/** Leaves room for the change mark above a bar and the warning mark below it. */
export const BAR_MARGIN = 5;

/** Draws a run as one view. Days that are not rostered are a line. */
export const DayCodeBar = memo(function DayCodeBar({
  dayCode,
  startIndex,
  length,
  metrics,
}: DayCodeRun & { metrics: GridMetrics }): ReactNode {
  const bounds = getRunBounds({ startIndex, length }, metrics);
  if (dayCode === '-') {
    return <View className="absolute top-[47%] h-0.5 bg-border" style={bounds} />;
  }
  const { background, foreground } = DAY_CODE_STYLES[dayCode];
  const height = metrics.rowHeight - 2 * BAR_MARGIN - 1;
  return (
    <Text
      allowFontScaling={false}
      className={`absolute text-center text-[11px] bg-${background} text-${foreground}`}
      style={{
        ...bounds,
        top: BAR_MARGIN,
        height,
        lineHeight: height,
        fontFamily: FONT_FAMILIES.bold,
      }}
    >
      {bounds.width >= MIN_LEGIBLE_CELL_WIDTH && dayCode}
    </Text>
  );
});
