import { screen } from '@testing-library/react-native';

import { createErrorResponse, mockApi, setOnline } from '@/test/support/apiMock';
import { createSite } from '@/test/support/factories';
import { pressButton, pressControl } from '@/test/support/interactions';
import { advanceTime, renderApp } from '@/test/support/renderApp';
import type { RosterDiff, RosterVersion } from '@/types/rosters';

const LIST_ROUTE = 'GET /sites/site-1/roster-versions';
const DIFF_ROUTE = 'GET /sites/site-1/roster-diff';
const RESTORE_ROUTE = 'POST /sites/site-1/roster-versions/version-1/restore';
const RESTORE_LABEL = 'Start a draft from version 1';
const COMPARE_URL = '/roster/versions/compare';

const DIFF: RosterDiff = {
  changedCellCount: 60,
  addedCellCount: 0,
  removedCellCount: 0,
  nextOffset: null,
  changes: [
    {
      kind: 'changed',
      memberId: 'member-1',
      memberName: 'Bree Walsh',
      startDate: '2027-01-01',
      endDate: '2027-03-01',
      fromDayCode: 'D',
      toDayCode: 'L',
    },
  ],
};

function createVersion(number: number): RosterVersion {
  return {
    id: `version-${number}`,
    number,
    quarterStart: '2027-01-01',
    publishedAt: '2027-02-25T22:41:00Z',
    publishedByName: 'Morgan Reid',
    changedCellCount: number * 4,
  };
}

async function openVersions({
  url = '/roster/versions',
  site = createSite(),
  versionNumbers = [3, 2, 1],
  draftNumber = null as number | null,
} = {}) {
  mockApi('GET /sites', { sites: [site] });
  const listRequests = mockApi(LIST_ROUTE, {
    versions: versionNumbers.map(createVersion),
    draftNumber,
  });
  return { app: await renderApp(url), listRequests };
}

test('a version shows its time at the site, its publisher and its change count', async () => {
  await openVersions();

  expect(
    await screen.findByText(/26 Feb, 6:41\sam · Morgan Reid\s12 cells changed from version 2/),
  ).toBeOnTheScreen();
});

test('Previous quarter loads that quarter', async () => {
  const { listRequests } = await openVersions();

  await pressButton('Previous quarter');

  expect(await screen.findByText('Q4 · Oct–Dec 2026')).toBeOnTheScreen();
  expect(listRequests.at(-1)?.query).toEqual({ quarterStart: '2026-10-01' });
});

test('Open leads to the read-only version', async () => {
  const { app } = await openVersions();

  await pressButton('Open version 2');

  expect(app.getPathname()).toBe('/roster/versions/version-2');
});

test('a quarter with no versions leads to the grid', async () => {
  const { app } = await openVersions({ versionNumbers: [] });

  await pressButton('Open the roster grid');

  expect(app.getPathnameWithParams()).toBe('/roster/grid?quarter=2027-01-01');
});

test.each([
  ['Replace draft', 1],
  ['Cancel', 0],
])('with an open draft, %s sends %i restore requests', async (answer, expectedCount) => {
  const requests = mockApi(RESTORE_ROUTE);
  await openVersions({ draftNumber: 4 });

  await pressButton(RESTORE_LABEL);
  await pressButton(answer);
  await advanceTime(0);

  expect(requests).toHaveLength(expectedCount);
});

test('a refused restore shows its message', async () => {
  mockApi(RESTORE_ROUTE, createErrorResponse(403, 'Only a superintendent can do that.'));
  await openVersions();

  await pressButton(RESTORE_LABEL);

  expect(await screen.findByText('Only a superintendent can do that.')).toBeOnTheScreen();
});

test('a supervisor is not offered Start a draft', async () => {
  await openVersions({ site: createSite({ accessLevel: 'supervisor' }) });
  await screen.findByText('Version 1');

  expect(screen.queryByText('Start a draft')).toBeNull();
});

test('Start a draft is disabled offline', async () => {
  await openVersions();
  await screen.findByText('Version 1');

  await setOnline(false);

  expect(screen.getByRole('button', { name: RESTORE_LABEL })).toBeDisabled();
});

test('a run of changed days shows its range and length', async () => {
  mockApi(DIFF_ROUTE, DIFF);
  await openVersions({ url: COMPARE_URL });

  expect(await screen.findByText('1 Jan – 1 Mar · 60 days')).toBeOnTheScreen();
});

test('any two versions can be compared', async () => {
  const requests = mockApi(DIFF_ROUTE, DIFF);
  await openVersions({ url: COMPARE_URL });

  await pressButton('Compare from: Version 2');
  await pressControl('radio', /Version 1/);
  await advanceTime(0);

  expect(requests.at(-1)?.query).toEqual({
    fromVersionId: 'version-1',
    toVersionId: 'version-3',
    offset: '0',
  });
});

test('equal versions show that nothing differs', async () => {
  mockApi(DIFF_ROUTE, { ...DIFF, changedCellCount: 0, changes: [] });
  await openVersions({ url: COMPARE_URL });

  expect(await screen.findByText('Versions 2 and 3 roster everyone the same.')).toBeOnTheScreen();
});

test('Compare explains that it needs two versions', async () => {
  await openVersions({ url: COMPARE_URL, versionNumbers: [1] });

  expect(await screen.findByText('Nothing to compare yet')).toBeOnTheScreen();
});
