import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { OFFER_ROUND_SIZE } from '@/constants/attendance';
import type { QueuedCandidate } from '@/domain/backfill';
import { describeHeldTickets } from '@/utils/describeBackfill';

interface CandidateRowProps {
  candidate: QueuedCandidate;
  requiredTickets: string[];
  onPress: () => void;
  /** Omit once offers are out. */
  onToggle?: () => void;
}

export function CandidateRow({
  candidate,
  requiredTickets,
  onPress,
  onToggle,
}: CandidateRowProps): ReactNode {
  const isSelected = candidate.rank !== null;
  const isInNextRound = candidate.rank !== null && candidate.rank <= OFFER_ROUND_SIZE;
  const reasons = [
    `Off that day, ${candidate.recentOnDayCount} on in the last 14`,
    describeHeldTickets(requiredTickets),
    'Inside the fatigue limit',
  ];
  return (
    <View>
      <Touchable className="flex-row gap-3 px-3.5 py-3" onPress={onPress}>
        <View
          className={clsx(
            'h-8 min-w-8 items-center justify-center px-1',
            isInNextRound ? 'bg-accent' : 'bg-muted',
          )}
        >
          <AppText
            weight="bold"
            color={isInNextRound ? 'on-accent' : 'secondary'}
            maxFontSizeMultiplier={1.3}
          >
            {candidate.rank ?? '–'}
          </AppText>
        </View>
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
            <AppText
              weight="semibold"
              color={isSelected ? 'foreground' : 'secondary'}
              className="shrink"
            >
              {candidate.name}
            </AppText>
            <AppText variant="caption" color="secondary" className="shrink">
              {candidate.role} · {candidate.crewName}
            </AppText>
          </View>
          {reasons.map((reason, index) => (
            <View key={reason} className={clsx('flex-row gap-1', index > 0 && 'pr-8')}>
              <Icon name="check" size={16} color="success" />
              <AppText variant="caption" color="secondary" className="flex-1">
                {reason}
              </AppText>
            </View>
          ))}
        </View>
      </Touchable>
      {onToggle && (
        <IconButton
          role="checkbox"
          aria-checked={isSelected}
          label={`Offer to ${candidate.name}`}
          icon={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={isSelected ? 'primary' : 'secondary'}
          className="absolute bottom-0.5 right-0.5"
          onPress={onToggle}
        />
      )}
    </View>
  );
}
