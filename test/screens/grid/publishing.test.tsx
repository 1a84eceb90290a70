import { fireEventAsync, screen } from '@testing-library/react-native';

import { createErrorResponse, mockApi } from '@/test/support/apiMock';
import { createSite } from '@/test/support/factories';
import { mockRosterApi, openOption, renderGrid, ROSTER_URL, tapCell } from '@/test/support/grid';
import {
  createEditResponse,
  createRoster,
  createRow,
  createWarning,
  EMPTY_DAY_CODES,
  FIRST_VERSION,
} from '@/test/support/gridFactories';
import { pressButton, pressControl } from '@/test/support/interactions';
import type { RosterDiff } from '@/types/rosters';

const MOVED_DRAFT = { number: 2, revision: 8, changedCellCount: 4, canDiscard: true };
const DRAFT_DIFF: RosterDiff = {
  changedCellCount: 1,
  addedCellCount: 0,
  removedCellCount: 0,
  nextOffset: null,
  changes: [
    {
      kind: 'changed',
      memberId: 'alex',
      memberName: 'Alex',
      startDate: '2027-01-03',
      endDate: '2027-01-03',
      fromDayCode: 'D',
      toDayCode: 'N',
    },
  ],
};

function mockPublish() {
  return mockApi(`POST ${ROSTER_URL}/publish`, { ...FIRST_VERSION, number: 2 });
}

describe('publishing', () => {
  beforeEach(() => {
    mockApi(`GET ${ROSTER_URL}/changes`, DRAFT_DIFF);
  });

  test('Publish shows the changes and the open warnings first', async () => {
    const requests = mockPublish();
    await renderGrid({ warnings: [createWarning()] });

    await pressButton('Publish');

    expect(await screen.findByText('Sun 3 Jan')).toBeOnTheScreen();
    expect(screen.getByText('Gus is on for 22 days straight.')).toBeOnTheScreen();
    expect(requests).toEqual([]);
  });

  test('the review counts the members without a roster', async () => {
    await renderGrid({ rows: [createRow('Bree'), createRow('Gus', EMPTY_DAY_CODES)] });

    await pressButton('Publish');

    expect(await screen.findByText('1 person has no roster yet.')).toBeOnTheScreen();
    expect(screen.queryByText('No warnings.')).not.toBeOnTheScreen();
  });

  test('closing the full warnings list returns to the review', async () => {
    await renderGrid({ warnings: Array(4).fill(createWarning()) });
    await pressButton('Publish');
    await pressButton('See all warnings');

    await fireEventAsync.press(screen.getAllByRole('button', { name: 'Close' })[1]);

    expect(screen.getByText('Review and publish')).toBeOnTheScreen();
    expect(screen.queryByText('4 warnings')).not.toBeOnTheScreen();
  });

  test('a pending edit is saved first, and its revision is published', async () => {
    const requests = mockPublish();
    await renderGrid();
    mockApi(`POST ${ROSTER_URL}/edits`, createEditResponse({ draft: MOVED_DRAFT }));
    await tapCell(['Bree', 0]);
    await pressButton('Set to Leave');

    await pressButton('Publish');
    await screen.findByText('Sun 3 Jan');
    await pressButton('Publish version 2');

    await screen.findByText('Version 2 is published.');
    expect(requests[0].body).toEqual({ revision: 8 });
  });

  test('after a 409 the sheet stays open and publishes the refreshed draft', async () => {
    mockApi(`POST ${ROSTER_URL}/publish`, createErrorResponse(409, 'The draft has changed.'));
    await renderGrid();
    await pressButton('Publish');
    await screen.findByText('Sun 3 Jan');
    mockRosterApi(createRoster({ draft: MOVED_DRAFT, warnings: [createWarning()] }));

    await pressButton('Publish version 2');
    await screen.findByText('The draft has changed.');
    await screen.findByText('1 open warning');
    const requests = mockPublish();
    await pressButton('Publish version 2');

    await screen.findByText('Version 2 is published.');
    expect(requests[0].body).toEqual({ revision: 8 });
  });

  test("a site's first Publish says that messages start and saves their settings", async () => {
    const requests = mockApi('PATCH /sites/site-1', createSite());
    mockPublish();
    await renderGrid({ publishedUntilDate: null });

    await pressButton('Publish');
    await screen.findByText(/starts messaging your crew/);
    await pressControl('radio', /swing/);
    await fireEventAsync(screen.getByLabelText('Same role only'), 'valueChange', true);
    await pressButton('Publish version 2');

    await screen.findByText('Version 2 is published.');
    expect(requests[0].body).toEqual({ attendanceMode: 'swing_start', sameRoleOnly: true });
  });

  test('a published roster without a draft cannot be published again', async () => {
    await renderGrid({ draft: null });

    expect(screen.getByText('Version 1')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
  });
});

describe('discarding', () => {
  test('a confirmed discard shows the published version', async () => {
    mockApi(`DELETE ${ROSTER_URL}/draft`, createRoster({ draft: null }));
    await renderGrid();

    await openOption('Discard draft');
    await pressButton('Discard');

    expect(await screen.findByText('Version 1')).toBeOnTheScreen();
  });

  test('a cancelled discard sends nothing', async () => {
    const requests = mockApi(`DELETE ${ROSTER_URL}/draft`);
    await renderGrid();

    await openOption('Discard draft');
    await pressButton('Keep the draft');

    expect(requests).toEqual([]);
  });
});

test('a supervisor is told who publishes, and has no Publish, minimums or discard', async () => {
  await renderGrid({}, { accessLevel: 'supervisor', isOwner: false });

  await pressButton('Roster options');

  expect(screen.getByText(/A superintendent publishes the draft/)).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: /^Publish$|Minimums|Discard/ }),
  ).not.toBeOnTheScreen();
});
