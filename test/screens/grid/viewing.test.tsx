import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { createErrorResponse, mockApi } from '@/test/support/apiMock';
import { createSite } from '@/test/support/factories';
import {
  countMountedViews,
  describeRow,
  layOutGrid,
  listRowsRenderedByEdit,
  mockRosterApi,
  queryRow,
  renderGrid,
  ROSTER_URL,
  scrollGrid,
  swipeDates,
  tapCell,
} from '@/test/support/grid';
import {
  createRoster,
  createRow,
  createRows,
  createWarning,
  FIRST_VERSION,
} from '@/test/support/gridFactories';
import { fillField, pickOption, pressButton } from '@/test/support/interactions';
import { advanceTime, renderApp } from '@/test/support/renderApp';

beforeEach(() => {
  mockApi('GET /sites', { sites: [createSite()] });
});

describe('navigation', () => {
  test('a crew heading collapses its rows', async () => {
    await renderGrid();

    await pressButton('A crew, 2 people');

    expect(queryRow('Alex')).not.toBeOnTheScreen();
    expect(queryRow('Gus')).toBeOnTheScreen();
  });

  test("the month label starts on today's month and follows the scroll", async () => {
    await renderGrid();
    expect(screen.getByText('March')).toBeOnTheScreen();

    await scrollGrid('grid-days', { x: 31 * 32 });

    expect(screen.getByText('February')).toBeOnTheScreen();
  });

  test('a swipe on the dates scrolls the days', async () => {
    await renderGrid();
    await scrollGrid('grid-days', { x: 320 });

    await swipeDates(-100);

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ x: 420, animated: true });
  });

  test('the quarter zoom marks today with a line', async () => {
    await renderGrid();

    await pressButton(/Show the whole quarter/);

    expect(screen.getByTestId('today-line')).toHaveStyle({ left: 208.5 });
  });

  test("the site's public holidays are marked", async () => {
    await renderGrid();

    expect(screen.getByLabelText('Australia Day, 26 Jan')).toBeOnTheScreen();
  });

  test('Next quarter opens the following roster', async () => {
    const rows = [createRow('Alex', 'N'.repeat(91))];
    mockApi(
      'GET /sites/site-1/rosters/2027-04-01',
      createRoster({ quarterStart: '2027-04-01', rows }),
    );
    await renderGrid();

    await pressButton('Roster options');
    await pressButton('Next quarter');
    await pressButton('Close');
    await layOutGrid();

    expect(describeRow('Alex')).toBe('Nights 1 Apr to 30 Jun');
  });

  test('a role filter hides the other roles', async () => {
    await renderGrid();

    await pressButton('Search and filter');
    await pressButton('Filter');
    await pickOption('Role', 'Supervisor');
    await pressButton('Show 1 person');

    expect(queryRow('Alex')).toBeOnTheScreen();
    expect(queryRow('Bree')).not.toBeOnTheScreen();
  });

  test('a search without a match offers to show everyone', async () => {
    await renderGrid();
    await pressButton('Search and filter');
    await fillField('Search', 'Zed');

    await pressButton('Show everyone');
    await layOutGrid();

    expect(queryRow('Alex')).toBeOnTheScreen();
  });
});

describe('headcounts and warnings', () => {
  test('the headcount row adds days and nights', async () => {
    await renderGrid();

    expect(screen.getAllByText('42')).toHaveLength(90);
  });

  test('days below a minimum are marked on the headcount row', async () => {
    await renderGrid({ warnings: [createWarning({ kind: 'headcount', memberId: null })] });

    expect(screen.getByTestId('shortage-mark')).toHaveStyle({ left: 17 * 32, width: 22 * 32 });
  });

  test("a member's warning is marked on its on days", async () => {
    await renderGrid({ rows: [createRow('Gus', 'D'.repeat(30))], warnings: [createWarning()] });

    expect(screen.getByTestId('warning-mark')).toHaveStyle({ left: 17 * 32, width: 13 * 32 });
  });

  test('the warnings list jumps to cells in a collapsed crew', async () => {
    await renderGrid({ warnings: [createWarning()] });
    await pressButton('B crew, 1 person');

    await pressButton('1 warning');
    await pressButton(/22 days straight/);

    expect(queryRow('Gus')).toBeOnTheScreen();
    expect(screen.getByText('18 Jan – 8 Feb · 22 days')).toBeOnTheScreen();
  });
});

describe('2,000 members', () => {
  const rows = createRows(2000);

  test('the last member is reachable by scrolling', async () => {
    await renderGrid({ rows });
    expect(queryRow('Member 2000')).not.toBeOnTheScreen();

    await scrollGrid('grid-rows', { y: 88_748 });

    expect(queryRow('Member 2000')).toBeOnTheScreen();
  });

  test('the last member is reachable by search', async () => {
    await renderGrid({ rows });

    await pressButton('Search and filter');
    await fillField('Search', 'member 2000');

    expect(queryRow('Member 2000')).toBeOnTheScreen();
  });

  test('as many views are mounted as for 200 members', async () => {
    await renderGrid({ rows: createRows(200) });
    const expectedViewCount = countMountedViews();

    mockRosterApi(createRoster({ rows }));
    await advanceTime(16_000);

    expect(screen.getByTestId('grid-cells')).toHaveStyle({ height: 89_280 });
    expect(countMountedViews()).toBe(expectedViewCount);
  });

  test('fewer than 1,000 views are mounted in the middle of the list', async () => {
    await renderGrid({ rows });

    await scrollGrid('grid-rows', { y: 44_000 });

    expect(countMountedViews()).toBeLessThan(1000);
  });

  test('a cell edit and its save render one member row again', async () => {
    await renderGrid({ rows, warnings: [createWarning({ memberId: 'member 5' })] });

    const renderedRowLabels = await listRowsRenderedByEdit(['Member 3', 4]);

    expect(renderedRowLabels).toEqual([expect.stringMatching(/^Member 3: /)]);
  });
});

describe('without a grid', () => {
  test.each([
    ['Add a crew member', '/roster/crew'],
    ['Import from Excel or CSV', '/roster/import-export'],
  ])('a site without crew offers "%s"', async (label, expectedPathname) => {
    mockRosterApi(createRoster({ rows: [] }));
    const app = await renderApp('/roster/grid');

    await pressButton(label);

    expect(app.getPathname()).toBe(expectedPathname);
  });

  test('a failed load can be retried', async () => {
    mockApi(`GET ${ROSTER_URL}`, createErrorResponse(429, 'Slow down.'));
    await renderApp('/roster/grid');
    await screen.findByText('Slow down.');

    mockRosterApi(createRoster());
    await pressButton('Try again');
    await layOutGrid();

    expect(queryRow('Alex')).toBeOnTheScreen();
  });
});

test('a published version shows its publisher and has no editing controls', async () => {
  const { rows, headcounts } = createRoster();
  mockApi('GET /sites/site-1/roster-versions/version-1', {
    version: FIRST_VERSION,
    rows,
    headcounts,
  });
  await renderApp('/roster/versions/version-1');
  await layOutGrid();

  await tapCell(['Alex', 4]);

  expect(screen.getByText(/Sam Carter published it on 2 Feb/)).toBeOnTheScreen();
  expect(screen.getByText('Tue 5 Jan')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Set to Days' })).not.toBeOnTheScreen();
  expect(screen.queryByTestId('fill-handle')).not.toBeOnTheScreen();
});
