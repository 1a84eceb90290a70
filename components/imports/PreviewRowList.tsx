import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { getRowStatus, PreviewRow, type RowStatus } from '@/components/imports/PreviewRow';
import { Banner } from '@/components/ui/Banner';
import { CounterRow } from '@/components/ui/CounterRow';
import { ListCardItem } from '@/components/ui/ListCard';
import { useContentStyle } from '@/hooks/ui/useContentStyle';
import type { ImportRow } from '@/types/imports';

const STATUS_COUNTERS = [
  { status: 'error', label: 'With errors', color: 'danger' },
  { status: 'update', label: 'Updates', color: 'warning' },
  { status: 'new', label: 'New', color: 'success' },
] as const;

interface PreviewRowListProps {
  rows: ImportRow[];
  /** Shown between the counters and the rows. */
  children: ReactNode;
}

/** Lists the rows with errors first, under counters that filter by status. */
export function PreviewRowList({ rows, children }: PreviewRowListProps): ReactNode {
  const contentStyle = useContentStyle();
  const [filter, setFilter] = useState<RowStatus | null>(null);
  const groups = STATUS_COUNTERS.map((counter) => ({
    ...counter,
    rows: rows.filter((row) => getRowStatus(row) === counter.status),
  }));
  const visibleRows = groups
    .filter(({ status }) => filter === null || status === filter)
    .flatMap((group) => group.rows);
  const counters = groups.map(({ status, label, color, rows: { length } }) => ({
    label,
    value: length,
    color: length > 0 ? color : undefined,
    isSelected: status === filter,
    onPress: () => setFilter(status === filter ? null : status),
  }));

  return (
    <FlashList
      data={visibleRows}
      keyExtractor={(row) => String(row.rowNumber)}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <View className="gap-3 pb-3" style={contentStyle}>
          <CounterRow counters={counters} />
          {children}
          {visibleRows.length === 0 && (
            <Banner
              message="There are no rows like that."
              action={{ label: 'Show all', onPress: () => setFilter(null) }}
            />
          )}
        </View>
      }
      ListFooterComponent={<View className="h-4" />}
      renderItem={({ item: row, index }) => (
        <View style={contentStyle}>
          <ListCardItem isLast={index === visibleRows.length - 1}>
            <PreviewRow row={row} />
          </ListCardItem>
        </View>
      )}
    />
  );
}
