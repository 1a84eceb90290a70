import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { NotificationPermissionBanner } from '@/components/tickets/NotificationPermissionBanner';
import { Banner } from '@/components/ui/Banner';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { listTicketReminders } from '@/domain/ticketReminders';
import { usePreferences } from '@/hooks/planner/usePreferences';
import type { Ticket } from '@/types/planner';
import { formatDate } from '@/utils/formatDate';

export function TicketReminderList({ ticket }: { ticket: Ticket }): ReactNode {
  const areRemindersOn = usePreferences().notifications.ticket;
  const reminders = listTicketReminders(ticket, new Date());
  if (reminders.length === 0) return null;
  if (!areRemindersOn) {
    return (
      <Banner
        icon="bell-off-outline"
        message="Ticket reminders are turned off."
        action={{ label: 'Change', onPress: () => router.push('/settings') }}
      />
    );
  }
  return (
    <>
      <SectionHeader title="Reminders" />
      <NotificationPermissionBanner />
      <ListCard>
        {reminders.map(({ date, daysBeforeExpiry }) => (
          <ListRow
            key={date}
            icon="bell-outline"
            title={`${formatDate(date, 'weekdayDayMonthYear')}, 9:00 am`}
            subtitle={
              daysBeforeExpiry === 0
                ? 'On the day it expires'
                : `${daysBeforeExpiry} days before it expires`
            }
          />
        ))}
      </ListCard>
    </>
  );
}
