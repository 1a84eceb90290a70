import type { Schemas } from '@/types/schemas';

export type Absence = Schemas['AbsenceResponse'];
export type AbsenceKind = Absence['kind'];
export type AbsenceRequest = Schemas['AbsenceRequest'];
export type AbsencePeriod = Pick<Absence, 'kind' | 'startDate' | 'endDate'>;

export type CrewAbsence = Schemas['CrewAbsenceResponse'];
export type CrewAbsenceList = Schemas['CrewAbsenceListResponse'];
export type CrewAbsenceRequest = Schemas['CrewAbsenceRequest'];
export type LeaveImpact = Schemas['LeaveImpactResponse'];
export type AbsenceVerdictRequest = Schemas['AbsenceVerdictRequest'];
export type AbsenceCancellationRequest = Schemas['AbsenceCancellationRequest'];
export type RestOfSwingRequest = Schemas['RestOfSwingRequest'];

export type AbsenceReport = Schemas['AbsenceReportResponse'];
export type AbsenceCounts = Schemas['AbsenceCountsResponse'];
export type GapCounts = Schemas['GapCountsResponse'];
