import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AbsenceHistory } from '@/components/absences/AbsenceHistory';
import { LeaveImpactDetails } from '@/components/absences/LeaveImpactDetails';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { MAX_NOTE_LENGTH } from '@/constants/limits';
import { useVerdictMutation } from '@/hooks/absences/useAbsences';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useIsOnline } from '@/hooks/useIsOnline';
import { showErrorToast, showToast } from '@/store/useOverlayStore';
import type { AbsenceVerdictRequest, CrewAbsence, LeaveImpact } from '@/types/absences';
import { formatAbsenceDates } from '@/utils/describeAbsence';

const DECISION_TEXT = {
  approve: { label: 'Approve', result: 'Leave approved' },
  decline: { label: 'Decline', result: 'Leave declined' },
  notePlaceholder: 'They see this with your decision',
};
const RECOMMENDATION_TEXT = {
  approve: { label: 'Recommend', result: 'Leave recommended' },
  decline: { label: 'Advise against', result: 'Leave advised against' },
  notePlaceholder: 'For the superintendent',
};

interface LeaveDecisionSheetProps {
  absence: CrewAbsence;
  impact: LeaveImpact | undefined;
  isOwnLeave: boolean;
  onClose: () => void;
}

export function LeaveDecisionSheet({
  absence,
  impact,
  isOwnLeave,
  onClose,
}: LeaveDecisionSheetProps): ReactNode {
  const { accessLevel, timezone } = useCurrentSite();
  const isOnline = useIsOnline();
  const mutation = useVerdictMutation(absence.id);
  const [note, setNote] = useState('');
  const isSuperintendent = accessLevel === 'superintendent';
  const canGiveVerdict = isSuperintendent || !isOwnLeave;
  const text = isSuperintendent ? DECISION_TEXT : RECOMMENDATION_TEXT;

  async function sendVerdict(verdict: AbsenceVerdictRequest['verdict']): Promise<void> {
    await mutation.mutateAsync({ verdict, note });
    showToast({ message: `${text[verdict].result} for ${absence.member.name}` });
    onClose();
  }

  const verdictButtons = (
    <View className="flex-row gap-2">
      {(['decline', 'approve'] as const).map((verdict) => (
        <Button
          key={verdict}
          label={text[verdict].label}
          variant={verdict === 'approve' ? 'accent' : 'secondary'}
          className="flex-1"
          isLoading={mutation.isPending && mutation.variables.verdict === verdict}
          disabled={!isOnline || mutation.isPending || absence.status !== 'pending'}
          onPress={() => sendVerdict(verdict).catch(showErrorToast)}
        />
      ))}
    </View>
  );

  return (
    <Sheet
      overline={`Leave · ${formatAbsenceDates(absence)}`}
      title={absence.member.name}
      hasUnsavedChanges={note !== ''}
      footer={canGiveVerdict && verdictButtons}
      onClose={onClose}
    >
      <AppText color="secondary">{`${absence.member.role} · ${absence.member.crewName}`}</AppText>
      <AbsenceHistory absence={absence} timeZone={timezone} />
      {impact && <LeaveImpactDetails impact={impact} startDate={absence.startDate} />}
      {canGiveVerdict ? (
        <TextField
          label="Note (optional)"
          placeholder={text.notePlaceholder}
          value={note}
          onChangeText={setNote}
          maxLength={MAX_NOTE_LENGTH}
          multiline
        />
      ) : (
        <Banner icon="lock-outline" message="A superintendent decides your own leave." />
      )}
    </Sheet>
  );
}
