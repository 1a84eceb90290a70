import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { clamp } from 'date-fns/clamp';
import { type ReactNode, useState } from 'react';
import { Platform, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import type { DateInputProps } from '@/components/ui/dateFieldProps';
import { FieldButton } from '@/components/ui/FieldButton';
import { Sheet } from '@/components/ui/Sheet';
import { toCalendarDate, toLocalDate } from '@/domain/calendarDate';
import { useThemeColors, useThemeName } from '@/hooks/ui/useTheme';

/** Opens the platform's date picker: a dialog on Android, a calendar in a sheet on iOS. */
export function DateInput({
  label,
  text,
  value,
  onChange,
  minDate,
  maxDate,
}: DateInputProps): ReactNode {
  // null while the iOS picker is closed.
  const [pickerDate, setPickerDate] = useState<Date | null>(null);
  const colors = useThemeColors();
  const themeName = useThemeName();
  const bounds = { minimumDate: toLocalDate(minDate), maximumDate: toLocalDate(maxDate) };

  function openPicker(): void {
    const initialDate = clamp(value ? toLocalDate(value) : new Date(), {
      start: bounds.minimumDate,
      end: bounds.maximumDate,
    });
    if (Platform.OS === 'ios') return setPickerDate(initialDate);
    // The component would reset Android's dialog to initialDate on every render.
    DateTimePickerAndroid.open({
      ...bounds,
      value: initialDate,
      firstDayOfWeek: 1,
      onValueChange: (_event, date) => onChange(toCalendarDate(date)),
    });
  }

  function closePicker(): void {
    setPickerDate(null);
  }

  function confirmDate(date: Date): void {
    closePicker();
    onChange(toCalendarDate(date));
  }

  return (
    <>
      <FieldButton
        label={label}
        text={text}
        isPlaceholder={!value}
        icon="calendar-outline"
        onPress={openPicker}
      />
      {pickerDate && (
        <Sheet
          title={label}
          onClose={closePicker}
          footer={<Button label="Use this date" onPress={() => confirmDate(pickerDate)} />}
        >
          <View className="items-center">
            <DateTimePicker
              {...bounds}
              value={pickerDate}
              display="inline"
              locale="en-AU"
              themeVariant={themeName}
              accentColor={colors.primary}
              onValueChange={(_event, date) => setPickerDate(date)}
            />
          </View>
        </Sheet>
      )}
    </>
  );
}
