import { DEFAULT_PREFERENCES, SINGLETON_KEY } from '@/constants/planner';
import { getTaxYear } from '@/domain/tax';
import { callApi } from '@/test/e2e/support/accounts';
import { writePlannerRecords } from '@/test/e2e/support/plannerRecords';
import { publishRoster } from '@/test/e2e/support/rosters';
import { createLinkedAccount, createSiteWithMembers } from '@/test/e2e/support/sites';
import { createPayProfileWrite } from '@/test/support/payRecords';

/** A worker on $1,000 a day follows a site whose roster gives them one day shift, today. */
export async function createFollowingWorker(name = 'Bree Walsh') {
  const { session: ownerSession, site, members } = await createSiteWithMembers([{ name }]);
  await callApi(ownerSession, `PATCH /sites/${site.id}`, { attendanceMode: 'manual' });
  const workerSession = await createLinkedAccount(ownerSession, site, members[0]);
  const todayCell = { memberId: members[0].id, startDate: site.today };
  await publishRoster(ownerSession, site.id, [{ ...todayCell, dayCodes: 'D' }]);
  await writePlannerRecords(workerSession, [
    {
      kind: 'preferences',
      key: SINGLETON_KEY,
      data: { ...DEFAULT_PREFERENCES, followedSiteId: site.id },
    },
    createPayProfileWrite({ travelRate: 400, taxYear: getTaxYear(site.today) }),
  ]);
  return { ownerSession, workerSession, site, todayCell };
}
