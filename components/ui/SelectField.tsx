import { Picker } from '@react-native-picker/picker';
import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FieldButton } from '@/components/ui/FieldButton';
import { FieldFrame, type FieldProps } from '@/components/ui/FieldFrame';
import type { Option } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { FONT_FAMILIES } from '@/constants/theme';
import { useThemeColors } from '@/hooks/ui/useTheme';

const DROPDOWN_STYLE = {
  flex: 1,
  minWidth: 0,
  minHeight: 48,
  paddingHorizontal: 10,
  marginRight: 8,
};

export interface SelectFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** The platform's picker: a dropdown on Android and the web, a wheel in a sheet on iOS. */
export function SelectField<Value extends string | number>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactNode {
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const colors = useThemeColors();
  const isWheel = Platform.OS === 'ios';
  const textStyle = { color: colors.foreground, fontFamily: FONT_FAMILIES.regular, fontSize: 16 };
  // Android's list otherwise takes its colours from the activity's theme, not the app's.
  const optionStyle = Platform.select({
    android: { color: colors.foreground, backgroundColor: colors.surface },
  });

  const picker = (
    <Picker
      accessibilityLabel={fieldProps.label}
      selectedValue={value}
      // On the web the first argument is always a string, so the index identifies the option.
      onValueChange={(_value, optionIndex) => onChange(options[optionIndex].value)}
      dropdownIconColor={colors.foreground}
      itemStyle={textStyle}
      style={!isWheel && [DROPDOWN_STYLE, textStyle, { backgroundColor: colors.surface }]}
    >
      {options.map((option) => (
        <Picker.Item
          key={option.value}
          label={option.label}
          value={option.value}
          style={optionStyle}
        />
      ))}
    </Picker>
  );
  if (!isWheel) return <FieldFrame {...fieldProps}>{picker}</FieldFrame>;

  const selectedLabel = options.find((option) => option.value === value)?.label ?? '';
  const closeWheel = (): void => setIsWheelOpen(false);
  return (
    <FieldFrame {...fieldProps}>
      <FieldButton
        label={fieldProps.label}
        text={selectedLabel}
        icon="chevron-down"
        onPress={() => setIsWheelOpen(true)}
      />
      {isWheelOpen && (
        <Sheet
          title={fieldProps.label}
          onClose={closeWheel}
          footer={<Button label="Use this choice" onPress={closeWheel} />}
        >
          {picker}
        </Sheet>
      )}
    </FieldFrame>
  );
}
