import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useContentStyle } from '@/hooks/ui/useContentStyle';

interface SidePanelLayoutProps {
  panel: ReactNode;
  /** A list that scrolls by itself and pads its own rows. */
  children: ReactNode;
}

/** A summary beside a list, for a wide Screen with hasColumns and hasOwnScroll. */
export function SidePanelLayout({ panel, children }: SidePanelLayoutProps): ReactNode {
  const contentStyle = useContentStyle();
  return (
    <View className="flex-1 flex-row" style={contentStyle}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        className="w-5/12 flex-none"
        contentContainerClassName="pb-4"
      >
        {panel}
      </ScrollView>
      <View className="-mr-4 flex-1">{children}</View>
    </View>
  );
}
