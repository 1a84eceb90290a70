import { createContext, use } from 'react';
import type { ViewStyle } from 'react-native';

export const ContentStyleContext = createContext<ViewStyle>({});

/** Returns the column of the enclosing Screen, for content that scrolls by itself. */
export function useContentStyle(): ViewStyle {
  return use(ContentStyleContext);
}
