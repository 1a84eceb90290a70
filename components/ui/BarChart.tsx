import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { BarChart as ChartKitBarChart } from 'react-native-chart-kit/v2';
import { Rect } from 'react-native-svg';

import { type ColorToken, FONT_FAMILIES } from '@/constants/theme';
import { useThemeColors } from '@/hooks/ui/useTheme';

const UNSELECTED_OPACITY = 0.35;

interface ChartBar {
  label: string;
  /** One value per series, stacked from the bottom. */
  values: number[];
  /** Replaces the series colours for this bar. */
  color?: ColorToken;
}

interface BarChartProps {
  /** Read by a screen reader instead of the chart, so it states the figures or where they are. */
  description: string;
  bars: ChartBar[];
  seriesColors: ColorToken[];
  formatAxisValue: (value: number) => string;
  /** Defaults to a round number above the tallest bar. */
  maxValue?: number;
  height?: number;
  selectedIndex?: number | null;
  /** A screen reader or keyboard cannot reach a bar, so offer a button that does the same. */
  onSelectBar?: (barIndex: number) => void;
}

/** A stacked bar chart that fills the width of a Card. */
export function BarChart({
  description,
  bars,
  seriesColors,
  formatAxisValue,
  maxValue,
  height = 180,
  selectedIndex = null,
  onSelectBar,
}: BarChartProps): ReactNode {
  const [width, setWidth] = useState(0);
  const colors = useThemeColors();
  // Labels can repeat, so the index identifies a bar.
  const rows = bars.map(({ values }, barIndex): Record<string, number> => ({
    barIndex,
    ...Object.fromEntries(values.entries()),
  }));

  return (
    <View
      testID="bar-chart"
      className="overflow-hidden"
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <ChartKitBarChart
          accessibilityLabel={description}
          data={rows}
          xKey="barIndex"
          yKeys={seriesColors.map((_, seriesIndex) => String(seriesIndex))}
          mode="stacked"
          width={width}
          height={height}
          yDomain={maxValue === undefined ? undefined : [0, maxValue]}
          yTickCount={3}
          barWidthRatio={0.92}
          legend={false}
          showHorizontalGridLines={false}
          selectionAnimation={false}
          formatXLabel={(_, barIndex) => bars[barIndex].label}
          formatYLabel={formatAxisValue}
          interaction={
            onSelectBar && { mode: 'tap', onSelect: ({ dataIndex }) => onSelectBar(dataIndex) }
          }
          theme={{
            background: colors.surface,
            plotBackground: colors.surface,
            mutedText: colors.secondary,
            typography: { fontFamily: FONT_FAMILIES.regular, axisLabelSize: 11 },
          }}
          renderBar={({ bar }) => (
            <Rect
              x={bar.x}
              y={bar.y}
              width={bar.width}
              height={bar.height}
              fill={colors[bars[bar.dataIndex].color ?? seriesColors[bar.seriesIndex]]}
              opacity={
                selectedIndex === null || selectedIndex === bar.dataIndex ? 1 : UNSELECTED_OPACITY
              }
            />
          )}
        />
      )}
    </View>
  );
}
