import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import type { ImportRow } from '@/types/imports';
import { formatDate } from '@/utils/formatDate';
import { formatPhone } from '@/utils/formatPhone';

const STATUS_BADGES = {
  new: { label: 'New', tone: 'success' },
  update: { label: 'Update', tone: 'warning' },
  error: { label: 'Error', tone: 'danger' },
} as const;

export type RowStatus = keyof typeof STATUS_BADGES;

export function getRowStatus(row: ImportRow): RowStatus {
  if (row.errors.length > 0) return 'error';
  return row.isUpdate ? 'update' : 'new';
}

function listDetailLines(row: ImportRow, siteCountry: string): string[] {
  const heldTickets = Object.entries(row.heldTickets).map(([name, expiryDate]) =>
    expiryDate ? `${name} to ${formatDate(expiryDate, 'dayMonthYear')}` : name,
  );
  const lines = [
    [formatPhone(row.phone, siteCountry), row.role, row.crewName],
    [
      row.parentName && `Reports to ${row.parentName}`,
      row.firstDay && `${row.swingLabel} from ${formatDate(row.firstDay, 'dayMonthYear')}`,
    ],
    [
      row.requiredTickets.length > 0 && `Needs ${row.requiredTickets.join(', ')}`,
      heldTickets.length > 0 && `Holds ${heldTickets.join(', ')}`,
    ],
  ];
  return lines.map((parts) => parts.filter(Boolean).join(' · ')).filter(Boolean);
}

export function PreviewRow({ row }: { row: ImportRow }): ReactNode {
  const { country } = useCurrentSite();
  const status = getRowStatus(row);
  return (
    <View
      role="group"
      aria-label={`Row ${row.rowNumber}`}
      className={clsx(
        'flex-row gap-2 border-l-4 py-2.5 pl-1 pr-3.5',
        status === 'error' ? 'border-danger' : 'border-surface',
      )}
    >
      <View className="min-w-10 items-center">
        <AppText variant="micro" color="secondary">
          Row
        </AppText>
        <AppText weight="bold">{row.rowNumber}</AppText>
      </View>
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-start gap-2">
          <AppText weight="semibold" className="flex-1">
            {row.name || 'No name'}
          </AppText>
          <Badge {...STATUS_BADGES[status]} />
        </View>
        <AppText variant="caption" color="secondary">
          {listDetailLines(row, country).join('\n')}
        </AppText>
        {status === 'error' && (
          <AppText variant="caption" weight="semibold" color="danger" className="pt-1">
            {row.errors.join('\n')}
          </AppText>
        )}
      </View>
    </View>
  );
}
