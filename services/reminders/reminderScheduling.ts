import { listWalletReminders, type WalletReminder } from '@/domain/ticketReminders';
import { getTicketPath } from '@/domain/ticketWallet';
import { replaceScheduledNotifications } from '@/services/reminders/localNotifications';
import type { LocalNotification } from '@/types/localNotifications';
import type { Ticket } from '@/types/planner';

let latestScheduling: Promise<void> = Promise.resolve();

function buildNotification({
  ticketId,
  ticketName,
  daysBeforeExpiry,
  time,
}: WalletReminder): LocalNotification {
  return {
    title: `${ticketName} expires ${daysBeforeExpiry === 0 ? 'today' : `in ${daysBeforeExpiry} days`}`,
    body: 'Renew it, then update the date in your wallet.',
    path: getTicketPath(ticketId),
    time,
  };
}

/** Replaces the device's reminders. Calls run in turn, because two at once would double them. */
export function scheduleTicketReminders(tickets: ReadonlyMap<string, Ticket>): Promise<void> {
  const replaceReminders = (): Promise<void> =>
    replaceScheduledNotifications(listWalletReminders(tickets, new Date()).map(buildNotification));
  latestScheduling = latestScheduling.then(replaceReminders, replaceReminders);
  return latestScheduling;
}

export function cancelTicketReminders(): Promise<void> {
  return scheduleTicketReminders(new Map());
}
