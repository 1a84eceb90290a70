import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { STACK_SCREEN_OPTIONS } from '@/constants/navigation';

/**
 * A stack that, on the web, mounts only the newest instance of each route. Every sidebar press
 * pushes a route, so hidden grids and site sockets would otherwise accumulate.
 */
export function ScreenStack(): ReactNode {
  return (
    <Stack
      screenOptions={STACK_SCREEN_OPTIONS}
      screenLayout={({ route, navigation, children }) => {
        const instances = navigation.getState().routes.filter(({ name }) => name === route.name);
        const isSuperseded = instances.slice(0, -1).some(({ key }) => key === route.key);
        return <>{Platform.OS === 'web' && isSuperseded ? null : children}</>;
      }}
    />
  );
}
