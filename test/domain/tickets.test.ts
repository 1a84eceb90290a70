import { suggestExpiryDates, suggestTicketNames } from '@/domain/ticketForm';
import { listTicketReminders } from '@/domain/ticketReminders';
import { getTicketStatus } from '@/domain/ticketStatus';
import { findLastHomeBreakStart, getTimeSpan, listWalletEntries } from '@/domain/ticketWallet';
import reminderCases from '@/test/fixtures/ticketReminderCases.json';
import { createTicket } from '@/test/support/ticketRecords';

const TODAY = '2027-03-09';

function listReminderDates(expiryDate: string, localSetTime: string, localTime = localSetTime) {
  const ticket = { expiryDate, expirySetAt: new Date(localSetTime).toISOString() };
  return listTicketReminders(ticket, new Date(localTime)).map(({ date }) => date);
}

test.each([
  ['2027-03-08', 'expired'],
  ['2027-03-09', 'dueSoon'],
  ['2027-04-08', 'dueSoon'],
  ['2027-04-09', 'valid'],
  [null, 'valid'],
])('on 9 March, a ticket with expiry %s is %s', (expiryDate, expectedStatus) => {
  expect(getTicketStatus(expiryDate, TODAY)).toBe(expectedStatus);
});

test('the wallet is sorted by expiry, with no expiry last', () => {
  const tickets = new Map([
    ['never', createTicket()],
    ['later', createTicket({ expiryDate: '2030-01-01' })],
    ['expired', createTicket({ expiryDate: '2026-01-01' })],
  ]);

  expect(listWalletEntries(tickets, TODAY).map(({ ticketId }) => ticketId)).toEqual([
    'expired',
    'later',
    'never',
  ]);
});

test.each([
  ['2027-02-25', { count: 12, unit: 'day' }],
  ['2027-11-12', { count: 8, unit: 'month' }],
  ['2030-06-04', { count: 3, unit: 'year' }],
])('the span from 9 March to %s is %o', (date, expectedSpan) => {
  expect(getTimeSpan(TODAY, date)).toEqual(expectedSpan);
});

test.each([
  ['DOODDOLD', '2027-03-14'],
  ['OODD', '2027-03-09'],
  ['DDTOOTD', '2027-03-11'],
  ['DDNT', null],
])('the last break at home in %s starts on %s', (dayCodes, expectedDate) => {
  expect(findLastHomeBreakStart(dayCodes, TODAY)).toBe(expectedDate);
});

describe('listTicketReminders', () => {
  test.each(reminderCases)('$name', ({ expiryDate, localExpirySetTime, expectedDates }) => {
    expect(listReminderDates(expiryDate, localExpirySetTime)).toEqual(expectedDates);
  });

  test('a ticket that had its 7-day reminder gets no other', () => {
    expect(listReminderDates('2027-03-15', '2027-01-01T08:00', '2027-03-09T08:00')).toEqual([]);
  });
});

describe('suggestions', () => {
  test('names match without regard to case', () => {
    expect(suggestTicketNames('work')).toEqual(['Working at Heights', 'High Risk Work Licence']);
  });

  test.each([
    ['MSIC', ['2029-03-09', '2031-03-09']],
    ['White Card', []],
  ])('%s issued on 9 March 2027 suggests the expiry dates %j', (name, expectedDates) => {
    expect(suggestExpiryDates(name, TODAY).map(({ expiryDate }) => expiryDate)).toEqual(
      expectedDates,
    );
  });
});
