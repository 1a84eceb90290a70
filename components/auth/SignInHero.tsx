import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { BrandMark } from '@/components/ui/BrandMark';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { DAY_CODE_STYLES } from '@/constants/dayCodes';
import { getDayCodeRuns } from '@/domain/dayCodes';

// Under this height, a stacked mark and name would push Create an account out of view.
const MIN_STACKED_HEIGHT = 740;
const ILLUSTRATION_ROWS = [
  'DDDDDDDNNNNNNNTOOOOOODDDDDDD',
  'NNNNNNNTOOOOOODDDDDDDNNNNNNN',
  'TOOOOOODDDDDDDNNNNNNNTOOOOOO',
];

export function SignInHero(): ReactNode {
  const insets = useSafeAreaInsets();
  const isShortWindow = useWindowDimensions().height < MIN_STACKED_HEIGHT;
  return (
    <View
      className="grow items-center justify-end border-b-4 border-accent bg-hero lg:flex-1 lg:justify-center lg:border-b-0 lg:border-r-4"
      style={{ paddingTop: insets.top }}
    >
      <View className="w-full max-w-[440px] p-6">
        <View className={clsx('gap-4', isShortWindow && 'flex-row items-center pb-2')}>
          <BrandMark size={isShortWindow ? 44 : 56} />
          <AppText role="heading" variant="display" color="on-hero">
            Flyday
          </AppText>
        </View>
        <AppText variant="heading" weight="regular" color="hero-secondary">
          {"Know when you're home.\nKnow who's on site."}
        </AppText>
        <ThemeScope aria-hidden themeName="dark" className="gap-1 pt-6">
          {ILLUSTRATION_ROWS.map((dayCodes) => (
            <View key={dayCodes} className="h-2.5 flex-row">
              {getDayCodeRuns(dayCodes).map(({ dayCode, startIndex, length }) => (
                <View
                  key={startIndex}
                  className={`bg-${DAY_CODE_STYLES[dayCode].background}`}
                  style={{ flex: length }}
                />
              ))}
            </View>
          ))}
        </ThemeScope>
      </View>
    </View>
  );
}
