import { type ChangeEvent, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { DateInputProps } from '@/components/ui/dateFieldProps';
import { Icon } from '@/components/ui/Icon';
import { FONT_FAMILIES } from '@/constants/theme';
import { useThemeName } from '@/hooks/ui/useTheme';

/** The browser's date input, transparent over the formatted date until it has focus. */
export function DateInput({
  label,
  text,
  value,
  onChange,
  minDate,
  maxDate,
}: DateInputProps): ReactNode {
  // A year is out of range while its digits are typed, so the input keeps its own value until blur.
  const [typedValue, setTypedValue] = useState<string | null>(null);
  const themeName = useThemeName();

  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    setTypedValue(target.value);
    if (target.value && target.validity.valid) onChange(target.value);
  }

  return (
    <View className="flex-1 flex-row items-center gap-2 self-stretch px-3.5">
      <AppText
        aria-hidden
        color={value ? 'foreground' : 'placeholder'}
        numberOfLines={1}
        className="flex-1"
      >
        {text}
      </AppText>
      <Icon name="calendar-outline" size={20} />
      <input
        type="date"
        aria-label={label}
        value={typedValue ?? value ?? ''}
        min={minDate}
        max={maxDate}
        onChange={handleChange}
        onBlur={() => setTypedValue(null)}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        className="absolute inset-0 h-full w-full cursor-pointer bg-surface px-3.5 text-foreground opacity-0 invalid:text-danger focus-within:opacity-100"
        style={{ colorScheme: themeName, fontFamily: FONT_FAMILIES.regular }}
      />
    </View>
  );
}
