import type { CalendarDate } from '@/types/calendar';
import type { AuditEvent } from '@/types/reports';

const MIN_GROUP_SIZE = 4;

type AuditFeedItem = { key: string } & (
  | { type: 'date'; date: CalendarDate }
  | { type: 'event'; event: AuditEvent }
  | { type: 'group'; events: AuditEvent[] }
);

function splitIntoRuns(events: AuditEvent[]): AuditEvent[][] {
  const runs: AuditEvent[][] = [];
  for (const event of events) {
    const run = runs.at(-1);
    if (run?.[0].kind === event.kind && run[0].date === event.date) run.push(event);
    else runs.push([event]);
  }
  return runs;
}

/**
 * Puts events under date headings, and collapses each long run of attendance events into a group
 * unless isExpanded is true for one of them.
 */
export function buildAuditFeedItems(
  events: AuditEvent[],
  isExpanded: (event: AuditEvent) => boolean,
): AuditFeedItem[] {
  return splitIntoRuns(events).flatMap((run, runIndex, runs) => {
    const { id, date, kind } = run[0];
    const isCollapsed =
      kind === 'attendance' && run.length >= MIN_GROUP_SIZE && !run.some(isExpanded);
    const items: AuditFeedItem[] = isCollapsed
      ? [{ key: `group-${id}`, type: 'group', events: run }]
      : run.map((event) => ({ key: `event-${event.id}`, type: 'event', event }));
    if (date !== runs[runIndex - 1]?.[0].date) items.unshift({ key: date, type: 'date', date });
    return items;
  });
}
