import { TODAY } from '@/test/support/factories';
import type { Attendance, AttendanceEntry, AttendanceRequest } from '@/types/attendance';
import type { Backfill, CoverCandidate, CoverMember, CoverOffer, Gap } from '@/types/backfill';

/** The member's id is their name. */
export function createCoverMember(name: string): CoverMember {
  return { memberId: name, name, phone: '+61491570156', role: 'Fitter', crewName: 'A crew' };
}

/** Omit request for a member who has not been asked. */
export function createAttendanceEntry(
  name: string,
  request?: Partial<AttendanceRequest>,
): AttendanceEntry {
  const pendingRequest: AttendanceRequest = {
    status: 'pending',
    sendCount: 1,
    sentAt: '2027-03-08T10:00:00Z',
    replyDueAt: '2027-03-08T21:00:00Z',
    failureCause: null,
    answer: null,
    answerSource: null,
    answeredAt: null,
  };
  return {
    ...createCoverMember(name),
    isArchived: false,
    shiftType: 'night',
    request: request ? { ...pendingRequest, ...request } : null,
    ownGap: null,
    coveredGap: null,
  };
}

export function createAttendance(
  entries: AttendanceEntry[],
  fields: Partial<Attendance> = {},
): Attendance {
  return { date: TODAY, isPublished: true, hasMessageChannel: true, entries, ...fields };
}

export function createGap(fields: Partial<Gap> = {}): Gap {
  return {
    id: 'gap-1',
    date: TODAY,
    shiftType: 'night',
    reason: 'no',
    status: 'open',
    memberId: 'Bree Walsh',
    memberName: 'Bree Walsh',
    role: 'Fitter',
    crewName: 'A crew',
    isMemberReturning: false,
    isDismissed: false,
    isOffering: false,
    ...fields,
  };
}

export function createCandidates(...names: string[]): CoverCandidate[] {
  return names.map((name) => ({ ...createCoverMember(name), recentOnDayCount: 9 }));
}

export function createOffer(name: string, fields: Partial<CoverOffer> = {}): CoverOffer {
  return {
    ...createCoverMember(name),
    id: `offer-${name}`,
    status: 'sent',
    expiresAt: null,
    failureCause: null,
    ...fields,
  };
}

export function createBackfill(fields: Partial<Backfill> = {}): Backfill {
  return {
    gap: createGap(),
    cover: null,
    requiredTickets: ['Confined Space', 'Heights', 'White Card'],
    hasMessageChannel: true,
    skippedMemberIds: [],
    offers: [],
    candidates: createCandidates('Nia Owens'),
    excluded: [],
    ...fields,
  };
}
