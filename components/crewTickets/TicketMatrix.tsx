import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { TicketMatrixRow } from '@/components/crewTickets/TicketMatrixRow';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useIsWideLayout } from '@/hooks/ui/useIsWideLayout';
import { useListScrollReset } from '@/hooks/ui/useListScrollReset';
import { usePullToRefresh } from '@/hooks/ui/usePullToRefresh';
import { invalidateSiteQueries } from '@/services/api/queryClient';
import type { CrewTicketMatrix, CrewTicketRow, TicketType } from '@/types/sites';

const PHONE_WIDTHS = { nameColumnWidth: 120, minColumnWidth: 76 };
const WIDE_WIDTHS = { nameColumnWidth: 220, minColumnWidth: 104 };
const HEADING_CLASS_NAME =
  'flex-1 items-center justify-center border-l border-border px-1.5 py-1.5';

function ColumnHeading({ name, onPress }: { name: string; onPress?: () => void }): ReactNode {
  const text = (
    <AppText variant="micro" weight="bold" numberOfLines={3} className="max-w-full text-center">
      {name}
    </AppText>
  );
  if (!onPress) return <View className={HEADING_CLASS_NAME}>{text}</View>;
  return (
    <Touchable aria-label={`Edit ${name}`} className={HEADING_CLASS_NAME} onPress={onPress}>
      {text}
    </Touchable>
  );
}

interface TicketMatrixProps {
  matrix: CrewTicketMatrix;
  /** The text that matrix is already filtered by. */
  searchText: string;
  onCellPress: (memberId: string, ticketType?: TicketType) => void;
  onHeadingPress?: (ticketType: TicketType) => void;
}

/** Members by ticket types. Columns that do not fit are paged, so that names stay in view. */
export function TicketMatrix({
  matrix,
  searchText,
  onCellPress,
  onHeadingPress,
}: TicketMatrixProps): ReactNode {
  const { today } = useCurrentSite();
  const listRef = useListScrollReset<CrewTicketRow>(searchText);
  const refreshControl = usePullToRefresh(invalidateSiteQueries);
  const { nameColumnWidth, minColumnWidth } = useIsWideLayout() ? WIDE_WIDTHS : PHONE_WIDTHS;
  const [width, setWidth] = useState(useWindowDimensions().width);
  const [requestedPageIndex, setRequestedPageIndex] = useState(0);

  const pageSize = Math.max(1, Math.floor((width - nameColumnWidth) / minColumnWidth));
  const pageCount = Math.ceil(matrix.ticketTypes.length / pageSize);
  const pageIndex = Math.min(requestedPageIndex, pageCount - 1);
  const ticketTypes = matrix.ticketTypes.slice(pageIndex * pageSize, (pageIndex + 1) * pageSize);

  return (
    <View className="flex-1" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <View className="min-h-14 flex-row border-y border-border bg-muted">
        <View className="flex-row items-center" style={{ width: nameColumnWidth }}>
          {pageCount > 1 && (
            <>
              <IconButton
                icon="chevron-left"
                label="Previous tickets"
                disabled={pageIndex === 0}
                onPress={() => setRequestedPageIndex(pageIndex - 1)}
              />
              <AppText variant="micro" weight="semibold" className="flex-1 text-center">
                {pageIndex + 1}/{pageCount}
              </AppText>
              <IconButton
                icon="chevron-right"
                label="Next tickets"
                disabled={pageIndex === pageCount - 1}
                onPress={() => setRequestedPageIndex(pageIndex + 1)}
              />
            </>
          )}
        </View>
        {ticketTypes.map((ticketType) => (
          <ColumnHeading
            key={ticketType.id}
            name={ticketType.name}
            onPress={onHeadingPress && (() => onHeadingPress(ticketType))}
          />
        ))}
      </View>
      <FlashList
        ref={listRef}
        data={matrix.rows}
        keyExtractor={(row) => row.memberId}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        renderItem={({ item: row }) => (
          <TicketMatrixRow
            row={row}
            ticketTypes={ticketTypes}
            nameColumnWidth={nameColumnWidth}
            today={today}
            onPress={(ticketType) => onCellPress(row.memberId, ticketType)}
          />
        )}
      />
    </View>
  );
}
