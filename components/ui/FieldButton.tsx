import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { IconName } from '@/types/icons';

interface FieldButtonProps {
  label: string;
  text: string;
  isPlaceholder?: boolean;
  icon: IconName;
  onPress: () => void;
}

/** The content of a FieldFrame that opens a picker. */
export function FieldButton({
  label,
  text,
  isPlaceholder,
  icon,
  onPress,
}: FieldButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      className="flex-1 flex-row items-center gap-2 self-stretch px-3.5"
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
    >
      <AppText
        color={isPlaceholder ? 'placeholder' : 'foreground'}
        numberOfLines={2}
        maxFontSizeMultiplier={1.6}
        className="flex-1"
      >
        {text}
      </AppText>
      <Icon name={icon} size={20} />
    </Touchable>
  );
}
