import { type ReactNode, useCallback } from 'react';
import { clsx } from 'clsx';
import { router, useFocusEffect, usePathname } from 'expo-router';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SideSwitch } from '@/components/navigation/SideSwitch';
import { UnreadBadge } from '@/components/navigation/UnreadBadge';
import { AppText } from '@/components/ui/AppText';
import { BrandMark } from '@/components/ui/BrandMark';
import { Icon } from '@/components/ui/Icon';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { Touchable } from '@/components/ui/Touchable';
import {
  ACCOUNT_DESTINATIONS,
  CREATE_SITE_DESTINATION,
  DESTINATIONS,
  NOTIFICATIONS_PATH,
} from '@/constants/navigation';
import { useSitesQuery } from '@/hooks/sites/useSitesQuery';
import { useCurrentSide } from '@/hooks/ui/useCurrentSide';
import { confirmLeave } from '@/store/leaveGuard';
import { useOverlayStore } from '@/store/useOverlayStore';

const SIDEBAR_WIDTH = 216;

async function openDestination(path: string): Promise<void> {
  if (await confirmLeave()) router.navigate(path);
}

export function Sidebar(): ReactNode {
  const side = useCurrentSide();
  const pathname = usePathname();
  const insets = useSafeAreaInsets();
  const sites = useSitesQuery(side === 'roster').data?.sites;
  const sideDestinations =
    side === 'roster' && sites?.length === 0 ? [CREATE_SITE_DESTINATION] : DESTINATIONS[side];

  useFocusEffect(
    useCallback(() => {
      useOverlayStore.setState({ sidebarWidth: SIDEBAR_WIDTH });
      return () => useOverlayStore.setState({ sidebarWidth: 0 });
    }, []),
  );

  return (
    <View
      role="navigation"
      className="bg-hero"
      style={{ width: SIDEBAR_WIDTH, paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <View className="flex-row items-center gap-3 p-5">
        <BrandMark size={32} />
        <AppText variant="title" color="on-hero">
          Flyday
        </AppText>
      </View>
      <ThemeScope themeName="dark" className="px-5 pb-4">
        <SideSwitch side={side} />
      </ThemeScope>
      <ScrollView>
        {[...sideDestinations, ...ACCOUNT_DESTINATIONS].map(
          ({ path, childPath = path, label, icon }) => {
            const isActive = [path, childPath].some((prefix) =>
              `${pathname}/`.startsWith(`${prefix}/`),
            );
            const color = isActive ? 'on-hero' : 'hero-secondary';
            return (
              <Touchable
                key={path}
                aria-current={isActive ? 'page' : undefined}
                className={clsx(
                  'min-h-11 flex-row items-center gap-2.5 border-l-4 px-4',
                  isActive ? 'border-accent bg-hero-muted' : 'border-transparent',
                )}
                onPress={() => openDestination(path)}
              >
                <Icon name={icon} size={20} color={color} />
                <AppText
                  weight={isActive ? 'semibold' : 'regular'}
                  color={color}
                  className="flex-1"
                >
                  {label}
                </AppText>
                {path === NOTIFICATIONS_PATH && <UnreadBadge />}
              </Touchable>
            );
          },
        )}
      </ScrollView>
    </View>
  );
}
