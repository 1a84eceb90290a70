import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { DayCounter } from '@/components/calendar/DayCounter';
import { HeroPanel } from '@/components/ui/HeroPanel';
import { Icon } from '@/components/ui/Icon';
import { countDaysBetween } from '@/domain/calendarDate';
import { getSwingStatus } from '@/domain/swingStatus';
import { useToday } from '@/hooks/useToday';
import type { CalendarDate, DayCode } from '@/types/calendar';
import { describeCountdown } from '@/utils/describeCountdown';
import { formatCount } from '@/utils/formatCount';
import { formatDate } from '@/utils/formatDate';

const MAX_SEGMENT_COUNT = 35;

function ProgressBar({ dayNumber, dayCount }: { dayNumber: number; dayCount: number }): ReactNode {
  const segmentCount = Math.min(dayCount, MAX_SEGMENT_COUNT);
  const filledCount = (dayNumber * segmentCount) / dayCount;
  return (
    <View aria-hidden className="flex-row gap-0.5">
      {Array.from({ length: segmentCount }, (_, index) => (
        <View
          key={index}
          className={`h-1.5 flex-1 ${index < filledCount ? 'bg-accent' : 'bg-hero-muted'}`}
        />
      ))}
    </View>
  );
}

function formatRelativeDay(dayCount: number): string {
  return ['today', 'tomorrow'][dayCount] ?? `in ${formatCount(dayCount, 'day')}`;
}

interface CountdownHeroProps {
  getDayCode: (date: CalendarDate) => DayCode;
  /** Words the countdown for a home viewer. */
  isShared?: boolean;
}

export function CountdownHero({ getDayCode, isShared }: CountdownHeroProps): ReactNode {
  const today = useToday();
  const status = useMemo(() => getSwingStatus(getDayCode, today), [getDayCode, today]);
  const { overline, event, caption } = describeCountdown(status);
  if (!event) {
    const title = status.currentSwing ? 'No break rostered yet' : 'No swing planned';
    return <HeroPanel overline={overline} title={title} caption={caption} />;
  }

  const dayCount = countDaysBetween(today, event.date);
  const isHomeNext = event.name === 'Home';
  const icon = (
    <Icon name={isHomeNext ? 'home-heart' : 'airplane-takeoff'} size={44} color="accent" />
  );
  const panelProps = isShared
    ? {
        title: `${isHomeNext ? 'Home' : 'Leaves'} ${formatRelativeDay(dayCount)}`,
        caption: `${formatDate(event.date, 'weekdayDayFullMonth')}\n${caption}`,
        trailing: icon,
      }
    : {
        title: `${event.name} ${dayCount === 0 ? 'today' : formatDate(event.date)}`,
        caption,
        trailing: dayCount === 0 ? icon : <DayCounter dayCount={dayCount} />,
      };
  return (
    <HeroPanel overline={overline} {...panelProps}>
      {status.progress && <ProgressBar {...status.progress} />}
    </HeroPanel>
  );
}
