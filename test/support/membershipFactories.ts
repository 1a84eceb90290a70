import { SINGLETON_KEY } from '@/constants/planner';
import { mockApi } from '@/test/support/apiMock';
import { createPreferences } from '@/test/support/plannerRecords';
import type { Absence } from '@/types/absences';
import type { Membership, OwnRosterChange, ShiftQuestion } from '@/types/memberships';

export const FOLLOW_SITE_WRITE = {
  kind: 'preferences',
  key: SINGLETON_KEY,
  data: createPreferences({ followedSiteId: 'site-1' }),
} as const;

/** The roster has nights from 8 to 11 March, then three days off. */
export function createMembership(fields: Partial<Membership> = {}): Membership {
  return {
    siteId: 'site-1',
    siteName: 'Red Hill Mine',
    role: 'Fitter',
    crewName: 'A crew',
    requiredTickets: [],
    roster: { startDate: '2027-03-08', dayCodes: 'NNNNOOO' },
    preset: null,
    rosterChanges: [],
    questions: [],
    absences: [],
    ...fields,
  };
}

export function mockMembership(fields: Partial<Membership> = {}) {
  return mockApi('GET /memberships', { memberships: [createMembership(fields)] });
}

export function createAbsence(fields: Partial<Absence> = {}): Absence {
  return {
    id: 'absence-1',
    kind: 'leave',
    status: 'pending',
    startDate: '2027-03-10',
    endDate: '2027-03-11',
    note: '',
    createdAt: '2027-03-01T02:00:00Z',
    recordedByName: null,
    decidedByName: null,
    decisionNote: '',
    ...fields,
  };
}

export function createShiftQuestion(fields: Partial<ShiftQuestion> = {}): ShiftQuestion {
  return {
    id: 'question-1',
    kind: 'attendance',
    date: '2027-03-10',
    shiftType: 'night',
    role: 'Fitter',
    closesAt: '2027-03-10T14:00:00Z',
    answer: null,
    ...fields,
  };
}

export const ROSTER_CHANGE: OwnRosterChange = {
  date: '2027-03-11',
  fromDayCode: 'O',
  toDayCode: 'N',
  publishedAt: '2027-03-07T02:00:00Z',
};
