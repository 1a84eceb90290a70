import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { DateField } from '@/components/ui/DateField';
import { Sheet } from '@/components/ui/Sheet';
import { addDays } from '@/domain/calendarDate';
import type { AuditDateRange } from '@/hooks/reports/useAuditFeed';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';

const SHORTCUTS = [
  { label: 'Today', dayCount: 1 },
  { label: 'Last 7 days', dayCount: 7 },
  { label: 'Last 30 days', dayCount: 30 },
];

interface AuditDateSheetProps {
  dateRange?: AuditDateRange;
  onSelect: (dateRange: AuditDateRange) => void;
  onClose: () => void;
}

export function AuditDateSheet({ dateRange, onSelect, onClose }: AuditDateSheetProps): ReactNode {
  const { today } = useCurrentSite();
  const [startDate, setStartDate] = useState(dateRange?.startDate ?? today);
  const [endDate, setEndDate] = useState(dateRange?.endDate ?? today);
  const isReversed = endDate < startDate;
  return (
    <Sheet
      title="Dates"
      onClose={onClose}
      footer={
        <Button
          label="Show these dates"
          disabled={isReversed}
          onPress={() => onSelect({ startDate, endDate })}
        />
      }
    >
      <View className="flex-row flex-wrap gap-2">
        {SHORTCUTS.map(({ label, dayCount }) => (
          <Chip
            key={label}
            label={label}
            onPress={() => onSelect({ startDate: addDays(today, 1 - dayCount), endDate: today })}
          />
        ))}
      </View>
      <DateField label="First day" value={startDate} maxDate={today} onChange={setStartDate} />
      <DateField
        label="Last day"
        value={endDate}
        maxDate={today}
        errorMessage={isReversed ? 'Pick a day on or after the first day.' : undefined}
        onChange={setEndDate}
      />
    </Sheet>
  );
}
