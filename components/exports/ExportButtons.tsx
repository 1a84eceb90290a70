import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { type ExportRequest, useExportMutation } from '@/hooks/exports/useExportMutation';
import { useIsOnline } from '@/hooks/useIsOnline';

const FORMAT_BUTTONS = [
  { format: 'xlsx', label: 'Excel', icon: 'file-table-outline', variant: 'primary' },
  { format: 'csv', label: 'CSV', icon: 'file-delimited-outline', variant: 'secondary' },
] as const;

export function ExportButtons(request: ExportRequest): ReactNode {
  const mutation = useExportMutation(request);
  const isOnline = useIsOnline();
  return (
    <View className="flex-row gap-2">
      {FORMAT_BUTTONS.map(({ format, ...buttonProps }) => (
        <Button
          key={format}
          {...buttonProps}
          aria-label={`Export ${request.kind} as ${buttonProps.label}`}
          className="flex-1"
          disabled={!isOnline || mutation.isPending}
          isLoading={mutation.isPending && mutation.variables === format}
          onPress={() => mutation.mutate(format)}
        />
      ))}
    </View>
  );
}
