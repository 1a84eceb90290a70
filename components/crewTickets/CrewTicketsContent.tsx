import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';

import { CrewTicketSheet } from '@/components/crewTickets/CrewTicketSheet';
import { MemberTicketsSheet } from '@/components/crewTickets/MemberTicketsSheet';
import { RoleTicketsSheet } from '@/components/crewTickets/RoleTicketsSheet';
import { TicketMatrix } from '@/components/crewTickets/TicketMatrix';
import { TicketTypeSheet } from '@/components/crewTickets/TicketTypeSheet';
import { Button } from '@/components/ui/Button';
import { CounterRow } from '@/components/ui/CounterRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import { CREW_TICKET_STYLES } from '@/constants/crewTickets';
import { TONE_COLORS } from '@/constants/theme';
import {
  countCellsByStatus,
  type CrewTicketStatus,
  filterTicketMatrix,
} from '@/domain/crewTickets';
import { useCanManageSite } from '@/hooks/sites/useCanManageSite';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import type { CrewTicketMatrix, TicketType } from '@/types/sites';

const FILTERS: { status: CrewTicketStatus; label: string }[] = [
  { status: 'expired', label: 'Expired' },
  { status: 'dueSoon', label: 'Due soon' },
  { status: 'missing', label: 'Missing' },
];

export function CrewTicketsContent({ matrix }: { matrix: CrewTicketMatrix }): ReactNode {
  const { today, accessLevel } = useCurrentSite();
  const canManageSite = useCanManageSite();
  const [searchText, setSearchText] = useState('');
  const [statusFilter, setStatusFilter] = useState<CrewTicketStatus | null>(null);
  const [selection, setSelection] = useState<{ memberId: string; ticketType?: TicketType }>();
  const [editedTicketType, setEditedTicketType] = useState<TicketType>();
  const [isRoleSheetOpen, setIsRoleSheetOpen] = useState(false);

  const counts = useMemo(() => countCellsByStatus(matrix, today), [matrix, today]);
  const visibleMatrix = useMemo(
    () => filterTicketMatrix(matrix, searchText, statusFilter, today),
    [matrix, searchText, statusFilter, today],
  );
  const selectedRow = matrix.rows.find(({ memberId }) => memberId === selection?.memberId);
  const clearSelection = (): void => setSelection(undefined);

  return (
    <>
      <View className="gap-3 px-4 pb-3">
        <CounterRow
          counters={FILTERS.map(({ status, label }) => ({
            label,
            value: counts[status],
            color: counts[status]
              ? TONE_COLORS[CREW_TICKET_STYLES[status].tone].foreground
              : undefined,
            isSelected: status === statusFilter,
            onPress: () => setStatusFilter(status === statusFilter ? null : status),
          }))}
        />
        <View className="flex-row gap-2">
          <SearchField
            placeholder="Name, role or crew"
            value={searchText}
            onChangeText={setSearchText}
            className="flex-1"
          />
          {accessLevel === 'superintendent' && (
            <Button
              label="Set by role"
              variant="secondary"
              isCompact
              disabled={!canManageSite}
              onPress={() => setIsRoleSheetOpen(true)}
            />
          )}
        </View>
      </View>
      {visibleMatrix.rows.length > 0 ? (
        <TicketMatrix
          key={statusFilter}
          matrix={visibleMatrix}
          searchText={searchText}
          onCellPress={(memberId, ticketType) => setSelection({ memberId, ticketType })}
          onHeadingPress={canManageSite ? setEditedTicketType : undefined}
        />
      ) : (
        <EmptyState
          icon="account-search-outline"
          title="Nobody found"
          message="Clear the search or tap the counter again to see everyone."
        />
      )}
      {selectedRow && selection?.ticketType && (
        <CrewTicketSheet
          row={selectedRow}
          ticketType={selection.ticketType}
          onClose={clearSelection}
        />
      )}
      {selectedRow && !selection?.ticketType && (
        <MemberTicketsSheet
          row={selectedRow}
          ticketTypes={matrix.ticketTypes}
          onClose={clearSelection}
        />
      )}
      {editedTicketType && (
        <TicketTypeSheet
          matrix={matrix}
          ticketType={editedTicketType}
          onClose={() => setEditedTicketType(undefined)}
        />
      )}
      {isRoleSheetOpen && (
        <RoleTicketsSheet matrix={matrix} onClose={() => setIsRoleSheetOpen(false)} />
      )}
    </>
  );
}
