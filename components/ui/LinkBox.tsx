import type { ReactNode } from 'react';
import { Platform, Share, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { copyText } from '@/components/ui/copyText';
import { showErrorToast } from '@/store/useOverlayStore';

const HAS_SHARE_SHEET = Platform.OS !== 'web' || 'share' in navigator;

function openShareSheet(message: string): void {
  Share.share({ message }).catch((error: Error) => {
    // A browser rejects with AbortError when the user closes the sheet.
    if (error.name !== 'AbortError') showErrorToast(error);
  });
}

interface LinkBoxProps {
  url: string;
  /** Sent before url by the share sheet. */
  message: string;
}

export function LinkBox({ url, message }: LinkBoxProps): ReactNode {
  return (
    <View className="gap-2">
      <AppText selectable variant="caption" className="bg-muted p-3">
        {url}
      </AppText>
      <View className="flex-row gap-2">
        <Button
          label="Copy link"
          icon="content-copy"
          variant={HAS_SHARE_SHEET ? 'secondary' : 'accent'}
          className="flex-1"
          onPress={() => copyText(url, 'Link copied')}
        />
        {HAS_SHARE_SHEET && (
          <Button
            label="Send link"
            icon="share-variant-outline"
            variant="accent"
            className="flex-1"
            onPress={() => openShareSheet(`${message} ${url}`)}
          />
        )}
      </View>
    </View>
  );
}
