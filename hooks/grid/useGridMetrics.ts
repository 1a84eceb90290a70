import { useCallback, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { getGridMetrics, type GridMetrics } from '@/domain/grid/metrics';
import { useIsWideLayout } from '@/hooks/ui/useIsWideLayout';
import type { GridZoom, Size } from '@/types/grid';

interface MeasuredGrid {
  metrics: GridMetrics;
  /** Kept out of metrics, so that opening the selection bar renders no row again. */
  viewportHeight: number;
  isMeasured: boolean;
  setGridSize: (size: Size) => void;
}

export function useGridMetrics(zoom: GridZoom, dayCount: number): MeasuredGrid {
  const [gridWidth, setGridWidth] = useState(0);
  const [gridHeight, setGridHeight] = useState(0);
  const { fontScale } = useWindowDimensions();
  const isWide = useIsWideLayout();

  const metrics = useMemo(
    () => getGridMetrics({ gridWidth, isWide, zoom, dayCount, fontScale }),
    [gridWidth, isWide, zoom, dayCount, fontScale],
  );
  const setGridSize = useCallback(({ width, height }: Size) => {
    setGridWidth(width);
    setGridHeight(height);
  }, []);

  const viewportHeight = gridHeight - metrics.dateRowHeight - metrics.headcountRowHeight;
  return { metrics, viewportHeight, isMeasured: gridWidth > 0, setGridSize };
}
