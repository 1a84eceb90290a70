import { clsx } from 'clsx';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';

interface PatternTileProps {
  title: string;
  caption: string;
  isSelected: boolean;
  onPress: () => void;
}

export function PatternTile({ title, caption, isSelected, onPress }: PatternTileProps): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${title} ${caption}`}
      className={clsx(
        'min-h-14 grow basis-[30%] justify-center border border-b-[3px] py-1.5 pl-2.5 pr-1',
        isSelected ? 'border-primary bg-hero' : 'border-border bg-surface',
      )}
      onPress={onPress}
    >
      <AppText
        variant="heading"
        color={isSelected ? 'on-hero' : 'foreground'}
        maxFontSizeMultiplier={1.25}
      >
        {title}
      </AppText>
      <AppText
        variant="caption"
        color={isSelected ? 'accent' : 'secondary'}
        maxFontSizeMultiplier={1.5}
      >
        {caption}
      </AppText>
    </Touchable>
  );
}
