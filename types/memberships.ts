import type { AbsenceRequest } from '@/types/absences';
import type { Schemas } from '@/types/schemas';

export type Membership = Schemas['MembershipResponse'];
export type OwnRosterChange = Schemas['OwnRosterChangeResponse'];
export type ShiftQuestion = Schemas['ShiftQuestionResponse'];
export type ShiftAnswer = Schemas['ShiftAnswerRequest']['answer'];
export type ShiftAnswerResult = Schemas['ShiftAnswerResponse'];

/** A leave request or sick report that the server has not stored. */
export interface QueuedAbsence {
  id: string;
  siteId: string;
  request: AbsenceRequest;
  /** Why the server refused it; null while it waits to be sent. */
  refusalMessage: string | null;
}

/** What the device stores about the sites that the user works on. */
export interface MembershipSnapshot {
  /** null until this device has fetched them once. */
  memberships: Membership[] | null;
  queuedAbsences: QueuedAbsence[];
  /** By site id, the time of the latest publish whose changes the user has dismissed. */
  seenPublishTimes: Record<string, string>;
}
