import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Stepper } from '@/components/ui/Stepper';
import { ScoreBadge } from '@/components/wellness/ScoreBadge';
import { usePlannerRecord } from '@/hooks/planner/usePlannerRecords';
import { savePlannerRecord } from '@/store/plannerWrites';
import { showErrorToast } from '@/store/useOverlayStore';
import type { CalendarDate } from '@/types/calendar';
import type { WellbeingLog } from '@/types/planner';

const DEFAULT_SLEEP_HOURS = 7;
const RATING_OPTIONS = [1, 2, 3, 4, 5].map((value) => ({ value, label: String(value) }));
const RATINGS = [
  { key: 'mood', label: 'Mood', hint: '5 is best' },
  { key: 'fatigue', label: 'Fatigue', hint: '5 is worst' },
] as const;

function CheckInRow({
  label,
  hint,
  children,
}: {
  label: string;
  hint: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center gap-1">
      <View className="min-w-[70px]">
        <AppText>{label}</AppText>
        <AppText variant="micro" color="secondary">
          {hint}
        </AppText>
      </View>
      <View className="min-w-[222px] flex-1">{children}</View>
    </View>
  );
}

/** Saves each change as soon as both ratings are set. Give it date as its key. */
export function CheckInCard({ date, title }: { date: CalendarDate; title: string }): ReactNode {
  const log = usePlannerRecord('wellbeingLog', date);
  const [unsavedValues, setUnsavedValues] = useState<Partial<WellbeingLog> | null>(null);
  const values = { sleepHours: DEFAULT_SLEEP_HOURS, ...log, ...unsavedValues };

  async function changeValues(changes: Partial<WellbeingLog>): Promise<void> {
    const nextValues = { ...values, ...changes };
    const { sleepHours, mood, fatigue } = nextValues;
    setUnsavedValues(nextValues);
    if (!mood || !fatigue) return;
    try {
      await savePlannerRecord('wellbeingLog', date, { sleepHours, mood, fatigue });
      setUnsavedValues((latestValues) => (latestValues === nextValues ? null : latestValues));
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <Card isImportant className="gap-2 p-3.5">
      <View className="min-h-6 flex-row items-center gap-2">
        <AppText role="heading" aria-level={2} variant="heading" className="flex-1">
          {title}
        </AppText>
        <View aria-live="polite">{log && <ScoreBadge log={log} />}</View>
      </View>
      <CheckInRow label="Sleep" hint="In hours">
        <Stepper
          label="Sleep"
          value={values.sleepHours}
          valueText={`${values.sleepHours} h`}
          min={0}
          max={24}
          step={0.5}
          onChange={(sleepHours) => changeValues({ sleepHours })}
        />
      </CheckInRow>
      {RATINGS.map(({ key, label, hint }) => (
        <CheckInRow key={key} label={label} hint={hint}>
          <SegmentedControl
            label={label}
            options={RATING_OPTIONS}
            value={values[key] ?? null}
            onChange={(rating) => changeValues({ [key]: rating })}
          />
        </CheckInRow>
      ))}
      {!log && (
        <AppText variant="caption" color="secondary">
          Pick your mood and fatigue to save.
        </AppText>
      )}
    </Card>
  );
}
