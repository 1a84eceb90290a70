import { renderAsync, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { CrashScreen } from '@/components/navigation/CrashScreen';
import { DateField } from '@/components/ui/DateField';
import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { pickDate, pickOption, pressButton } from '@/test/support/interactions';

const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

function renderComponent(element: ReactElement) {
  jest.useFakeTimers();
  return renderAsync(<SafeAreaInsetsContext value={INSETS}>{element}</SafeAreaInsetsContext>);
}

test('DateField reports the picked date as YYYY-MM-DD', async () => {
  const onChange = jest.fn();
  await renderComponent(<DateField label="Expiry" value={null} onChange={onChange} />);

  await pickDate('Expiry', '2027-03-18');

  expect(onChange).toHaveBeenCalledWith('2027-03-18');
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
