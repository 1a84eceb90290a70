import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { Option } from '@/components/ui/SegmentedControl';
import { SelectField } from '@/components/ui/SelectField';
import { TextField } from '@/components/ui/TextField';
import { MAX_NAME_LENGTH } from '@/constants/limits';
import type { ImportColumn, ImportColumnMapping, ImportField } from '@/types/imports';

const FIELD_OPTIONS: Option<ImportField>[] = [
  { value: 'ignore', label: "Don't import" },
  { value: 'name', label: 'Name' },
  { value: 'firstName', label: 'First name' },
  { value: 'lastName', label: 'Last name' },
  { value: 'phone', label: 'Mobile' },
  { value: 'role', label: 'Role' },
  { value: 'crew', label: 'Crew' },
  { value: 'parent', label: 'Reports to' },
  { value: 'tickets', label: 'Required tickets' },
  { value: 'ticketExpiry', label: 'One ticket: expiry or Yes' },
  { value: 'swing', label: 'Swing' },
  { value: 'firstDay', label: 'First day' },
];

interface ColumnMappingRowProps {
  column: ImportColumn;
  mapping: ImportColumnMapping;
  onChange: (mapping: ImportColumnMapping) => void;
}

export function ColumnMappingRow({ column, mapping, onChange }: ColumnMappingRowProps): ReactNode {
  const isIgnored = mapping.field === 'ignore';
  return (
    <View className="flex-row gap-3 p-3.5">
      <View
        className={clsx(
          'h-9 w-9 items-center justify-center',
          isIgnored ? 'bg-muted' : 'bg-accent',
        )}
      >
        <AppText weight="bold" color={isIgnored ? 'secondary' : 'on-accent'}>
          {column.letter}
        </AppText>
      </View>
      <View className="flex-1 flex-row flex-wrap gap-3">
        <SelectField
          label={column.header || `Column ${column.letter}`}
          hint={column.samples.join('  ·  ') || 'This column is empty.'}
          className="min-w-[230px] flex-1"
          options={FIELD_OPTIONS}
          value={mapping.field}
          onChange={(field) => onChange({ ...mapping, field })}
        />
        {mapping.field === 'ticketExpiry' && (
          <TextField
            label="Ticket name"
            aria-label={`Ticket name for column ${column.letter}`}
            className="min-w-[230px] flex-1"
            maxLength={MAX_NAME_LENGTH}
            value={mapping.ticketName}
            errorMessage={mapping.ticketName.trim() ? undefined : 'Fill this in.'}
            onChangeText={(ticketName) => onChange({ ...mapping, ticketName })}
          />
        )}
      </View>
    </View>
  );
}
