import { DAY_CODE_STYLES } from '@/constants/dayCodes';
import type { SwingStatus } from '@/domain/swingStatus';
import type { CalendarDate } from '@/types/calendar';
import { formatCount } from '@/utils/formatCount';
import { formatDate } from '@/utils/formatDate';

interface Countdown {
  overline: string;
  /** What the countdown runs to; null if that is not known. */
  event: { name: 'Home' | 'Fly in'; date: CalendarDate } | null;
  caption: string;
}

function getOverline({ dayCode, currentSwing, progress }: SwingStatus): string {
  const breakLabel = dayCode === 'O' ? 'R&R' : DAY_CODE_STYLES[dayCode].label;
  const label = currentSwing ? 'On site' : breakLabel;
  return progress ? `${label} · Day ${progress.dayNumber} of ${progress.dayCount}` : label;
}

export function describeCountdown(status: SwingStatus): Countdown {
  const { dayCode, currentSwing, nextSwing } = status;
  const overline = getOverline(status);
  if (currentSwing) {
    const { label } = DAY_CODE_STYLES[dayCode];
    return {
      overline,
      event: currentSwing.hasKnownEnd ? { name: 'Home', date: currentSwing.homeDate } : null,
      caption: nextSwing
        ? `${label} · back on site ${formatDate(nextSwing.startDate, 'dayMonth')}`
        : label,
    };
  }
  if (!nextSwing) return { overline, event: null, caption: 'No shifts in the next 12 months' };
  return {
    overline,
    event: { name: 'Fly in', date: nextSwing.flyInDate },
    caption: nextSwing.hasKnownEnd
      ? `${formatCount(nextSwing.dayCount, 'day')} on · home again ${formatDate(nextSwing.homeDate, 'dayMonth')}`
      : 'No break rostered after that yet',
  };
}
