import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { FooterSummary } from '@/components/ui/FooterSummary';
import { getYear } from '@/domain/calendarMonth';
import { countDayCodes, type DayCodeRange } from '@/domain/dayCodes';
import { showErrorToast } from '@/store/useOverlayStore';
import { formatCount } from '@/utils/formatCount';

interface PatternFooterProps {
  previewRange: DayCodeRange;
  saveLabel: string;
  onSave: () => Promise<void>;
}

export function PatternFooter({ previewRange, saveLabel, onSave }: PatternFooterProps): ReactNode {
  const { startDate, dayCodes } = previewRange;
  const saveMutation = useMutation({ mutationFn: onSave, onError: showErrorToast });
  return (
    <FooterSummary
      title={`${formatCount(countDayCodes(dayCodes, 'O'), 'day')} home`}
      caption={`${countDayCodes(dayCodes, 'DN')} on site in ${getYear(startDate)}`}
    >
      <Button
        label={saveLabel}
        variant="accent"
        isLoading={saveMutation.isPending}
        onPress={saveMutation.mutate}
      />
    </FooterSummary>
  );
}
