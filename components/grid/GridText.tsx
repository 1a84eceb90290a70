import type { ReactNode } from 'react';

import { AppText, type AppTextProps } from '@/components/ui/AppText';
import { MAX_GRID_FONT_SCALE } from '@/domain/grid/metrics';

/** One line of text that stays inside a fixed-height row. */
export function GridText(textProps: AppTextProps): ReactNode {
  return (
    <AppText
      variant="micro"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
      {...textProps}
    />
  );
}
