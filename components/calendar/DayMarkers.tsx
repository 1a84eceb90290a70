import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { RosterMark } from '@/components/calendar/calendarDay';
import { Icon } from '@/components/ui/Icon';
import type { ColorToken } from '@/constants/theme';
import { useThemeColors } from '@/hooks/ui/useTheme';

export function HolidayMarker({ color }: { color: ColorToken }): ReactNode {
  const colors = useThemeColors();
  return (
    <Svg aria-hidden width={10} height={10}>
      <Path d="M0 0h10v10z" fill={colors[color]} />
    </Svg>
  );
}

export function TicketMarker(): ReactNode {
  return <View className="h-2.5 w-2.5 rounded-full border border-surface bg-danger" />;
}

export function NoteMarker({ color }: { color: ColorToken }): ReactNode {
  return <Icon name="text" size={10} color={color} />;
}

export function RosterMarker({ mark }: { mark: RosterMark }): ReactNode {
  return (
    <View className="bg-foreground p-px">
      <Icon name={mark.icon} size={11} color="surface" />
    </View>
  );
}
