import type { Ticket } from '@/types/planner';

export function createTicket(ticket: Partial<Ticket> = {}): Ticket {
  return {
    name: 'First Aid',
    issuer: null,
    number: null,
    issueDate: null,
    expiryDate: null,
    expirySetAt: '2026-01-01T00:00:00Z',
    photoId: null,
    sharedWithSiteId: null,
    ...ticket,
  };
}

export function createTicketWrite(key: string, ticket: Partial<Ticket> = {}) {
  return { kind: 'ticket', key, data: createTicket(ticket) } as const;
}
