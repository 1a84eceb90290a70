import { countDaysBetween } from '@/domain/calendarDate';
import { getQuarterStart } from '@/domain/quarter';
import { callApi, openApp } from '@/test/e2e/support/accounts';
import { createRosteredSite, openGap, replyInConsole } from '@/test/e2e/support/attendance';
import { expect, test } from '@/test/e2e/support/fixtures';
import type { Roster } from '@/types/rosters';

test('acceptance 8: a No reply changes the status live and opens a gap', async ({
  page,
  openDevice,
}) => {
  const { session, rosteredMember } = await createRosteredSite();
  await openApp(page, session, '/roster/attendance');
  await page.getByRole('button', { name: 'Send requests' }).click();
  await expect(page.getByRole('button', { name: /Bree Walsh.*Pending/i })).toBeVisible();
  await expect(page.getByText('Live', { exact: true })).toBeVisible();

  await replyInConsole(await openDevice(), rosteredMember, 'No');

  await expect(page.getByRole('button', { name: /^Bree Walsh.* No$/i })).toBeVisible();
  await expect(page.getByText('1 gap open')).toBeVisible();
});

test('acceptance 9: three taps from the grid offer the gap to the three valid candidates', async ({
  page,
}) => {
  const { session, site, rosteredMember } = await createRosteredSite();
  await openGap(session, site, rosteredMember);
  await openApp(page, session, '/roster/grid');

  await page.getByRole('tab', { name: 'Today' }).click();
  await page.getByRole('button', { name: 'Find cover' }).click();
  await page.getByRole('button', { name: 'Send offers' }).click();

  await expect(page.getByRole('button', { name: 'Offered' })).toHaveText([
    /Mick Shaw/,
    /Nia Owens/,
    /Omar Said/,
  ]);
  await expect(page.getByRole('main').getByText('Pia Novak')).toBeVisible();
  await expect(page.getByText('Working at Heights expired')).toBeVisible();
});

test('acceptance 10: the first accept fills the cell and cancels the other offers', async ({
  page,
  openDevice,
}) => {
  const { session, site, rosteredMember, offDutyMembers } = await createRosteredSite();
  const [candidate] = offDutyMembers;
  const gap = await openGap(session, site, rosteredMember);
  await callApi(session, `POST /sites/${site.id}/backfill/offers`, { gapId: gap.id });
  await openApp(page, session, `/roster/backfill/${gap.id}`);
  await expect(page.getByText('3 offers out')).toBeVisible();

  await replyInConsole(await openDevice(), candidate, 'Yes');

  await expect(page.getByText('Nia Owens is covering')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Cancelled' })).toHaveCount(2);
  const quarterStart = getQuarterStart(site.today);
  const roster: Roster = await callApi(session, `GET /sites/${site.id}/rosters/${quarterStart}`);
  const row = roster.rows.find(({ memberId }) => memberId === candidate.id)!;
  expect(row.dayCodes[countDaysBetween(quarterStart, site.today)]).toBe('D');
});
