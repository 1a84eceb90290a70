import { screen } from '@testing-library/react-native';

import { mockApi } from '@/test/support/apiMock';
import { createSite } from '@/test/support/factories';
import { pressButton, pressControl } from '@/test/support/interactions';
import { advanceTime, renderApp } from '@/test/support/renderApp';
import type { AbsenceCounts, AbsenceReport } from '@/types/absences';

const GAP_COUNTS = { gapCount: 4, filledCount: 3, medianFillMinutes: 75 };

function createCounts(key: string, fields: Partial<AbsenceCounts>): AbsenceCounts {
  return {
    key,
    shiftCount: 100,
    noCount: 0,
    noShowCount: 0,
    noReplyCount: 0,
    sickCount: 0,
    ...fields,
  };
}

async function openReport(fields: Partial<AbsenceReport> = {}) {
  const totals = { shiftCount: 200, noCount: 4, noShowCount: 1, sickCount: 2, noReplyCount: 6 };
  const report: AbsenceReport = {
    startDate: '2027-01-01',
    endDate: '2027-03-09',
    total: createCounts('total', totals),
    byCrew: [
      createCounts('A crew', { noCount: 4, noShowCount: 1, noReplyCount: 6 }),
      createCounts('B crew', { sickCount: 2 }),
    ],
    byMonth: [createCounts('2027-03-01', totals)],
    bySwingDay: [createCounts('1', totals)],
    gapTotal: { key: 'total', ...GAP_COUNTS },
    gapsByMonth: [{ key: '2027-03-01', ...GAP_COUNTS }],
    ...fields,
  };
  mockApi('GET /sites', { sites: [createSite()] });
  const requests = mockApi('GET /sites/site-1/absence-report', report);
  await renderApp('/roster/absence-report');
  return requests;
}

test('leaves no-replies out of the missed shifts', async () => {
  await openReport();

  expect(await screen.findByText('7 of 200 shifts since 1 Jan 2027')).toBeOnTheScreen();
  expect(screen.getByText('3.5%')).toBeOnTheScreen();
});

test('draws no chart when no shift was missed', async () => {
  await openReport({
    byMonth: [createCounts('2027-03-01', {})],
    bySwingDay: [createCounts('1', {})],
    gapTotal: { key: 'total', gapCount: 0, filledCount: 0, medianFillMinutes: null },
  });

  expect(await screen.findAllByText('None in this period')).toHaveLength(2);
  expect(screen.queryByTestId('bar-chart')).not.toBeOnTheScreen();
});

test('ranks crews by the selected rate', async () => {
  await openReport();
  expect(await screen.findByText('Highest: A crew, 5.0%')).toBeOnTheScreen();

  await pressControl('checkbox', '1.0% Sick');

  expect(screen.getByText('Highest: B crew, 2.0%')).toBeOnTheScreen();
});

test("lists a chart's figures on request", async () => {
  await openReport();

  await pressButton('Show figures: By day of swing');

  expect(
    screen.getByLabelText('Day 1: Shifts 200, Said No 2.0%, No-show 0.5%, Sick 1.0%'),
  ).toBeOnTheScreen();
});

test('shows the share of gaps filled and the time to fill', async () => {
  await openReport();

  expect(await screen.findByText('75%: 3 of 4 gaps')).toBeOnTheScreen();
  expect(screen.getByText('Half were filled within 1 h 15 min')).toBeOnTheScreen();
});

test('loads another period', async () => {
  const requests = await openReport();

  await pressControl('radio', '12 months');
  await advanceTime(100);

  expect(requests.at(-1)?.query).toEqual({ monthCount: '12' });
});

test('points to the grid when no shift has been worked', async () => {
  await openReport({ total: createCounts('total', { shiftCount: 0 }), byCrew: [], bySwingDay: [] });

  expect(await screen.findByRole('button', { name: 'Open the roster grid' })).toBeOnTheScreen();
});
