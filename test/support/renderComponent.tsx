import { renderAsync } from '@testing-library/react-native';
import { BaseNavigationContainer } from 'expo-router/react-navigation';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

function PhoneFrame({ children }: { children: ReactNode }) {
  return (
    <SafeAreaInsetsContext value={INSETS}>
      <BaseNavigationContainer>
        <View className="flex-1">{children}</View>
      </BaseNavigationContainer>
    </SafeAreaInsetsContext>
  );
}

/** Renders element without the routes, under fake timers and a notched phone's safe area. */
export function renderComponent(element: ReactElement) {
  jest.useFakeTimers();
  return renderAsync(element, { wrapper: PhoneFrame });
}
