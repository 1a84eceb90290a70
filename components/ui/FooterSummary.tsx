import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';

interface FooterSummaryProps {
  title: string;
  caption: string;
  /** The screen's main button. */
  children: ReactNode;
}

/** A live summary beside the main action, for the footer of a Screen or Sheet. */
export function FooterSummary({ title, caption, children }: FooterSummaryProps): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      <View aria-live="polite" className="flex-1">
        <AppText variant="heading" maxFontSizeMultiplier={1.3}>
          {title}
        </AppText>
        <AppText variant="caption" color="secondary" maxFontSizeMultiplier={1.3}>
          {caption}
        </AppText>
      </View>
      <View className="max-w-[60%]">{children}</View>
    </View>
  );
}
