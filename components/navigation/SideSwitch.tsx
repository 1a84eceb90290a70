import { memo, type ReactNode } from 'react';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { type Side, SIDE_HOME_PATHS, SIDE_OPTIONS } from '@/constants/navigation';
import { useIsWideLayout } from '@/hooks/ui/useIsWideLayout';
import { navigateToTab } from '@/services/navigation';
import { confirmLeave } from '@/store/leaveGuard';

export function SideSwitch({ side, isCompact }: { side: Side; isCompact?: boolean }): ReactNode {
  async function openSide(selectedSide: Side): Promise<void> {
    if (selectedSide !== side && (await confirmLeave()))
      navigateToTab(SIDE_HOME_PATHS[selectedSide]);
  }
  return (
    <SegmentedControl
      label="Side"
      optionRole="tab"
      isCompact={isCompact}
      options={SIDE_OPTIONS}
      value={side}
      onChange={openSide}
    />
  );
}

/** The switch in a tab screen's header. On a wide screen the sidebar has it instead. */
export const HeaderSideSwitch = memo(function HeaderSideSwitch({
  side,
}: {
  side: Side;
}): ReactNode {
  return useIsWideLayout() ? null : <SideSwitch side={side} isCompact />;
});
