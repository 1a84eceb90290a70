import { type ReactNode, useMemo, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { HabitFormSheet } from '@/components/wellness/HabitFormSheet';
import { HabitRow } from '@/components/wellness/HabitRow';
import { HabitSheet } from '@/components/wellness/HabitSheet';
import { listTrackedHabits } from '@/domain/habits';
import { usePlannerRecords } from '@/hooks/planner/usePlannerRecords';
import type { CalendarDate } from '@/types/calendar';

export function HabitList({ today }: { today: CalendarDate }): ReactNode {
  const habits = usePlannerRecords('habit');
  const logs = usePlannerRecords('habitLog');
  const [isFormOpen, setIsFormOpen] = useState(false);
  const [openHabitId, setOpenHabitId] = useState<string | null>(null);
  const trackedHabits = useMemo(() => listTrackedHabits(habits, logs), [habits, logs]);
  const openHabit = trackedHabits.find(({ habitId }) => habitId === openHabitId);

  return (
    <>
      <SectionHeader
        title="Habits"
        action={
          <Button
            label="Add habit"
            icon="plus"
            variant="plain"
            isCompact
            className="-my-3 -mr-3"
            onPress={() => setIsFormOpen(true)}
          />
        }
      />
      <ListCard>
        {habits.size === 0 && (
          <ListRow
            icon="checkbox-marked-outline"
            title="Start your first habit"
            subtitle="Call home, hit the gym, drink more water"
            onPress={() => setIsFormOpen(true)}
          />
        )}
        {trackedHabits.map((trackedHabit) => (
          <HabitRow
            key={trackedHabit.habitId}
            {...trackedHabit}
            today={today}
            onOpen={() => setOpenHabitId(trackedHabit.habitId)}
          />
        ))}
      </ListCard>
      {isFormOpen && <HabitFormSheet onClose={() => setIsFormOpen(false)} />}
      {openHabit && (
        <HabitSheet {...openHabit} today={today} onClose={() => setOpenHabitId(null)} />
      )}
    </>
  );
}
