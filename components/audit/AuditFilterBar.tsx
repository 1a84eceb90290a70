import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AuditDateSheet } from '@/components/audit/AuditDateSheet';
import { FilterButton } from '@/components/audit/FilterButton';
import { MemberPickerSheet } from '@/components/crew/MemberPickerSheet';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { ListCard } from '@/components/ui/ListCard';
import { QueryFallback } from '@/components/ui/QueryContent';
import { Sheet } from '@/components/ui/Sheet';
import { AUDIT_KIND_STYLES, AUDIT_KINDS } from '@/constants/auditKinds';
import { type AuditFilter, useAuditPeopleQuery } from '@/hooks/reports/useAuditFeed';
import type { AuditPerson } from '@/types/reports';
import { formatDateRange } from '@/utils/formatDate';

interface PersonSheetProps {
  onSelect: (person: AuditPerson) => void;
  onClose: () => void;
}

function PersonSheet(sheetProps: PersonSheetProps): ReactNode {
  const query = useAuditPeopleQuery();
  return (
    <MemberPickerSheet
      {...sheetProps}
      title="Person"
      members={query.data?.people ?? []}
      fallback={query.data ? undefined : <QueryFallback query={query} />}
    />
  );
}

interface AuditFilterBarProps {
  filter: AuditFilter;
  onChange: (filter: AuditFilter) => void;
}

export function AuditFilterBar({ filter, onChange }: AuditFilterBarProps): ReactNode {
  const [openSheet, setOpenSheet] = useState<keyof AuditFilter | null>(null);
  const { kind, person, dateRange } = filter;
  const closeSheet = (): void => setOpenSheet(null);

  function updateFilter(changes: AuditFilter): void {
    closeSheet();
    onChange({ ...filter, ...changes });
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <FilterButton
        label="Activity"
        valueText={kind && AUDIT_KIND_STYLES[kind].label}
        onPress={() => setOpenSheet('kind')}
        onClear={() => updateFilter({ kind: undefined })}
      />
      <FilterButton
        label="Person"
        valueText={person?.name}
        onPress={() => setOpenSheet('person')}
        onClear={() => updateFilter({ person: undefined })}
      />
      <FilterButton
        label="Dates"
        valueText={dateRange && formatDateRange(dateRange.startDate, dateRange.endDate)}
        onPress={() => setOpenSheet('dateRange')}
        onClear={() => updateFilter({ dateRange: undefined })}
      />
      {openSheet === 'kind' && (
        <Sheet title="Activity" onClose={closeSheet}>
          <ListCard>
            {AUDIT_KINDS.map((option) => (
              <ChoiceRow
                key={option}
                role="radio"
                title={AUDIT_KIND_STYLES[option].label}
                icon={AUDIT_KIND_STYLES[option].icon}
                isChecked={option === kind}
                onPress={() => updateFilter({ kind: option })}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
      {openSheet === 'person' && (
        <PersonSheet
          onSelect={(selected) => updateFilter({ person: selected })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'dateRange' && (
        <AuditDateSheet
          dateRange={dateRange}
          onSelect={(selected) => updateFilter({ dateRange: selected })}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}
