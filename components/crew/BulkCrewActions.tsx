import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useDownloadInvitationsMutation } from '@/hooks/sites/useInvitations';
import { useIsOnline } from '@/hooks/useIsOnline';
import { requestConfirmation, showErrorToast } from '@/store/useOverlayStore';

export function BulkCrewActions(): ReactNode {
  const isOnline = useIsOnline();
  const downloadMutation = useDownloadInvitationsMutation();

  async function downloadInvitations(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Download all invitations?',
      message:
        "You get a spreadsheet with a link for each person who hasn't joined. Send each person only their own link.",
      confirmLabel: 'Download',
    });
    if (isConfirmed) downloadMutation.mutate(undefined, { onError: showErrorToast });
  }

  return (
    <View className="flex-row gap-2 pb-3">
      <Button
        label="Invite everyone"
        icon="download-outline"
        variant="secondary"
        isCompact
        className="flex-1"
        disabled={!isOnline}
        isLoading={downloadMutation.isPending}
        onPress={downloadInvitations}
      />
      <Button
        label="Import crew"
        icon="file-table-outline"
        variant="secondary"
        isCompact
        className="flex-1"
        onPress={() => router.push('/roster/import-export')}
      />
    </View>
  );
}
