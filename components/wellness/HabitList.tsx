import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { HabitFormSheet } from '@/components/wellness/HabitFormSheet';
import { HabitRow } from '@/components/wellness/HabitRow';
import { HabitSheet } from '@/components/wellness/HabitSheet';
import { usePlannerRecords } from '@/hooks/planner/usePlannerRecords';
import type { CalendarDate } from '@/types/calendar';

export function HabitList({ today }: { today: CalendarDate }): ReactNode {
  const habits = usePlannerRecords('habit');
  const logs = usePlannerRecords('habitLog');
  const [isFormOpen, setIsFormOpen] = useState(false);
  const [openHabitId, setOpenHabitId] = useState<string | null>(null);
  const openHabit = openHabitId === null ? undefined : habits.get(openHabitId);
  const sortedHabits = Array.from(habits).sort(
    ([, first], [, second]) => Date.parse(first.createdAt) - Date.parse(second.createdAt),
  );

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
        {sortedHabits.map(([habitId, habit]) => (
          <HabitRow
            key={habitId}
            habitId={habitId}
            habit={habit}
            logs={logs}
            today={today}
            onOpen={() => setOpenHabitId(habitId)}
          />
        ))}
      </ListCard>
      {isFormOpen && <HabitFormSheet onClose={() => setIsFormOpen(false)} />}
      {openHabitId !== null && openHabit && (
        <HabitSheet
          habitId={openHabitId}
          habit={openHabit}
          logs={logs}
          today={today}
          onClose={() => setOpenHabitId(null)}
        />
      )}
    </>
  );
}
