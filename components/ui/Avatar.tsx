import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function Avatar({ name }: { name: string }): ReactNode {
  return (
    <View aria-hidden className="h-10 w-10 items-center justify-center bg-muted">
      <AppText variant="caption" weight="bold" color="secondary" maxFontSizeMultiplier={1.2}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}
