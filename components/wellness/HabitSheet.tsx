import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { CounterRow } from '@/components/ui/CounterRow';
import { Sheet } from '@/components/ui/Sheet';
import { HabitFormSheet } from '@/components/wellness/HabitFormSheet';
import { HabitHistoryGrid } from '@/components/wellness/HabitHistoryGrid';
import { listWeekDates } from '@/domain/calendarDate';
import { calculateStreak, type TrackedHabit } from '@/domain/habits';
import { deleteHabit } from '@/store/habitWrites';
import { requestConfirmation, showErrorToast } from '@/store/useOverlayStore';
import type { CalendarDate } from '@/types/calendar';

interface HabitSheetProps extends TrackedHabit {
  today: CalendarDate;
  onClose: () => void;
}

export function HabitSheet({
  habitId,
  habit,
  isDoneOn,
  today,
  onClose,
}: HabitSheetProps): ReactNode {
  const [isFormOpen, setIsFormOpen] = useState(false);
  const streak = calculateStreak(isDoneOn, habit.targetPerWeek, today);
  const weekDoneCount = listWeekDates(today).filter(isDoneOn).length;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${habit.name}?`,
      message: 'Its ticks and its streak go with it.',
      confirmLabel: 'Delete habit',
      isDestructive: true,
    });
    if (isConfirmed) await deleteHabit(habitId).catch(showErrorToast);
  }

  const footer = (
    <View className="flex-row gap-2.5">
      <Button
        label="Delete"
        icon="trash-can-outline"
        variant="secondary"
        onPress={confirmDeletion}
      />
      <Button
        label="Edit habit"
        icon="pencil-outline"
        className="flex-1"
        onPress={() => setIsFormOpen(true)}
      />
    </View>
  );
  return (
    <Sheet overline="Tap a day to tick it" title={habit.name} onClose={onClose} footer={footer}>
      <CounterRow
        counters={[
          { label: `${streak.unit} streak`, value: streak.length },
          {
            label: 'this week',
            value: `${weekDoneCount} of ${habit.targetPerWeek}`,
          },
        ]}
      />
      <HabitHistoryGrid habitId={habitId} isDoneOn={isDoneOn} today={today} />
      {isFormOpen && (
        <HabitFormSheet habitId={habitId} habit={habit} onClose={() => setIsFormOpen(false)} />
      )}
    </Sheet>
  );
}
