import type { ReactNode } from 'react';

import { CounterRow } from '@/components/ui/CounterRow';
import type { RosterDiff } from '@/types/rosters';

export function DiffCounters({ diff }: { diff: RosterDiff }): ReactNode {
  return (
    <CounterRow
      counters={[
        { label: 'Changed', value: diff.changedCellCount },
        { label: 'Added', value: diff.addedCellCount, color: 'success' },
        { label: 'Removed', value: diff.removedCellCount, color: 'danger' },
      ]}
    />
  );
}
