import type { ReactNode } from 'react';

import { InvitationLink } from '@/components/crew/InvitationLink';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import {
  useCancelInvitationMutation,
  useCreateInvitationMutation,
} from '@/hooks/sites/useInvitations';
import { useUnlinkMemberMutation } from '@/hooks/sites/useMembers';
import { useIsOnline } from '@/hooks/useIsOnline';
import { requestConfirmation, showErrorToast } from '@/store/useOverlayStore';
import type { Member } from '@/types/sites';

function LinkedAccountCard({ member }: { member: Member }): ReactNode {
  const isOnline = useIsOnline();
  const unlinkMutation = useUnlinkMemberMutation(member.id);

  async function unlinkAccount(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Unlink ${member.name}?`,
      message: 'They stay on the roster, but lose this site in the app and stop sharing tickets.',
      confirmLabel: 'Unlink account',
      isDestructive: true,
    });
    if (isConfirmed) unlinkMutation.mutate(undefined, { onError: showErrorToast });
  }

  return (
    <ListCard>
      <ListRow
        icon="check-circle-outline"
        color="success"
        title="Joined on Flyday"
        subtitle="Their account is linked"
        trailing={
          <Button
            label="Unlink"
            variant="secondary"
            isCompact
            disabled={!isOnline}
            isLoading={unlinkMutation.isPending}
            onPress={unlinkAccount}
          />
        }
      />
    </ListCard>
  );
}

function InvitationCard({ member }: { member: Member }): ReactNode {
  const isOnline = useIsOnline();
  const createMutation = useCreateInvitationMutation(member.id);
  const cancelMutation = useCancelInvitationMutation(member.id);
  return (
    <ListCard>
      {createMutation.data ? (
        <InvitationLink member={member} invitation={createMutation.data} />
      ) : (
        <ListRow
          icon="cellphone-link"
          title={member.isInvited ? 'Invited' : 'Not on Flyday yet'}
          subtitle={member.isInvited ? 'Waiting for them to join' : 'Put the roster on their phone'}
          trailing={
            <Button
              label={member.isInvited ? 'New link' : 'Invite'}
              variant="accent"
              isCompact
              disabled={!isOnline}
              isLoading={createMutation.isPending}
              onPress={() => createMutation.mutate(undefined, { onError: showErrorToast })}
            />
          }
        />
      )}
      {member.isInvited && (
        <Button
          label="Cancel invitation"
          variant="plain"
          isCompact
          disabled={!isOnline}
          isLoading={cancelMutation.isPending}
          onPress={() =>
            cancelMutation.mutate(undefined, {
              onSuccess: createMutation.reset,
              onError: showErrorToast,
            })
          }
        />
      )}
    </ListCard>
  );
}

export function MemberAccountCard({ member }: { member: Member }): ReactNode {
  return member.isLinked ? (
    <LinkedAccountCard member={member} />
  ) : (
    <InvitationCard member={member} />
  );
}
