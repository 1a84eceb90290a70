/** A date as YYYY-MM-DD, with no time and no time zone. Strings compare in date order. */
export type CalendarDate = string;

export type DayCode = 'D' | 'N' | 'O' | 'T' | 'L' | 'S' | '-';
