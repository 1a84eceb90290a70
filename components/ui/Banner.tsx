import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { type Tone, TONE_COLORS } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/ui/useHasLargeText';
import type { IconName } from '@/types/icons';

interface BannerProps {
  message: string;
  icon?: IconName;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

export function Banner({
  message,
  icon = 'information-outline',
  tone = 'neutral',
  action,
}: BannerProps): ReactNode {
  const { background, foreground } = TONE_COLORS[tone];
  const hasLargeText = useHasLargeText();
  return (
    <View
      aria-live="polite"
      className={clsx(
        `flex-row items-center gap-x-2.5 px-3 bg-${background}`,
        hasLargeText && 'flex-wrap',
      )}
    >
      <Icon name={icon} size={18} color={foreground} />
      <AppText variant="caption" weight="semibold" color={foreground} className="flex-1 py-2.5">
        {message}
      </AppText>
      {action && (
        <Touchable
          className={clsx(
            'min-h-11 min-w-11 justify-center',
            hasLargeText ? 'w-full items-end' : 'max-w-[40%] items-center',
          )}
          onPress={action.onPress}
        >
          <AppText variant="caption" weight="bold" color={foreground} className="underline">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}
