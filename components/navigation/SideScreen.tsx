import type { ReactNode } from 'react';

import { HeaderSideSwitch } from '@/components/navigation/SideSwitch';
import { Screen, type ScreenProps } from '@/components/ui/Screen';
import { ScreenHeader, type ScreenHeaderProps } from '@/components/ui/ScreenHeader';
import type { Side } from '@/constants/navigation';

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
  trailing,
  isFullWidth,
  toolbar,
  ...screenProps
}: SideScreenProps & { side: Side; banner: ReactNode }): ReactNode {
  const header = (
    <ScreenHeader
      overline={overline}
      title={title}
      backPath={backPath}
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
