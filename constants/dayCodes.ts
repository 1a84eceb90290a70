import type { ColorToken } from '@/constants/theme';
import type { DayCode } from '@/types/calendar';
import type { IconName } from '@/types/icons';

interface DayCodeStyle {
  label: string;
  icon: IconName;
  background: ColorToken;
  foreground: ColorToken;
}

export const DAY_CODE_STYLES: Record<DayCode, DayCodeStyle> = {
  D: { label: 'Days', icon: 'weather-sunny', background: 'day', foreground: 'on-accent' },
  N: { label: 'Nights', icon: 'weather-night', background: 'night', foreground: 'on-hero' },
  O: { label: 'Off', icon: 'home-outline', background: 'muted', foreground: 'secondary' },
  T: { label: 'Travel', icon: 'airplane', background: 'travel', foreground: 'on-accent' },
  L: { label: 'Leave', icon: 'beach', background: 'leave', foreground: 'on-accent' },
  S: { label: 'Sick', icon: 'medical-bag', background: 'sick', foreground: 'on-accent' },
  '-': { label: 'Not rostered', icon: 'minus', background: 'surface', foreground: 'secondary' },
};

export const SELECTABLE_DAY_CODES = ['D', 'N', 'O', 'T', 'L', 'S'] as const;
