import type { Schemas } from '@/types/schemas';

export type AuditFeed = Schemas['AuditFeedResponse'];
export type AuditEvent = Schemas['AuditEventResponse'];
export type AuditKind = AuditEvent['kind'];
export type AuditPeople = Schemas['AuditPeopleResponse'];
export type AuditPerson = Schemas['AuditPersonResponse'];
export type FlyList = Schemas['FlyListResponse'];
export type FlyListDay = Schemas['FlyListDayResponse'];
export type FlyListMember = Schemas['FlyListMemberResponse'];
