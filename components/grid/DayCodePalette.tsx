import type { ReactNode } from 'react';

import { GridText } from '@/components/grid/GridText';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { Touchable } from '@/components/ui/Touchable';
import { DAY_CODE_STYLES, SELECTABLE_DAY_CODES } from '@/constants/dayCodes';
import type { DayCode } from '@/types/calendar';

/** Uses the dark theme's colours in both themes, because it sits on a hero panel. */
export function DayCodePalette({ onPick }: { onPick: (dayCode: DayCode) => void }): ReactNode {
  return (
    <ThemeScope themeName="dark" className="flex-1 flex-row gap-1">
      {SELECTABLE_DAY_CODES.map((dayCode) => {
        const { label, background, foreground } = DAY_CODE_STYLES[dayCode];
        // Secondary text would make Off look disabled.
        const color = dayCode === 'O' ? 'foreground' : foreground;
        return (
          <Touchable
            key={dayCode}
            aria-label={`Set to ${label}`}
            className={`min-h-12 flex-1 items-center justify-center border border-hero-muted bg-${background}`}
            onPress={() => onPick(dayCode)}
          >
            <GridText variant="body" weight="extrabold" color={color}>
              {dayCode}
            </GridText>
            <GridText weight="semibold" color={color} adjustsFontSizeToFit>
              {label}
            </GridText>
          </Touchable>
        );
      })}
    </ThemeScope>
  );
}
