import type { ReactNode } from 'react';
import { useIsFocused } from 'expo-router';
import { Platform, View } from 'react-native';
import { Tabs } from 'expo-router/js-tabs';

import { CapsuleTabBar } from '@/components/navigation/CapsuleTabBar';
import { HasTabBarContext } from '@/components/ui/Screen';
import type { Side } from '@/constants/navigation';
import { useIsWideLayout } from '@/hooks/ui/useIsWideLayout';
import { useTabBarStore } from '@/store/useTabBarStore';

/** On the web an inactive tab stays in the page, where the keyboard could otherwise reach it. */
function TabScene({ children }: { children: ReactNode }): ReactNode {
  const isHidden = !useIsFocused() && Platform.OS === 'web';
  return <View className={isHidden ? 'invisible flex-1' : 'flex-1'}>{children}</View>;
}

export function SideTabs({ side }: { side: Side }): ReactNode {
  const isWide = useIsWideLayout();
  const isTabBarHidden = useTabBarStore((state) => state.isHidden);
  const hasTabBar = !isWide && !isTabBarHidden;
  return (
    <HasTabBarContext value={hasTabBar}>
      <Tabs
        // 'history' forgets the earlier visit to a tab, which makes a browser's Back skip one.
        backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'history'}
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <TabScene>{children}</TabScene>}
        tabBar={({ state }) =>
          hasTabBar && (
            <CapsuleTabBar side={side} activePath={`/${side}/${state.routes[state.index].name}`} />
          )
        }
      />
    </HasTabBarContext>
  );
}
