import type { Schemas } from '@/types/schemas';

export type Roster = Schemas['RosterResponse'];
export type RosterRow = Schemas['RosterRowResponse'];
export type RosterWarning = Schemas['RosterWarningResponse'];
export type RosterHeadcounts = Schemas['RosterHeadcountsResponse'];
export type RosterEdit = Schemas['RosterEdit'];
export type RosterEditResponse = Schemas['RosterEditResponse'];
export type RosterPreset = Schemas['RosterPresetRequest'];
export type RosterMinimum = Schemas['RosterMinimum'];
export type RosterVersion = Schemas['RosterVersionResponse'];
export type RosterVersionList = Schemas['RosterVersionListResponse'];
export type RosterVersionDetail = Schemas['RosterVersionDetailResponse'];
export type RosterDiff = Schemas['RosterDiffResponse'];
export type RosterChange = Schemas['RosterChangeResponse'];
