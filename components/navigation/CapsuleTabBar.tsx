import type { ReactNode } from 'react';
import { clsx } from 'clsx';
import { router } from 'expo-router';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { UnreadBadge } from '@/components/navigation/UnreadBadge';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { type Destination, DESTINATIONS, type Side } from '@/constants/navigation';

export function CapsuleTabBar({ side, activePath }: { side: Side; activePath: string }): ReactNode {
  const insets = useSafeAreaInsets();
  const morePath = `/${side}/more`;
  const tabs: Destination[] = [
    ...DESTINATIONS[side].filter((destination) => destination.tabLabel),
    { path: morePath, label: 'More', tabLabel: 'More', icon: 'dots-horizontal' },
  ];
  return (
    <View
      role="navigation"
      className="items-center bg-background px-4 pt-1.5"
      style={{ paddingBottom: Math.max(insets.bottom, 12) }}
    >
      <View className="w-full max-w-[520px] rounded-full bg-tab-edge p-px pb-1">
        <View role="tablist" className="flex-row rounded-full bg-surface p-1">
          {tabs.map(({ path, tabLabel, icon }) => {
            const isActive = path === activePath;
            const color = isActive ? 'on-primary' : 'secondary';
            return (
              <Touchable
                key={path}
                role="tab"
                aria-selected={isActive}
                // As in the system's tab bars, labels keep their size and a long press enlarges one.
                accessibilityShowsLargeContentViewer
                accessibilityLargeContentTitle={tabLabel}
                className={clsx(
                  'min-h-[50px] items-center justify-center rounded-full',
                  isActive ? 'flex-[1.25] bg-primary' : 'flex-1 bg-surface',
                )}
                onPress={() => router.navigate(path)}
              >
                <Icon name={icon} color={color} />
                <AppText
                  variant="micro"
                  weight="semibold"
                  color={color}
                  numberOfLines={1}
                  allowFontScaling={false}
                >
                  {tabLabel}
                </AppText>
                {path === morePath && <UnreadBadge className="absolute left-1/2 top-0.5 ml-2" />}
              </Touchable>
            );
          })}
        </View>
      </View>
    </View>
  );
}
