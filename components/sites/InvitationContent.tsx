import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { BrandMark } from '@/components/ui/BrandMark';
import { Button } from '@/components/ui/Button';
import { HeroPanel } from '@/components/ui/HeroPanel';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SIDE_HOME_PATHS } from '@/constants/navigation';
import { ACCESS_LEVELS } from '@/constants/sites';
import { useAcceptInvitationMutation } from '@/hooks/sites/useInvitations';
import { useAuthStore } from '@/store/useAuthStore';
import { selectSite, useDeviceStore } from '@/store/useDeviceStore';
import { showErrorToast, showToast } from '@/store/useOverlayStore';
import type { InvitationDetails } from '@/types/sites';

function openJoinedSite({ siteId, siteName, accessLevel }: InvitationDetails): void {
  showToast({ message: `You've joined ${siteName}` });
  if (accessLevel === 'worker') {
    router.dismissTo('/planner/my-crew');
  } else {
    selectSite(siteId);
    router.dismissTo(SIDE_HOME_PATHS.roster);
  }
}

function AcceptButtons({ token, email }: { token: string; email: string }): ReactNode {
  const { mutate: acceptInvitation, isPending } = useAcceptInvitationMutation(token);
  return (
    <>
      <Button
        label="Join this site"
        variant="accent"
        isLoading={isPending}
        onPress={() =>
          acceptInvitation(undefined, { onSuccess: openJoinedSite, onError: showErrorToast })
        }
      />
      <Button label="Not now" variant="secondary" onPress={() => router.dismissTo('/')} />
      <AppText variant="caption" color="secondary" className="text-center">
        Signed in as {email}
      </AppText>
    </>
  );
}

function SignInButtons({ token }: { token: string }): ReactNode {
  function openSignInPath(path: string): void {
    useDeviceStore.setState({ pendingInvitationToken: token });
    router.replace(path);
  }
  return (
    <>
      <Button
        label="Create a free account"
        variant="accent"
        onPress={() => openSignInPath('/create-account')}
      />
      <Button
        label="I already have an account"
        variant="secondary"
        onPress={() => openSignInPath('/sign-in')}
      />
    </>
  );
}

interface InvitationContentProps {
  token: string;
  invitation: InvitationDetails;
}

export function InvitationContent({ token, invitation }: InvitationContentProps): ReactNode {
  const email = useAuthStore((state) => state.session?.user.email);
  const access = ACCESS_LEVELS[invitation.accessLevel];
  return (
    <>
      <HeroPanel
        overline="You're invited to"
        title={invitation.siteName}
        trailing={<BrandMark size={48} />}
      />
      <ListCard>
        <ListRow
          leading={<Avatar name={invitation.memberName} />}
          title={invitation.memberName}
          subtitle={`${invitation.role} · ${invitation.crewName}`}
        />
      </ListCard>
      <ListCard>
        <ListRow
          icon="key-outline"
          title={`${access.label} access`}
          subtitle={access.description}
        />
        <ListRow
          icon="shield-lock-outline"
          title="Your planner stays private"
          subtitle="The site never sees your pay, notes or wellbeing, and only the tickets you share"
        />
      </ListCard>
      {email ? <AcceptButtons token={token} email={email} /> : <SignInButtons token={token} />}
    </>
  );
}
