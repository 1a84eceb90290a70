import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DayCodeTile } from '@/components/ui/DayCodeTile';
import { SHIFT_LABELS } from '@/constants/attendance';
import { useShiftAnswerMutation } from '@/hooks/memberships/useMembershipMutations';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useMinuteClock } from '@/hooks/useMinuteClock';
import type { Membership, ShiftQuestion } from '@/types/memberships';
import { formatTimeLeft } from '@/utils/describeBackfill';
import { formatDate } from '@/utils/formatDate';

const TEXT_BY_KIND = {
  attendance: {
    titles: {
      unanswered: 'Are you coming in?',
      yes: "You're confirmed",
      no: "You said you can't make it",
    },
    buttonLabels: { yes: "Yes, I'm in", no: "No, I can't" },
  },
  offer: {
    titles: {
      unanswered: 'Can you cover a shift?',
      yes: "You're covering this shift",
      no: 'You passed on this shift',
    },
    buttonLabels: { yes: "Yes, I'll cover", no: "No, I can't" },
  },
};

interface ShiftQuestionCardProps {
  membership: Membership;
  question: ShiftQuestion;
}

export function ShiftQuestionCard({ membership, question }: ShiftQuestionCardProps): ReactNode {
  const isOnline = useIsOnline();
  const mutation = useShiftAnswerMutation(membership.siteId, question.id);
  const timeLeftMs = Date.parse(question.closesAt) - useMinuteClock();
  if (timeLeftMs < 0) return null;

  const { titles, buttonLabels } = TEXT_BY_KIND[question.kind];
  const isUnanswered = question.answer === null;
  const isOpenOffer = isUnanswered && question.kind === 'offer';
  const otherAnswers = (['no', 'yes'] as const).filter((answer) => answer !== question.answer);
  return (
    <Card isImportant={isUnanswered} className="gap-2.5 p-3">
      <View className="flex-row items-center gap-3">
        <DayCodeTile dayCode={question.shiftType === 'day' ? 'D' : 'N'} />
        <View className="flex-1">
          <AppText variant="heading">{titles[question.answer ?? 'unanswered']}</AppText>
          <AppText variant="caption" color="secondary">
            {`${SHIFT_LABELS[question.shiftType]}, ${formatDate(question.date)} · ${membership.siteName}`}
          </AppText>
          {isOpenOffer && (
            <AppText variant="caption" color="warning">
              {`${question.role} · First Yes gets it · ${formatTimeLeft(timeLeftMs)}`}
            </AppText>
          )}
        </View>
      </View>
      {isOnline ? (
        <View className="flex-row gap-2">
          {otherAnswers.map((answer) => (
            <Button
              key={answer}
              label={
                isUnanswered ? buttonLabels[answer] : `Change to ${answer === 'yes' ? 'Yes' : 'No'}`
              }
              variant={isUnanswered && answer === 'yes' ? 'accent' : 'secondary'}
              isCompact
              className="flex-1"
              isLoading={mutation.isPending && mutation.variables === answer}
              disabled={mutation.isPending}
              onPress={() => mutation.mutate(answer)}
            />
          ))}
        </View>
      ) : (
        <AppText variant="caption" color="warning">
          You need signal to answer.
        </AppText>
      )}
    </Card>
  );
}
