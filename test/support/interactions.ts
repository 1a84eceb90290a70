import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { toLocalDate } from '@/domain/calendarDate';

export async function pressControl(role: string, name: string | RegExp) {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

export async function pressButton(name: string | RegExp) {
  await pressControl('button', name);
}

export async function fillField(label: string, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

export async function pickDate(label: string, date: string) {
  await pressButton(new RegExp(`^${label}: `));
  const { onValueChange } =
    Platform.OS === 'ios'
      ? screen.UNSAFE_getByType(DateTimePicker).props
      : jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];
  await act(async () => onValueChange({}, toLocalDate(date)));
  if (Platform.OS === 'ios') await pressButton('Use this date');
}

export async function pickOption(label: string, optionLabel: string) {
  if (Platform.OS === 'ios') await pressButton(new RegExp(`^${label}: `));
  const picker = screen
    .UNSAFE_getAllByType(Picker)
    .find(({ props }) => props.accessibilityLabel === label)!;
  const items: { props: { label: string; value: unknown } }[] = picker.props.children;
  const optionIndex = items.findIndex(({ props }) => props.label === optionLabel);
  await fireEventAsync(picker, 'valueChange', items[optionIndex].props.value, optionIndex);
  if (Platform.OS === 'ios') await pressButton('Use this choice');
}
