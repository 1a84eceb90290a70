import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useRef } from 'react';

/** Returns a ref for a FlashList, and scrolls that list to the top when searchText changes. */
export function useListScrollReset<Item>(searchText: string): RefObject<FlashListRef<Item> | null> {
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [searchText]);
  return listRef;
}
