import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DAY_CODE_STYLES } from '@/constants/dayCodes';
import { getDayCodeRuns } from '@/domain/dayCodes';

/** A decorative bar with one segment for each run of dayCodes. */
export function DayCodeStrip({ dayCodes }: { dayCodes: string }): ReactNode {
  return (
    <View aria-hidden className="h-2.5 flex-row gap-0.5">
      {getDayCodeRuns(dayCodes).map(({ dayCode, startIndex, length }) => (
        <View
          key={startIndex}
          className={`bg-${dayCode === 'O' ? 'border' : DAY_CODE_STYLES[dayCode].background}`}
          style={{ flex: length }}
        />
      ))}
    </View>
  );
}
