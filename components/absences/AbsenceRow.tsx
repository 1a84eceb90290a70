import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { countAbsenceDays } from '@/domain/absenceRules';
import type { Absence, AbsencePeriod } from '@/types/absences';
import type { AbsenceBadge } from '@/utils/describeAbsence';

interface AbsenceRowProps {
  /** An unsent absence has no status. */
  period: AbsencePeriod & { status?: Absence['status'] };
  title: string;
  subtitle: string;
  badge: AbsenceBadge;
  onPress?: () => void;
}

/** The tile has the roster's leave or sick colour only while the absence is in force. */
function DayCountTile({ period }: Pick<AbsenceRowProps, 'period'>): ReactNode {
  const dayCount = countAbsenceDays(period);
  const isApproved = period.status === 'approved';
  const color = isApproved ? 'on-accent' : 'foreground';
  return (
    <View
      className={`min-h-11 min-w-11 items-center justify-center px-1 bg-${isApproved ? period.kind : 'muted'}`}
    >
      <AppText variant="heading" color={color} maxFontSizeMultiplier={1.3}>
        {dayCount}
      </AppText>
      <AppText variant="micro" color={color} className="-mt-0.5">
        {dayCount === 1 ? 'day' : 'days'}
      </AppText>
    </View>
  );
}

export function AbsenceRow({ period, badge, ...rowProps }: AbsenceRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      leading={<DayCountTile period={period} />}
      trailing={<Badge {...badge} />}
    />
  );
}
