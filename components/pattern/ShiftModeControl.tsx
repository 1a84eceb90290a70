import type { ReactNode } from 'react';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { PatternBlock } from '@/types/planner';
import { SHIFT_MODE_LABELS } from '@/utils/formatPattern';

const SHIFT_MODE_OPTIONS = (['days', 'nights', 'daysThenNights'] as const).map((value) => ({
  value,
  label: SHIFT_MODE_LABELS[value],
}));

interface ShiftModeControlProps {
  value: PatternBlock['shiftMode'];
  onChange: (shiftMode: PatternBlock['shiftMode']) => void;
}

export function ShiftModeControl(props: ShiftModeControlProps): ReactNode {
  return <SegmentedControl label="Shifts" options={SHIFT_MODE_OPTIONS} {...props} />;
}
