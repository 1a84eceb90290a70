import type { GridZoom } from '@/types/grid';
import { clampNumber } from '@/utils/clampNumber';

/** Grid text grows with the system's text size up to this factor, and so do its rows. */
export const MAX_GRID_FONT_SCALE = 1.3;

/** A narrower cell is too small to hold a letter or to tap. */
export const MIN_LEGIBLE_CELL_WIDTH = 8;

const DAY_ZOOM_CELL_WIDTH = 32;
const PHONE_SIZES = { name: 112, row: 44, crewRow: 32, dateRow: 44, headcountRow: 44 };
const WIDE_SIZES = { name: 224, row: 30, crewRow: 28, dateRow: 44, headcountRow: 40 };

export interface GridMetrics {
  isWide: boolean;
  zoom: GridZoom;
  dayCount: number;
  cellWidth: number;
  nameColumnWidth: number;
  rowHeight: number;
  crewRowHeight: number;
  dateRowHeight: number;
  headcountRowHeight: number;
  /** The visible width of the cells, without the frozen names. */
  viewportWidth: number;
}

interface GridMetricsInput {
  gridWidth: number;
  isWide: boolean;
  zoom: GridZoom;
  dayCount: number;
  fontScale: number;
}

export function getGridMetrics(input: GridMetricsInput): GridMetrics {
  const { gridWidth, isWide, zoom, dayCount, fontScale } = input;
  const sizes = isWide ? WIDE_SIZES : PHONE_SIZES;
  const scale = clampNumber(fontScale, 1, MAX_GRID_FONT_SCALE);
  const scaleSize = (size: number): number => Math.round(size * scale);

  const nameColumnWidth = scaleSize(sizes.name);
  const viewportWidth = Math.max(0, gridWidth - nameColumnWidth);
  return {
    isWide,
    zoom,
    dayCount,
    cellWidth: zoom === 'days' ? scaleSize(DAY_ZOOM_CELL_WIDTH) : viewportWidth / dayCount,
    nameColumnWidth,
    rowHeight: scaleSize(sizes.row),
    crewRowHeight: scaleSize(sizes.crewRow),
    dateRowHeight: scaleSize(sizes.dateRow),
    headcountRowHeight: scaleSize(sizes.headcountRow),
    viewportWidth,
  };
}

export function getRunBounds(
  run: { startIndex: number; length: number },
  { cellWidth }: GridMetrics,
): { left: number; width: number } {
  return { left: run.startIndex * cellWidth, width: run.length * cellWidth };
}
