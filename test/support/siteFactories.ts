import type { CrewTicketRow, Member } from '@/types/sites';

/** The member's id is their first name in lower case. */
export function createMember(name: string, member: Partial<Member> = {}): Member {
  return {
    id: name.split(' ')[0].toLowerCase(),
    name,
    phone: '+61412345678',
    role: 'Fitter',
    crewName: 'A crew',
    parentId: null,
    accessLevel: 'worker',
    isLinked: false,
    isOwner: false,
    isInvited: false,
    requiredTickets: [],
    ...member,
  };
}

export function createTicketRow(name: string, row: Partial<CrewTicketRow> = {}): CrewTicketRow {
  return {
    memberId: createMember(name).id,
    name,
    role: 'Fitter',
    crewName: 'A crew',
    requiredTickets: [],
    expiryDates: {},
    recordedExpiryDates: null,
    sharedTickets: [],
    ...row,
  };
}
