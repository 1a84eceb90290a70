import type { ReactNode } from 'react';

import { PlannerScreen } from '@/components/navigation/PlannerScreen';
import { SwingSetupPrompt } from '@/components/pattern/SwingSetupPrompt';
import { PartnerLinkForm } from '@/components/sharing/PartnerLinkForm';
import { SharedBreaks } from '@/components/sharing/SharedBreaks';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryContent } from '@/components/ui/QueryContent';
import { isScheduleEmpty } from '@/domain/schedule';
import { useSchedule } from '@/hooks/calendar/useSchedule';
import { usePreferences } from '@/hooks/planner/usePreferences';
import { isNotSharedError, useSharedCalendarQuery } from '@/hooks/sharing/useSharedCalendarQuery';
import { updatePreferences } from '@/store/plannerWrites';
import { requestConfirmation, showErrorToast } from '@/store/useOverlayStore';

function removePartnerLink(): void {
  updatePreferences({ partnerShareToken: null }).catch(showErrorToast);
}

async function confirmLinkRemoval(): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: 'Remove their link?',
    message: "You can paste it again, or someone else's.",
    confirmLabel: 'Remove',
    isDestructive: true,
  });
  if (isConfirmed) removePartnerLink();
}

function PartnerCalendar({ token }: { token: string }): ReactNode {
  const calendarQuery = useSharedCalendarQuery(token);
  const schedule = useSchedule();
  if (isNotSharedError(calendarQuery.error)) {
    return (
      <EmptyState
        icon="lock-outline"
        title="This calendar is not shared"
        message="They made their swing private or revoked the link."
      >
        <Button label="Paste a new link" onPress={removePartnerLink} />
      </EmptyState>
    );
  }
  if (isScheduleEmpty(schedule))
    return <SwingSetupPrompt message="Add your own swing to compare it with theirs." />;
  return (
    <QueryContent query={calendarQuery}>
      {(calendar) => <SharedBreaks partnerCalendar={calendar} />}
    </QueryContent>
  );
}

export default function HomeTogetherRoute(): ReactNode {
  const { partnerShareToken } = usePreferences();
  return (
    <PlannerScreen
      overline="Planner"
      title="Home together"
      backPath="/planner/more"
      trailing={
        partnerShareToken ? (
          <IconButton
            icon="link-off"
            label="Remove their link"
            isOutlined
            onPress={confirmLinkRemoval}
          />
        ) : null
      }
    >
      {partnerShareToken ? <PartnerCalendar token={partnerShareToken} /> : <PartnerLinkForm />}
    </PlannerScreen>
  );
}
