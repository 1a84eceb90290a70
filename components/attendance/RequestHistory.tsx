import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/Badge';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { ATTENDANCE_STATUS_STYLES } from '@/constants/attendance';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import type { AttendanceEntry, AttendanceRequest } from '@/types/attendance';
import { formatDateTime } from '@/utils/formatDate';

const SOURCE_PHRASES = { whatsapp: 'on WhatsApp', app: 'in the app', phone: 'by phone' };

function describeAnswer({ answer, answerSource }: AttendanceRequest): string {
  if (answerSource === 'sick') return 'Reported sick';
  if (answerSource === 'cover') return 'Took the shift as cover';
  return `Said ${answer === 'yes' ? 'Yes' : 'No'} ${SOURCE_PHRASES[answerSource ?? 'phone']}`;
}

export function RequestHistory({ entry }: { entry: AttendanceEntry }): ReactNode {
  const { timezone } = useCurrentSite();
  const { request } = entry;
  const badgeStyle = request ? ATTENDANCE_STATUS_STYLES[request.status] : { label: 'Not asked' };
  return (
    <ListCard>
      <ListRow
        icon="account-hard-hat-outline"
        title={entry.role}
        subtitle={entry.crewName}
        trailing={<Badge {...badgeStyle} />}
      />
      {request?.sentAt && (
        <ListRow
          icon="send-outline"
          title={request.sendCount > 1 ? 'Asked again' : 'Asked'}
          subtitle={formatDateTime(request.sentAt, timezone)}
        />
      )}
      {request?.failureCause && (
        <ListRow
          icon="alert-circle-outline"
          color="danger"
          title="Not delivered"
          subtitle={request.failureCause}
        />
      )}
      {request?.answeredAt && (
        <ListRow
          icon="message-reply-outline"
          title={describeAnswer(request)}
          subtitle={formatDateTime(request.answeredAt, timezone)}
        />
      )}
    </ListCard>
  );
}
