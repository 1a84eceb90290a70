import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useHasLargeText } from '@/hooks/ui/useHasLargeText';

interface HeroPanelProps {
  overline: string;
  title: string;
  titleVariant?: 'display' | 'title' | 'heading';
  caption?: string;
  trailing?: ReactNode;
  children?: ReactNode;
}

/** The dark panel that holds the one fact that matters on a screen. */
export function HeroPanel({
  overline,
  title,
  titleVariant = 'title',
  caption,
  trailing,
  children,
}: HeroPanelProps): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <View className="gap-3 border-b-4 border-accent bg-hero p-4">
      <View className="flex-row flex-wrap items-center gap-3">
        <View className={clsx('flex-1 gap-0.5', hasLargeText ? 'min-w-[70%]' : 'min-w-[50%]')}>
          <AppText variant="overline" color="accent">
            {overline}
          </AppText>
          <AppText variant={titleVariant} color="on-hero">
            {title}
          </AppText>
          {caption ? (
            <AppText variant="caption" color="hero-secondary">
              {caption}
            </AppText>
          ) : null}
        </View>
        {trailing}
      </View>
      {children}
    </View>
  );
}
