import type { CalendarDate } from '@/types/calendar';
import type { RosterRow } from '@/types/rosters';

export type GridZoom = 'days' | 'quarter';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rectangle extends Size {
  left: number;
  top: number;
}

/** Identifies one quarter of one site. */
export interface RosterKey {
  siteId: string;
  quarterStart: CalendarDate;
}

/** One column of the grid. */
export interface GridDay {
  date: CalendarDate;
  /** Such as "5 Mar". */
  label: string;
  isToday: boolean;
  holidayName: string | undefined;
}

/** The day indexes from startIndex up to, but not including, endIndex. */
export interface DayWindow {
  startIndex: number;
  endIndex: number;
}

export interface CrewGroup {
  crewName: string;
  rows: RosterRow[];
  isCollapsed: boolean;
}

/** rowIndex counts only the rows that pass the filter and are in an expanded crew. */
export interface GridCell {
  rowIndex: number;
  dayIndex: number;
}

/** anchor is the corner where the selection started, and focus is the corner that moves. */
export interface GridSelection {
  anchor: GridCell;
  focus: GridCell;
}

/** Includes the first and the last index on both axes. */
export interface CellRange {
  firstRowIndex: number;
  lastRowIndex: number;
  firstDayIndex: number;
  lastDayIndex: number;
}

/** A rectangle of cells: one string of day codes per row, all of the same length. */
export type DayCodeBlock = string[];

/** Replaces previousDayCodes with dayCodes in one member's row, from startIndex. */
export interface RowEdit {
  memberId: string;
  startIndex: number;
  previousDayCodes: string;
  dayCodes: string;
}
