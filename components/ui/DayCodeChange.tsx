import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DayCodeTile } from '@/components/ui/DayCodeTile';
import { Icon } from '@/components/ui/Icon';
import type { DayCode } from '@/types/calendar';

interface DayCodeChangeProps {
  change: { fromDayCode: DayCode; toDayCode: DayCode };
}

export function DayCodeChange({ change }: DayCodeChangeProps): ReactNode {
  return (
    <View className="flex-row items-center gap-2">
      <DayCodeTile dayCode={change.fromDayCode} />
      <Icon name="arrow-right" size={16} />
      <DayCodeTile dayCode={change.toDayCode} />
    </View>
  );
}
