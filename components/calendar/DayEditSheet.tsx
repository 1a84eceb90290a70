import { type ReactNode, useMemo } from 'react';
import { Controller } from 'react-hook-form';
import { View } from 'react-native';

import { DayCodePicker } from '@/components/calendar/DayCodePicker';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormDateField } from '@/components/ui/FormDateField';
import { FormTextField } from '@/components/ui/FormTextField';
import { ListCard } from '@/components/ui/ListCard';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { DAY_CODE_STYLES } from '@/constants/dayCodes';
import { MAX_DATE } from '@/constants/limits';
import { addDays, clampDate } from '@/domain/calendarDate';
import { resolveBaseDayCode, type Schedule } from '@/domain/schedule';
import { differsFromRoster } from '@/domain/siteRoster';
import { getSwingStatus } from '@/domain/swingStatus';
import { useDayEditForm } from '@/hooks/calendar/useDayEditForm';
import { useDayEvents } from '@/hooks/calendar/useDayEvents';
import { useSchedule } from '@/hooks/calendar/useSchedule';
import type { CalendarDate } from '@/types/calendar';
import { formatDate } from '@/utils/formatDate';

const MAX_RANGE_DAY_COUNT = 366;

/** Returns "Nights, day 10 of 14". */
function describeBaseDay(schedule: Schedule, date: CalendarDate): string {
  const { dayCode, progress } = getSwingStatus((day) => resolveBaseDayCode(schedule, day), date);
  const description = DAY_CODE_STYLES[dayCode].label;
  return progress
    ? `${description}, day ${progress.dayNumber} of ${progress.dayCount}`
    : description;
}

export function DayEditSheet({
  date,
  onClose,
}: {
  date: CalendarDate;
  onClose: () => void;
}): ReactNode {
  const schedule = useSchedule();
  const baseDayText = useMemo(() => describeBaseDay(schedule, date), [schedule, date]);
  const getDayEvents = useDayEvents();
  const { holidayName, expiringTickets } = getDayEvents(date);
  const { control, editedDayCount, siteReport, ...form } = useDayEditForm(date, onClose);

  const footer = (
    <View className="flex-row gap-2">
      <Button
        label={`Back to ${form.baseName}`}
        variant="secondary"
        className="max-w-[55%]"
        disabled={!form.canReset}
        onPress={form.resetDays}
      />
      <Button
        label={editedDayCount > 1 ? `Save ${editedDayCount} days` : 'Save'}
        className="flex-1"
        onPress={form.saveDays}
      />
    </View>
  );
  return (
    <Sheet
      overline={`${form.baseName === 'roster' ? 'Site roster' : 'Your pattern'}: ${baseDayText}`}
      title={formatDate(date, 'weekdayDayFullMonth')}
      hasUnsavedChanges={form.isDirty}
      onClose={onClose}
      footer={footer}
    >
      {differsFromRoster(schedule, date) && (
        <Banner
          tone="warning"
          icon="not-equal-variant"
          message="Your edit differs from the site roster."
        />
      )}
      {holidayName ? <Banner icon="flag-variant-outline" message={holidayName} /> : null}
      {expiringTickets.map(({ key, name }) => (
        <Banner
          key={key}
          tone="danger"
          icon="card-account-details-outline"
          message={`${name} expires`}
        />
      ))}
      <Controller
        control={control}
        name="pickedDayCode"
        render={({ field }) => <DayCodePicker value={form.dayCode} onChange={field.onChange} />}
      />
      <View className="flex-row gap-2">
        <FormDateField
          control={control}
          name="endDate"
          label="Until"
          className="flex-[2]"
          minDate={date}
          maxDate={clampDate(addDays(date, MAX_RANGE_DAY_COUNT - 1), date, MAX_DATE)}
        />
        <FormTextField
          control={control}
          name="hours"
          label="Hours"
          className="flex-1"
          inputMode="decimal"
          placeholder="Usual"
        />
      </View>
      {form.canSkipOffDays && (
        <Controller
          control={control}
          name="skipsOffDays"
          render={({ field }) => (
            <ListCard>
              <SwitchRow title="Skip my days off" value={field.value} onChange={field.onChange} />
            </ListCard>
          )}
        />
      )}
      {siteReport && (
        <Controller
          control={control}
          name="tellsSite"
          render={({ field }) => (
            <ListCard>
              <SwitchRow
                title="Tell my site"
                subtitle={siteReport.description}
                value={field.value && siteReport.canSend}
                disabled={!siteReport.canSend}
                onChange={field.onChange}
              />
            </ListCard>
          )}
        />
      )}
      <FormTextField
        control={control}
        name="note"
        label="Note"
        placeholder="Only you see this"
        multiline
      />
    </Sheet>
  );
}
