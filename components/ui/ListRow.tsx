import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { ColorToken } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/ui/useHasLargeText';
import type { IconName } from '@/types/icons';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  color?: ColorToken;
  leading?: ReactNode;
  /** Replaces the chevron. It must not be a control if the row has onPress. */
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  color,
  leading,
  trailing,
  onPress,
  disabled,
}: ListRowProps): ReactNode {
  const hasLargeText = useHasLargeText();
  // With large text, a wide badge or button wraps under the title.
  const rowClassName = clsx(
    'min-h-14 flex-row items-center gap-3 px-3.5 py-2.5',
    hasLargeText && 'flex-wrap justify-end',
  );
  const content = (
    <>
      {icon ? <Icon name={icon} color={color} /> : leading}
      <View className={clsx('flex-1', hasLargeText && 'min-w-[60%]')}>
        <AppText weight="semibold" color={color} numberOfLines={hasLargeText ? undefined : 2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="secondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-right" />)}
    </>
  );
  if (!onPress) return <View className={rowClassName}>{content}</View>;
  return (
    <Touchable className={rowClassName} onPress={onPress} disabled={disabled}>
      {content}
    </Touchable>
  );
}
