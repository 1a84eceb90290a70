import { addDays, listDates } from '@/domain/calendarDate';
import { type DayCodeRange, getRangeDayCode } from '@/domain/dayCodes';
import { buildDayEntryWrite, type EditableSchedule } from '@/domain/dayEdit';
import { getEntryDayCode, type Schedule } from '@/domain/schedule';
import type { CalendarDate } from '@/types/calendar';
import type { OwnRosterChange } from '@/types/memberships';
import type { PlannerWrite } from '@/types/planner';

/** Returns whether the day entry of date disagrees with a day that the followed site rostered. */
export function differsFromRoster(
  { dayEntries, followedRoster }: Schedule,
  date: CalendarDate,
): boolean {
  const entryDayCode = getEntryDayCode(dayEntries.get(date));
  if (!entryDayCode || !followedRoster) return false;
  const rosterDayCode = getRangeDayCode(followedRoster, date);
  return rosterDayCode !== '-' && rosterDayCode !== entryDayCode;
}

/** Returns each date's net change since seenPublishTime. changes has the oldest publish first. */
export function listUnseenChanges(
  changes: OwnRosterChange[],
  seenPublishTime: string | undefined,
): OwnRosterChange[] {
  const seenTimeMs = seenPublishTime ? Date.parse(seenPublishTime) : 0;
  const changesByDate = new Map<CalendarDate, OwnRosterChange>();
  for (const change of changes.filter(({ publishedAt }) => Date.parse(publishedAt) > seenTimeMs)) {
    const { fromDayCode } = changesByDate.get(change.date) ?? change;
    changesByDate.set(change.date, { ...change, fromDayCode });
  }
  return [...changesByDate.values()]
    .filter((change) => change.fromDayCode !== change.toDayCode)
    .sort((first, second) => first.date.localeCompare(second.date));
}

/**
 * Returns the entries that keep the followed roster's past days when nextRoster replaces it. They
 * stop where nextRoster starts, and leave alone any type that the worker set.
 */
export function buildPastDayWrites(
  schedule: EditableSchedule,
  nextRoster: DayCodeRange | null,
  today: CalendarDate,
): PlannerWrite<'dayEntry'>[] {
  const { followedRoster, dayEntries } = schedule;
  if (!followedRoster) return [];
  const [cutoffDate] = [today, nextRoster?.startDate ?? today].sort();
  return listDates(followedRoster.startDate, addDays(cutoffDate, -1)).flatMap((date) => {
    const dayCode = getRangeDayCode(followedRoster, date);
    if (dayCode === '-' || dayEntries.get(date)?.type) return [];
    return buildDayEntryWrite({ patterns: [], dayEntries }, date, { dayCode });
  });
}
