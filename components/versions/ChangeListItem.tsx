import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DayCodeChange } from '@/components/ui/DayCodeChange';
import { ListCardItem } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { countDaysBetween } from '@/domain/calendarDate';
import type { RosterChange } from '@/types/rosters';
import { formatDate, formatDateRange } from '@/utils/formatDate';

const KIND_LABELS = { changed: 'Changed', added: 'Added', removed: 'Removed' };

function formatChangeDates({ startDate, endDate }: RosterChange): string {
  if (startDate === endDate) return formatDate(startDate);
  return `${formatDateRange(startDate, endDate)} · ${countDaysBetween(startDate, endDate) + 1} days`;
}

interface ChangeListItemProps {
  changes: RosterChange[];
  index: number;
}

/** Renders changes[index], under a heading if it is the first of its kind. */
export function ChangeListItem({ changes, index }: ChangeListItemProps): ReactNode {
  const change = changes[index];
  return (
    <View testID="roster-change">
      {change.kind !== changes[index - 1]?.kind && (
        <View className="py-3">
          <SectionHeader title={KIND_LABELS[change.kind]} />
        </View>
      )}
      <ListCardItem isLast={change.kind !== changes[index + 1]?.kind}>
        <ListRow
          title={change.memberName}
          subtitle={formatChangeDates(change)}
          trailing={<DayCodeChange change={change} />}
        />
      </ListCardItem>
    </View>
  );
}
