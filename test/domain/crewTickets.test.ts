import { filterTicketMatrix, getCrewTicketCell, getRoleTickets } from '@/domain/crewTickets';
import { TODAY } from '@/test/support/factories';
import { createMember, createTicketRow } from '@/test/support/siteFactories';

test.each([
  ['expired', { expiryDates: { CPR: '2027-03-08' } }],
  ['dueSoon', { expiryDates: { CPR: '2027-04-08' } }],
  ['valid', { expiryDates: { CPR: null } }],
  ['missing', { requiredTickets: ['CPR'] }],
  ['notNeeded', {}],
])('getCrewTicketCell returns %s', (expectedStatus, row) => {
  expect(getCrewTicketCell(createTicketRow('Bree', row), 'CPR', TODAY).status).toBe(expectedStatus);
});

test('getCrewTicketCell ignores inherited properties of expiryDates', () => {
  expect(getCrewTicketCell(createTicketRow('Bree'), 'constructor', TODAY).status).toBe('notNeeded');
});

test('filterTicketMatrix keeps only the rows and columns that have the status', () => {
  const expiringRow = createTicketRow('Bree', { expiryDates: { MSIC: '2027-03-20' } });
  const matrix = {
    ticketTypes: [
      { id: 'cpr', name: 'CPR' },
      { id: 'msic', name: 'MSIC' },
    ],
    rows: [createTicketRow('Alex', { expiryDates: { CPR: null } }), expiringRow],
  };

  expect(filterTicketMatrix(matrix, '', 'dueSoon', TODAY)).toEqual({
    ticketTypes: [{ id: 'msic', name: 'MSIC' }],
    rows: [expiringRow],
  });
});

test('getRoleTickets returns only what every member with the role needs', () => {
  const members = [
    createMember('Alex', { requiredTickets: ['CPR', 'MSIC'] }),
    createMember('Bree', { requiredTickets: ['CPR'] }),
    createMember('Cody', { role: 'Operator' }),
  ];

  expect(getRoleTickets(members, 'fitter')).toEqual(['CPR']);
});
