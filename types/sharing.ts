import type { Schemas } from '@/types/schemas';

export type ShareSettings = Schemas['ShareSettingsResponse'];
export type ShareLinkAction = Schemas['ShareLinkRequest']['action'];
export type SharedCalendar = Schemas['SharedCalendarResponse'];
