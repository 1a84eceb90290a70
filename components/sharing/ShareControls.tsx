import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { HeroPanel } from '@/components/ui/HeroPanel';
import { Icon } from '@/components/ui/Icon';
import { LinkBox } from '@/components/ui/LinkBox';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useShareLinkMutation, useShareVisibilityMutation } from '@/hooks/sharing/useShareSettings';
import { useIsOnline } from '@/hooks/useIsOnline';
import { requestConfirmation, showToast } from '@/store/useOverlayStore';
import type { ShareSettings } from '@/types/sharing';

export function ShareControls({ settings }: { settings: ShareSettings }): ReactNode {
  const { isPublic, token, url } = settings;
  const isOnline = useIsOnline();
  const visibilityMutation = useShareVisibilityMutation();
  const linkMutation = useShareLinkMutation();
  const isShared = isPublic && url !== null;
  const isLocked = !isOnline || visibilityMutation.isPending || linkMutation.isPending;

  async function revokeLink(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Revoke this link?',
      message: 'It stops working for everyone who has it, for good. You can create a new one.',
      confirmLabel: 'Revoke',
      isDestructive: true,
    });
    if (isConfirmed)
      linkMutation.mutate('revoke', { onSuccess: () => showToast({ message: 'Link revoked' }) });
  }

  return (
    <>
      <HeroPanel
        overline={isShared ? 'Shared' : 'Not shared'}
        title={
          isShared ? 'Anyone with your link can see your swing' : 'Only you can see your swing'
        }
        titleVariant="heading"
        caption="A link shows each day's type: on site, off, travel, leave or sick. Never your pay, notes, tickets or wellbeing."
        trailing={<Icon name={isShared ? 'home-heart' : 'lock-outline'} size={44} color="accent" />}
      />
      {!isOnline && <Banner message="You need signal to change who can see your swing." />}
      <ListCard>
        <SwitchRow
          title="Share my swing"
          subtitle={isPublic ? 'Public to people with your link' : 'Private: no link works'}
          value={visibilityMutation.isPending ? visibilityMutation.variables : isPublic}
          disabled={isLocked}
          onChange={(value) => visibilityMutation.mutate(value)}
        />
      </ListCard>
      {isShared && (
        <>
          <Card className="p-3">
            <LinkBox url={url} message="See when I'm home:" />
          </Card>
          <ListCard>
            <ListRow
              icon="eye-outline"
              title="See what they see"
              subtitle="No account needed. They can add it to their own calendar."
              onPress={() => router.push(`/share/${token}`)}
            />
          </ListCard>
        </>
      )}
      {url ? (
        <Button
          label="Revoke link"
          icon="link-off"
          variant="danger"
          disabled={isLocked}
          isLoading={linkMutation.isPending}
          onPress={revokeLink}
        />
      ) : (
        <Button
          label="Create link"
          icon="link-plus"
          variant="accent"
          disabled={isLocked}
          isLoading={linkMutation.isPending}
          onPress={() => linkMutation.mutate('create')}
        />
      )}
    </>
  );
}
