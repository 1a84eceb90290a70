import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { TONE_COLORS } from '@/constants/theme';
import type { Absence, CrewAbsence } from '@/types/absences';
import type { IconName } from '@/types/icons';
import { getAbsenceBadge } from '@/utils/describeAbsence';
import { formatDateTime } from '@/utils/formatDate';

const STATUS_ICONS: Record<Absence['status'], IconName> = {
  pending: 'clock-outline',
  approved: 'check-circle-outline',
  declined: 'close-circle-outline',
  withdrawn: 'undo',
  cancelled: 'cancel',
};

function describeOrigin({ kind, recordedByName }: Absence): string {
  if (recordedByName) return `Entered by ${recordedByName}`;
  return kind === 'leave' ? 'Requested' : 'Reported sick';
}

function quoteNote(note: string): string {
  return note && `“${note}”`;
}

interface AbsenceHistoryProps {
  absence: Absence | CrewAbsence;
  timeZone?: string;
}

/** Who asked, recommended and decided, each with their note. */
export function AbsenceHistory({ absence, timeZone }: AbsenceHistoryProps): ReactNode {
  const { status, decidedByName } = absence;
  const badge = getAbsenceBadge(absence);
  return (
    <ListCard>
      <ListRow
        icon={absence.kind === 'leave' ? 'beach' : 'medical-bag'}
        title={describeOrigin(absence)}
        subtitle={`${formatDateTime(absence.createdAt, timeZone)}\n${quoteNote(absence.note)}`.trim()}
      />
      {'recommendation' in absence && absence.recommendation && (
        <ListRow
          icon={absence.recommendation === 'approve' ? 'thumb-up-outline' : 'thumb-down-outline'}
          title={`${absence.recommendation === 'approve' ? 'Recommended' : 'Not recommended'} by ${absence.recommendedByName}`}
          subtitle={quoteNote(absence.recommendationNote)}
        />
      )}
      {(decidedByName !== null || status === 'withdrawn') && (
        <ListRow
          icon={STATUS_ICONS[status]}
          color={TONE_COLORS[badge.tone].foreground}
          title={decidedByName ? `${badge.label} by ${decidedByName}` : badge.label}
          subtitle={quoteNote(absence.decisionNote)}
        />
      )}
    </ListCard>
  );
}
