import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { useRestOfSwingMutation } from '@/hooks/absences/useAbsences';
import { requestConfirmation, showErrorToast, showToast } from '@/store/useOverlayStore';
import type { AttendanceEntry } from '@/types/attendance';
import type { CalendarDate } from '@/types/calendar';
import { formatDate } from '@/utils/formatDate';

interface RestOfSwingButtonProps {
  entry: AttendanceEntry;
  date: CalendarDate;
  disabled: boolean;
}

export function RestOfSwingButton({ entry, date, disabled }: RestOfSwingButtonProps): ReactNode {
  const mutation = useRestOfSwingMutation();

  async function recordRestOfSwing(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Off for the rest of the swing?',
      message: `${entry.name} is recorded as sick until their next day off, and a gap opens for each shift. You can cancel this under Leave.`,
      confirmLabel: 'Open the gaps',
    });
    if (!isConfirmed) return;
    const { endDate } = await mutation.mutateAsync({ memberId: entry.memberId, date });
    showToast({ message: `${entry.name} is off until ${formatDate(endDate)}` });
  }

  return (
    <Button
      label="Rest of swing"
      icon="calendar-remove-outline"
      variant="secondary"
      isLoading={mutation.isPending}
      disabled={disabled}
      onPress={() => recordRestOfSwing().catch(showErrorToast)}
    />
  );
}
