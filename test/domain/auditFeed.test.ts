import { buildAuditFeedItems } from '@/domain/auditFeed';
import type { AuditEvent, AuditKind } from '@/types/reports';

function createEvents(count: number, kind: AuditKind, date = '2027-03-09'): AuditEvent[] {
  return Array.from({ length: count }, (_, id) => ({
    id,
    kind,
    date,
    at: `${date}T01:00Z`,
    text: 'Event',
  }));
}

function listItemTypes(events: AuditEvent[], expandedId?: number) {
  return buildAuditFeedItems(events, ({ id }) => id === expandedId).map(({ type }) => type);
}

test('four attendance events collapse into a group', () => {
  expect(listItemTypes(createEvents(4, 'attendance'))).toEqual(['date', 'group']);
});

test('three attendance events stay separate', () => {
  expect(listItemTypes(createEvents(3, 'attendance'))).toEqual(['date', 'event', 'event', 'event']);
});

test('other kinds never collapse', () => {
  expect(listItemTypes(createEvents(4, 'edit'))).not.toContain('group');
});

test('a run stays expanded when newer events join it', () => {
  expect(listItemTypes(createEvents(6, 'attendance'), 2)).not.toContain('group');
});

test('a run ends at a new date', () => {
  const events = [...createEvents(4, 'attendance'), ...createEvents(1, 'attendance', '2027-03-08')];

  expect(listItemTypes(events)).toEqual(['date', 'group', 'date', 'event']);
});
