import { screen } from '@testing-library/react-native';

import { mockApi } from '@/test/support/apiMock';
import { openOption, renderGrid } from '@/test/support/grid';
import { fillField, pickOption, pressButton } from '@/test/support/interactions';

test('a minimum is saved for a role and a shift', async () => {
  const requests = mockApi('PUT /sites/site-1/roster-minimums');
  await renderGrid();

  await pressButton(/Set minimum/);
  await pickOption('Role', 'Fitter');
  await pickOption('Shift', 'Nights');
  await fillField('At least', '2');
  await pressButton('Save minimums');

  await screen.findByText('Minimums saved.');
  expect(requests[0].body).toEqual({
    minimums: [{ role: 'Fitter', shiftType: 'night', count: 2 }],
  });
});

test('a count of 0 is refused beside its field', async () => {
  await renderGrid();

  await openOption('Minimums on site');
  await fillField('At least', '0');
  await pressButton('Save minimums');

  expect(await screen.findByText('Use 1 to 5,000.')).toBeOnTheScreen();
});
