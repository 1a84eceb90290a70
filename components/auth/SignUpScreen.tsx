import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SignInHero } from '@/components/auth/SignInHero';
import { Screen, type ScreenProps } from '@/components/ui/Screen';
import { useIsWideLayout } from '@/hooks/ui/useIsWideLayout';

/** A step between sign-in and the app. A wide screen keeps the sign-in hero beside it. */
export function SignUpScreen(screenProps: ScreenProps): ReactNode {
  const isWide = useIsWideLayout();
  return (
    <View className="flex-1 flex-row bg-background">
      {isWide && (
        <View role="complementary" className="flex-1">
          <SignInHero />
        </View>
      )}
      <View className="flex-1 items-center">
        <View className="w-full flex-1 lg:max-w-[480px] lg:pt-40">
          <Screen {...screenProps} />
        </View>
      </View>
    </View>
  );
}
