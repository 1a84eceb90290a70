import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { UploadPanel } from '@/components/imports/UploadPanel';
import { WebImportNotice } from '@/components/imports/WebImportNotice';
import { Banner } from '@/components/ui/Banner';
import type { ImportDraftEditor } from '@/hooks/imports/useImportDraft';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';

export function ImportEntry({ editor }: { editor: ImportDraftEditor }): ReactNode {
  const { accessLevel } = useCurrentSite();
  if (accessLevel !== 'superintendent') {
    return (
      <Banner
        icon="lock-outline"
        message="Only a superintendent can import crew. Your exports cover your own crew."
      />
    );
  }
  return Platform.OS === 'web' ? <UploadPanel editor={editor} /> : <WebImportNotice />;
}
