import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { CREW_TICKET_STYLES } from '@/constants/crewTickets';
import { TONE_COLORS } from '@/constants/theme';
import { type CrewTicketCell, getCrewTicketCell } from '@/domain/crewTickets';
import type { CalendarDate } from '@/types/calendar';
import type { CrewTicketRow, TicketType } from '@/types/sites';
import { describeCrewTicket } from '@/utils/describeCrewTicket';
import { formatDate } from '@/utils/formatDate';

function getCellText({ status, expiryDate }: CrewTicketCell): string {
  if (expiryDate) return `${formatDate(expiryDate, 'dayMonth')} ${expiryDate.slice(2, 4)}`;
  return status === 'missing' ? 'Missing' : 'No expiry';
}

function CellContent({ cell }: { cell: CrewTicketCell }): ReactNode {
  const { icon, tone } = CREW_TICKET_STYLES[cell.status];
  if (cell.status === 'notNeeded') return <Icon name={icon} size={16} color="placeholder" />;
  const { background, foreground } = TONE_COLORS[tone];
  // Valid cells have no fill, so that the problems stand out.
  const isValid = cell.status === 'valid';
  return (
    <View
      className={`flex-1 items-center justify-center gap-0.5 self-stretch bg-${isValid ? 'surface' : background}`}
    >
      <Icon name={icon} size={16} color={foreground} />
      <AppText
        variant="micro"
        weight={isValid ? 'regular' : 'bold'}
        color={isValid ? 'secondary' : foreground}
        className="text-center"
      >
        {getCellText(cell)}
      </AppText>
    </View>
  );
}

interface TicketMatrixRowProps {
  row: CrewTicketRow;
  ticketTypes: TicketType[];
  nameColumnWidth: number;
  today: CalendarDate;
  /** ticketType is undefined when the member's name is pressed. */
  onPress: (ticketType?: TicketType) => void;
}

export function TicketMatrixRow({
  row,
  ticketTypes,
  nameColumnWidth,
  today,
  onPress,
}: TicketMatrixRowProps): ReactNode {
  return (
    <View className="min-h-[52px] flex-row border-b border-border bg-surface">
      <Touchable
        className="justify-center py-1.5 pl-4 pr-1"
        style={{ width: nameColumnWidth }}
        onPress={() => onPress()}
      >
        <AppText variant="caption" weight="semibold" numberOfLines={2} maxFontSizeMultiplier={1.15}>
          {row.name}
        </AppText>
        <AppText variant="micro" color="secondary" numberOfLines={1}>
          {row.role}
        </AppText>
      </Touchable>
      {ticketTypes.map((ticketType) => {
        const cell = getCrewTicketCell(row, ticketType.name, today);
        return (
          <Touchable
            key={ticketType.id}
            aria-label={`${row.name}, ${ticketType.name}: ${describeCrewTicket(cell, today)}`}
            className="flex-1 items-center justify-center border-l border-border p-0.5"
            onPress={() => onPress(ticketType)}
          >
            <CellContent cell={cell} />
          </Touchable>
        );
      })}
    </View>
  );
}
