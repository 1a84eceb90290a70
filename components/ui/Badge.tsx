import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { type Tone, TONE_COLORS } from '@/constants/theme';

export function Badge({ label, tone = 'neutral' }: { label: string; tone?: Tone }): ReactNode {
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <View className={`px-2 py-1 bg-${background}`}>
      <AppText
        variant="micro"
        weight="bold"
        color={foreground}
        className="uppercase tracking-[0.7px]"
      >
        {label}
      </AppText>
    </View>
  );
}
