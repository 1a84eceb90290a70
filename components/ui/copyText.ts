import * as Clipboard from 'expo-clipboard';

import { showToast } from '@/store/useOverlayStore';

/** Copies text to the clipboard and shows successMessage, or that it failed. */
export async function copyText(text: string, successMessage: string): Promise<void> {
  const isCopied = await Clipboard.setStringAsync(text).catch(() => false);
  showToast(
    isCopied
      ? { message: successMessage }
      : { message: "That didn't copy. Select the text and copy it yourself.", isError: true },
  );
}
