import { Linking } from 'react-native';

import { showToast } from '@/store/useOverlayStore';

/** Opens url in another app, or shows a toast if the device has none for its scheme. */
export function openExternalUrl(url: string): void {
  Linking.openURL(url).catch(() =>
    showToast({ message: 'This device has no app for that.', isError: true }),
  );
}
