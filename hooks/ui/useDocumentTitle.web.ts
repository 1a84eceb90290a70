import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

/** Names the browser tab and its history entry whenever the caller's screen is focused. */
export function useDocumentTitle(title: string): void {
  useFocusEffect(
    useCallback(() => {
      document.title = `${title} · Flyday`;
    }, [title]),
  );
}
