import { DAY_CODE_STYLES } from '@/constants/dayCodes';
import type { ColorToken } from '@/constants/theme';
import type { CalendarDate, DayCode } from '@/types/calendar';
import type { IconName } from '@/types/icons';

export interface DayStyle {
  label: string;
  background: ColorToken;
  foreground: ColorToken;
  /** Short text under the date, so that colour is not the only signal. */
  symbol?: string;
  icon?: IconName;
}

export const ROSTER_MARKS = {
  changed: { label: 'Changed by site', icon: 'swap-horizontal' },
  differs: { label: 'Differs from site', icon: 'not-equal-variant' },
} as const;

export type RosterMark = (typeof ROSTER_MARKS)[keyof typeof ROSTER_MARKS];

/** How the month and year views draw one date. */
export interface CalendarDay {
  style: DayStyle;
  holidayName?: string;
  hasTicketExpiry?: boolean;
  hasNote?: boolean;
  rosterMark?: RosterMark;
}

export type CalendarDayGetter = (date: CalendarDate) => CalendarDay;

function createDayStyle(dayCode: DayCode, marker?: Pick<DayStyle, 'symbol' | 'icon'>): DayStyle {
  const { label, background, foreground } = DAY_CODE_STYLES[dayCode];
  return { label, background, foreground, ...marker };
}

export const DAY_STYLES: Record<DayCode, DayStyle> = {
  D: createDayStyle('D', { symbol: 'D' }),
  N: createDayStyle('N', { symbol: 'N' }),
  O: createDayStyle('O'),
  T: createDayStyle('T', { icon: 'airplane' }),
  L: createDayStyle('L', { symbol: 'L' }),
  S: createDayStyle('S', { symbol: 'S' }),
  '-': createDayStyle('-'),
};
