import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FooterSummary } from '@/components/ui/FooterSummary';
import type { AttendanceActions } from '@/hooks/attendance/useAttendanceActions';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import type { Site } from '@/types/sites';

const SCHEDULE_CAPTIONS: Record<Site['attendanceMode'], string> = {
  daily: 'Flyday asks at 6 pm the day before',
  swing_start: 'Flyday asks before each swing',
  manual: 'This site sends by hand',
};

interface SendRequestsCardProps {
  unaskedCount: number;
  actions: AttendanceActions;
}

export function SendRequestsCard({ unaskedCount, actions }: SendRequestsCardProps): ReactNode {
  const { attendanceMode } = useCurrentSite();
  return (
    <Card className="p-3.5">
      <FooterSummary
        title={`${unaskedCount} not asked`}
        caption={SCHEDULE_CAPTIONS[attendanceMode]}
      >
        <Button
          label="Send requests"
          icon="send"
          isCompact
          disabled={actions.isDisabled}
          onPress={() => actions.sendRequests({ resend: false })}
        />
      </FooterSummary>
    </Card>
  );
}
