import type { ReactNode } from 'react';

import { HeaderSideSwitch } from '@/components/navigation/SideSwitch';
import { Screen, type ScreenProps } from '@/components/ui/Screen';
import { ScreenHeader, type ScreenHeaderProps } from '@/components/ui/ScreenHeader';
import type { Side } from '@/constants/navigation';
import { useIsWideLayout } from '@/hooks/ui/useIsWideLayout';

// A screen with one of these back paths is a sidebar destination, so it has no parent when wide.
const TOP_LEVEL_BACK_PATHS = ['/', '/planner/more', '/roster/more'];

export interface SideScreenProps
  extends Omit<ScreenProps, 'header'>, Omit<ScreenHeaderProps, 'children'> {
  /** Controls that stay under the title while the content scrolls. */
  toolbar?: ReactNode;
}

/** A screen of one side. Without backPath it is a tab screen, and shows the side switch. */
export function SideScreen({
  side,
  banner,
  overline,
  title,
  backPath,
  titleControls,
  trailing,
  isFullWidth,
  toolbar,
  ...screenProps
}: SideScreenProps & { side: Side; banner: ReactNode }): ReactNode {
  const isInSidebar = useIsWideLayout() && TOP_LEVEL_BACK_PATHS.some((path) => path === backPath);
  const header = (
    <ScreenHeader
      overline={overline}
      title={title}
      titleControls={titleControls}
      backPath={isInSidebar ? undefined : backPath}
      isFullWidth={isFullWidth}
      trailing={
        <>
          {trailing}
          {!backPath && <HeaderSideSwitch side={side} />}
        </>
      }
    >
      {banner}
      {toolbar}
    </ScreenHeader>
  );
  return <Screen {...screenProps} header={header} />;
}
