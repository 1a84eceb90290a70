import type { ReactNode } from 'react';

import { MoreMenu } from '@/components/navigation/MoreMenu';
import { RosterScreen } from '@/components/navigation/RosterScreen';

export default function RosterMoreRoute(): ReactNode {
  return (
    <RosterScreen title="More">
      <MoreMenu side="roster" />
    </RosterScreen>
  );
}
