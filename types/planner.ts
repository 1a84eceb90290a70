import type { Schemas } from '@/types/schemas';

export type Pattern = Schemas['PatternData'];
export type PatternBlock = Schemas['PatternBlock'];
export type DayEntry = Schemas['DayEntryData'];
export type PayProfile = Schemas['PayProfileData'];
export type TaxBracket = Schemas['TaxBracket'];
export type Scenario = Schemas['ScenarioData'];
export type Ticket = Schemas['TicketData'];
export type Habit = Schemas['HabitData'];
export type HabitLog = Schemas['HabitLogData'];
export type WellbeingLog = Schemas['WellbeingLogData'];
export type Preferences = Schemas['PreferencesData'];
export type Profile = Schemas['ProfileData'];

/** Preferences with each notification switch as a setting of its own. */
export type Settings = Omit<Preferences, 'notifications'> & Preferences['notifications'];

export type SyncCursor = Schemas['SyncCursor'];
export type SyncRecord = Schemas['SyncRecord'];
export type SyncRequest = Schemas['SyncRequest'];
export type SyncResponse = Schemas['SyncResponse'];
export type RecordKind = SyncRecord['kind'];

export interface RecordDataByKind {
  /** Keyed by its effectiveFromDate. */
  pattern: Pattern;
  /** Keyed by date. */
  dayEntry: DayEntry;
  /** Keyed by SINGLETON_KEY. */
  payProfile: PayProfile;
  /** Keyed by UUID. */
  scenario: Scenario;
  /** Keyed by UUID. */
  ticket: Ticket;
  /** Keyed by UUID. */
  habit: Habit;
  /** Keyed by `${habitId}:${date}`. */
  habitLog: HabitLog;
  /** Keyed by date. */
  wellbeingLog: WellbeingLog;
  /** Keyed by SINGLETON_KEY. */
  preferences: Preferences;
  /** Keyed by SINGLETON_KEY. */
  profile: Profile;
}

/** The data of the live records of each kind, by key. */
export type RecordsByKind = { [Kind in RecordKind]: ReadonlyMap<string, RecordDataByKind[Kind]> };

/** An edit of one record. Null data deletes it. */
export type PlannerWrite<Kind extends RecordKind = RecordKind> = {
  [EachKind in Kind]: { kind: EachKind; key: string; data: RecordDataByKind[EachKind] | null };
}[Kind];

/** One version of a record, as the device holds it. Null data is a tombstone. */
export interface RecordVersion extends Omit<SyncRecord, 'updatedAt'> {
  updatedAtMs: number;
  /** In a pending preferences mutation, the value that each edited setting had before. */
  replacedSettings?: Partial<Settings>;
}

export interface RejectedMutation extends RecordVersion {
  message: string;
}
