import { screen, waitFor } from '@testing-library/react-native';

import { saveFile } from '@/services/files/saveFile';
import { mockApi, setOnline } from '@/test/support/apiMock';
import { createSite, TODAY } from '@/test/support/factories';
import { fillField, pressButton, pressControl } from '@/test/support/interactions';
import { advanceTime, renderApp } from '@/test/support/renderApp';
import type { FlyList, FlyListMember } from '@/types/reports';

jest.mock('@/services/files/saveFile');

function createPassenger(name: string): FlyListMember {
  return {
    memberId: name,
    name,
    role: 'Fitter',
    crewName: 'A crew',
    phone: '+61412345678',
    dayCode: 'D',
  };
}

const CHANGEOVER_LABEL = 'Fri 12 Mar, 13 in, 12 out';
const FLY_LIST: FlyList = {
  date: TODAY,
  isPublished: true,
  fliesIn: [createPassenger('Bree Walsh')],
  fliesOut: [createPassenger('Cody Ngata')],
  onSite: [],
  week: [{ date: '2027-03-12', flyInCount: 13, flyOutCount: 12 }],
};

async function openFlyList(flyList = FLY_LIST) {
  mockApi('GET /sites', { sites: [createSite()] });
  const requests = mockApi('GET /sites/site-1/fly-list', flyList);
  await renderApp('/roster/fly-list');
  await screen.findByLabelText(CHANGEOVER_LABEL);
  return requests;
}

test('a counter filters the list', async () => {
  await openFlyList();

  await pressControl('checkbox', '1 Flying out');

  expect(screen.getByText('Cody Ngata')).toBeOnTheScreen();
  expect(screen.queryByText('Bree Walsh')).toBeNull();
});

test('search finds a member of a large list', async () => {
  const onSite = Array.from({ length: 30 }, (_, index) => createPassenger(`Member ${index}`));
  await openFlyList({ ...FLY_LIST, onSite });

  await fillField('Search', 'cody');

  expect(screen.getByText('Cody Ngata')).toBeOnTheScreen();
  expect(screen.queryByText('Bree Walsh')).toBeNull();
});

test('an empty section says that nobody is in it', async () => {
  await openFlyList();

  await pressControl('checkbox', '0 On site');

  expect(screen.getByText('Nobody is on site')).toBeOnTheScreen();
});

test.each([
  ['radio', CHANGEOVER_LABEL, '2027-03-12'],
  ['button', 'Next week', '2027-03-16'],
])('the %s "%s" loads %s', async (role, name, expectedDate) => {
  const requests = await openFlyList();

  await pressControl(role, name);
  await advanceTime(0);

  expect(requests.at(-1)?.query).toEqual({ date: expectedDate });
});

test("a date that is not cached never shows another date's names offline", async () => {
  await openFlyList();
  await setOnline(false);

  await pressButton('Next week');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.queryByText('Bree Walsh')).toBeNull();
});

test('Export CSV saves a file named for the site and the date', async () => {
  mockApi('GET /sites/site-1/fly-list/csv', new Response('Date,List'));
  await openFlyList();

  await pressButton('Export CSV');

  const expectedFile = { baseName: 'Red Hill Mine fly list 2027-03-09', extension: 'csv' };
  await waitFor(() => expect(saveFile).toHaveBeenCalledWith(expect.objectContaining(expectedFile)));
});

test('an unpublished date has nothing to export', async () => {
  await openFlyList({ ...FLY_LIST, isPublished: false, fliesIn: [], fliesOut: [] });

  expect(screen.getByText('No published roster')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export CSV' })).toBeDisabled();
});
