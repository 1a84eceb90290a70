import { matchesMemberSearch } from '@/domain/memberSearch';
import { getTicketStatus, type TicketStatus } from '@/domain/ticketStatus';
import type { CalendarDate } from '@/types/calendar';
import type { CrewTicketMatrix, CrewTicketRow, Member } from '@/types/sites';

/** missing is required and not held; notNeeded is neither required nor held. */
export type CrewTicketStatus = TicketStatus | 'missing' | 'notNeeded';

export interface CrewTicketCell {
  status: CrewTicketStatus;
  expiryDate: CalendarDate | null;
}

export function getCrewTicketCell(
  row: CrewTicketRow,
  ticketName: string,
  today: CalendarDate,
): CrewTicketCell {
  if (Object.hasOwn(row.expiryDates, ticketName)) {
    const expiryDate = row.expiryDates[ticketName];
    return { status: getTicketStatus(expiryDate, today), expiryDate };
  }
  const status = row.requiredTickets.includes(ticketName) ? 'missing' : 'notNeeded';
  return { status, expiryDate: null };
}

export function countCellsByStatus(
  { rows, ticketTypes }: CrewTicketMatrix,
  today: CalendarDate,
): Record<CrewTicketStatus, number> {
  const counts = { expired: 0, dueSoon: 0, valid: 0, missing: 0, notNeeded: 0 };
  for (const row of rows) {
    for (const { name } of ticketTypes) counts[getCrewTicketCell(row, name, today).status] += 1;
  }
  return counts;
}

/** Keeps the rows that match searchText, then the rows and columns with a cell of status. */
export function filterTicketMatrix(
  matrix: CrewTicketMatrix,
  searchText: string,
  status: CrewTicketStatus | null,
  today: CalendarDate,
): CrewTicketMatrix {
  const rows = matrix.rows.filter((row) => matchesMemberSearch(row, searchText));
  if (status === null) return { ...matrix, rows };

  const hasStatus = (row: CrewTicketRow, ticketName: string): boolean =>
    getCrewTicketCell(row, ticketName, today).status === status;
  return {
    rows: rows.filter((row) => matrix.ticketTypes.some(({ name }) => hasStatus(row, name))),
    ticketTypes: matrix.ticketTypes.filter(({ name }) => rows.some((row) => hasStatus(row, name))),
  };
}

/** Returns the tickets that every member with role needs. */
export function getRoleTickets(members: Member[], role: string): string[] {
  const roleKey = role.trim().toLowerCase();
  const roleMembers = members.filter((member) => member.role.toLowerCase() === roleKey);
  return (roleMembers.at(0)?.requiredTickets ?? []).filter((ticketName) =>
    roleMembers.every((member) => member.requiredTickets.includes(ticketName)),
  );
}
