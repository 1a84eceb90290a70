import type { ReactNode } from 'react';

import { type Counter, CounterRow } from '@/components/ui/CounterRow';
import type { ColorToken } from '@/constants/theme';
import type { RosterDiff } from '@/types/rosters';

function createCounter(label: string, cellCount: number, color: ColorToken): Counter {
  return {
    label,
    value: cellCount.toLocaleString('en-AU'),
    color: cellCount > 0 ? color : 'foreground',
  };
}

export function DiffCounters({ diff }: { diff: RosterDiff }): ReactNode {
  return (
    <CounterRow
      counters={[
        createCounter('Changed', diff.changedCellCount, 'foreground'),
        createCounter('Added', diff.addedCellCount, 'success'),
        createCounter('Removed', diff.removedCellCount, 'danger'),
      ]}
    />
  );
}
