import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { CrashScreen } from '@/components/navigation/CrashScreen';
import { CounterRow } from '@/components/ui/CounterRow';
import { DateField } from '@/components/ui/DateField';
import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { pickDate, pickOption, pressButton } from '@/test/support/interactions';
import { renderComponent } from '@/test/support/renderComponent';

test('CounterRow separates thousands', async () => {
  await renderComponent(<CounterRow counters={[{ label: 'Added', value: 2000 }]} />);

  expect(screen.getByText('2,000')).toBeOnTheScreen();
});

test('DateField reports the picked date as YYYY-MM-DD', async () => {
  const onChange = jest.fn();
  await renderComponent(<DateField label="Expiry" value={null} onChange={onChange} />);

  await pickDate('Expiry', '2027-03-18');

  expect(onChange).toHaveBeenCalledWith('2027-03-18');
});

test("DateField does not reopen Android's dialog on a render", async () => {
  const openMock = jest.mocked(DateTimePickerAndroid.open).mockClear();
  await renderComponent(<DateField label="Expiry" value={null} onChange={jest.fn()} />);
  await pressButton(/^Expiry: /);

  await screen.rerenderAsync(<DateField label="Expiry" value={null} onChange={jest.fn()} />);

  expect(openMock).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('SelectField reports the picked value', async () => {
  const onChange = jest.fn();
  const options = [
    { value: 2026, label: '2025–26' },
    { value: 2027, label: '2026–27' },
  ];
  await renderComponent(
    <SelectField label="Tax year" options={options} value={2026} onChange={onChange} />,
  );

  await pickOption('Tax year', '2026–27');

  expect(onChange).toHaveBeenCalledWith(2027);
});

test('TextField reveals a password on request', async () => {
  await renderComponent(<TextField label="Password" isPassword />);

  await pressButton('Show characters');

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('TextField announces its error to a screen reader', async () => {
  await renderComponent(<TextField label="Name" errorMessage="Fill this in." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Name: Fill this in.');
});

test('SwitchRow labels the native switch', async () => {
  await renderComponent(<SwitchRow title="Ticket reminders" value onChange={jest.fn()} />);

  expect(screen.getByLabelText('Ticket reminders')).toHaveProp(
    'accessibilityLabel',
    'Ticket reminders',
  );
});

test.each([
  ['Keep editing', 0],
  ['Discard', 1],
])('a Sheet with unsaved changes follows the answer "%s"', async (answer, expectedCloseCount) => {
  const onClose = jest.fn();
  await renderComponent(
    <Sheet title="Edit" hasUnsavedChanges onClose={onClose}>
      {null}
    </Sheet>,
  );

  await pressButton('Close');
  await pressButton(answer);

  expect(onClose).toHaveBeenCalledTimes(expectedCloseCount);
});

test('CrashScreen retries the failed route', async () => {
  const retry = jest.fn();
  await renderComponent(<CrashScreen error={new Error('render failed')} retry={retry} />);

  await pressButton('Try again');

  expect(retry).toHaveBeenCalledTimes(1);
});
