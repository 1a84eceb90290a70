import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { CalendarDay } from '@/components/calendar/calendarDay';
import type { ColorToken } from '@/constants/theme';
import { useThemeColors } from '@/hooks/ui/useTheme';

const COLUMN_COUNT = 7;
const CELL_SIZE = 14;
const CELL_OUTLINE = 'h13.5v12h-13.5z';
const HOLIDAY_OUTLINE = 'm7.5 1h5v5z';
const TODAY_OUTLINE = 'm3.75 6a3 3 0 1 0 6 0a3 3 0 1 0 -6 0z';
const TICKET_OUTLINE = 'm1.5 8a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0 -5 0z';
// Keeps the ticket dot visible on a night shift's dark cell.
const TICKET_RING_OUTLINE = 'm0.5 8a3.5 3.5 0 1 0 7 0a3.5 3.5 0 1 0 -7 0z';

interface MiniMonthProps {
  days: CalendarDay[];
  firstWeekdayIndex: number;
  /** The index of today in days, or -1. */
  todayIndex: number;
  rowHeight: number;
}

function appendPath(paths: Map<ColorToken, string>, color: ColorToken, path: string): void {
  paths.set(color, (paths.get(color) ?? '') + path);
}

/** Returns one path per colour, with the cells before the markers that are drawn over them. */
function buildPaths({
  days,
  firstWeekdayIndex,
  todayIndex,
}: MiniMonthProps): [ColorToken, string][] {
  const cellPaths = new Map<ColorToken, string>();
  const markerPaths = new Map<ColorToken, string>();
  days.forEach(({ style, holidayName, hasTicketExpiry }, dayIndex) => {
    const cellIndex = firstWeekdayIndex + dayIndex;
    const x = (cellIndex % COLUMN_COUNT) * CELL_SIZE;
    const y = Math.floor(cellIndex / COLUMN_COUNT) * CELL_SIZE;
    const origin = `M${x} ${y}`;
    appendPath(cellPaths, style.background, origin + CELL_OUTLINE);
    if (holidayName) appendPath(markerPaths, style.foreground, origin + HOLIDAY_OUTLINE);
    if (dayIndex === todayIndex) appendPath(markerPaths, style.foreground, origin + TODAY_OUTLINE);
    if (hasTicketExpiry) {
      appendPath(markerPaths, 'surface', origin + TICKET_RING_OUTLINE);
      appendPath(markerPaths, 'danger', origin + TICKET_OUTLINE);
    }
  });
  return [...cellPaths, ...markerPaths];
}

/** A month drawn as a few SVG paths, so that a year mounts about 50 nodes instead of 365 views. */
export function MiniMonth(props: MiniMonthProps): ReactNode {
  const colors = useThemeColors();
  const rowCount = Math.ceil((props.firstWeekdayIndex + props.days.length) / COLUMN_COUNT);
  return (
    <Svg
      aria-hidden
      width="100%"
      height={rowCount * props.rowHeight}
      viewBox={`0 0 ${COLUMN_COUNT * CELL_SIZE} ${rowCount * CELL_SIZE}`}
      preserveAspectRatio="none"
    >
      {buildPaths(props).map(([color, path], pathIndex) => (
        <Path key={pathIndex} d={path} fill={colors[color]} />
      ))}
    </Svg>
  );
}
