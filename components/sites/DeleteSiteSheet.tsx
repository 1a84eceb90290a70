import { type ReactNode, useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useDeleteSiteMutation } from '@/hooks/sites/useSiteAdministration';
import { showErrorToast, showToast } from '@/store/useOverlayStore';

const CONFIRMATION_WORD = 'DELETE';

export function DeleteSiteSheet({ onClose }: { onClose: () => void }): ReactNode {
  const site = useCurrentSite();
  const deleteMutation = useDeleteSiteMutation();
  const [typedText, setTypedText] = useState('');

  async function deleteSite(): Promise<void> {
    await deleteMutation.mutateAsync();
    showToast({ message: `${site.name} deleted` });
  }

  return (
    <Sheet
      overline={site.name}
      title="Delete this site?"
      onClose={onClose}
      footer={
        <Button
          label="Delete for good"
          variant="danger"
          disabled={typedText.trim().toUpperCase() !== CONFIRMATION_WORD}
          isLoading={deleteMutation.isPending}
          onPress={() => deleteSite().catch(showErrorToast)}
        />
      }
    >
      <Banner
        tone="danger"
        icon="alert-outline"
        message="Its crew, tickets, published rosters and audit trail are deleted for everyone. This can't be undone, so export what you need first."
      />
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        value={typedText}
        onChangeText={setTypedText}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Sheet>
  );
}
