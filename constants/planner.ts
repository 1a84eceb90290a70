import type { Preferences, RecordsByKind } from '@/types/planner';

/** The key of a kind that has one record per user. */
export const SINGLETON_KEY = 'default';

export const EMPTY_RECORDS: RecordsByKind = {
  pattern: new Map(),
  dayEntry: new Map(),
  payProfile: new Map(),
  scenario: new Map(),
  ticket: new Map(),
  habit: new Map(),
  habitLog: new Map(),
  wellbeingLog: new Map(),
  preferences: new Map(),
  profile: new Map(),
};

export const DEFAULT_PREFERENCES: Preferences = {
  defaultSide: 'planner',
  holidayRegion: 'AU-WA',
  timezone: 'Australia/Perth',
  notifications: { ticket: true, roster: true, leave: true, gap: true },
  followedSiteId: null,
  partnerShareToken: null,
};
