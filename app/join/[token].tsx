import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { InvitationContent } from '@/components/sites/InvitationContent';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useInvitationQuery } from '@/hooks/sites/useInvitations';
import { getErrorMessage, hasErrorCode } from '@/services/api/errors';
import { useAuthStore } from '@/store/useAuthStore';
import { useDeviceStore } from '@/store/useDeviceStore';

export default function InvitationRoute(): ReactNode {
  const { token } = useLocalSearchParams<{ token: string }>();
  const invitationQuery = useInvitationQuery(token);
  const user = useAuthStore((state) => state.session?.user);
  const isSigningUp = user?.displayName === '';
  const exitPath = user ? '/' : '/sign-in';

  // The opening route redirects here for as long as a token is pending.
  useEffect(() => {
    useDeviceStore.setState({ pendingInvitationToken: isSigningUp ? token : null });
  }, [isSigningUp, token]);

  if (isSigningUp) return <Redirect href="/welcome" />;
  return (
    <Screen header={<ScreenHeader overline="Flyday" title="Invitation" backPath={exitPath} />}>
      {hasErrorCode(invitationQuery.error, 'invitation_not_found') ? (
        <EmptyState
          icon="link-variant-off"
          title="This invitation has ended"
          message={getErrorMessage(invitationQuery.error)}
        >
          <Button label="Open Flyday" onPress={() => router.dismissTo(exitPath)} />
        </EmptyState>
      ) : (
        <QueryContent query={invitationQuery}>
          {(invitation) => <InvitationContent token={token} invitation={invitation} />}
        </QueryContent>
      )}
    </Screen>
  );
}
