import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { DayCodeTile } from '@/components/ui/DayCodeTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { listMonthDates } from '@/domain/calendarMonth';
import { getTicketPath } from '@/domain/ticketWallet';
import { type DayEvents, useDayEvents } from '@/hooks/calendar/useDayEvents';
import type { CalendarDate, DayCode } from '@/types/calendar';
import { formatCount } from '@/utils/formatCount';
import { formatDate } from '@/utils/formatDate';

interface AgendaItem {
  date: CalendarDate;
  title: string;
  category: string;
  /** Opened instead of the day. */
  path?: string;
}

function listAgendaItems(
  date: CalendarDate,
  { holidayName, expiringTickets, entry }: DayEvents,
): AgendaItem[] {
  const items: AgendaItem[] = expiringTickets.map(({ key, name }) => ({
    date,
    title: `${name} expires`,
    category: 'Ticket',
    path: getTicketPath(key),
  }));
  if (holidayName) items.push({ date, title: holidayName, category: 'Public holiday' });
  const hoursText = typeof entry?.hours === 'number' ? formatCount(entry.hours, 'hour') : null;
  if (entry?.note) items.push({ date, title: entry.note, category: hoursText ?? 'Note' });
  else if (hoursText) items.push({ date, title: hoursText, category: 'Hours' });
  return items;
}

interface MonthAgendaProps {
  monthStartDate: CalendarDate;
  getDayCode: (date: CalendarDate) => DayCode;
  onPressDay: (date: CalendarDate) => void;
}

/** Names the holidays, ticket expiries and notes that the month view marks. */
export function MonthAgenda({
  monthStartDate,
  getDayCode,
  onPressDay,
}: MonthAgendaProps): ReactNode {
  const getDayEvents = useDayEvents();
  const items = listMonthDates(monthStartDate).flatMap((date) =>
    listAgendaItems(date, getDayEvents(date)),
  );
  if (items.length === 0) return null;
  return (
    <>
      <SectionHeader title={`In ${formatDate(monthStartDate, 'fullMonth')}`} />
      <ListCard>
        {items.map(({ date, title, category, path }) => (
          <ListRow
            key={path ?? `${date} ${category}`}
            leading={<DayCodeTile dayCode={getDayCode(date)} />}
            title={title}
            subtitle={`${formatDate(date)} · ${category}`}
            onPress={() => (path ? router.push(path) : onPressDay(date))}
          />
        ))}
      </ListCard>
    </>
  );
}
