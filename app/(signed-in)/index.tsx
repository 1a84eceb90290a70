import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { SIDE_HOME_PATHS } from '@/constants/navigation';
import { useCurrentUser } from '@/hooks/auth/useCurrentUser';
import { usePreferences } from '@/hooks/planner/usePreferences';
import { useDeviceStore } from '@/store/useDeviceStore';

export default function OpeningRoute(): ReactNode {
  const { displayName } = useCurrentUser();
  const { defaultSide } = usePreferences();
  const invitationToken = useDeviceStore((state) => state.pendingInvitationToken);
  if (!displayName) return <Redirect href="/welcome" />;
  if (invitationToken) return <Redirect href={`/join/${encodeURIComponent(invitationToken)}`} />;
  return <Redirect href={SIDE_HOME_PATHS[defaultSide]} />;
}
