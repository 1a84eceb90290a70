import { expect, type Page } from '@playwright/test';

import { addDays } from '@/domain/calendarDate';
import { callApi } from '@/test/e2e/support/accounts';
import { publishRoster } from '@/test/e2e/support/rosters';
import { createSiteWithMembers, recordCrewTicket } from '@/test/e2e/support/sites';
import { API_URL } from '@/test/e2e/support/urls';
import type { Session } from '@/types/auth';
import type { GapList } from '@/types/backfill';
import type { Member, Site } from '@/types/sites';

const TICKET_NAME = 'Working at Heights';
const OFF_DUTY_NAMES = ['Nia Owens', 'Omar Said', 'Mick Shaw', 'Pia Novak'];

/** Bree Walsh is on days today and four others are off. Pia Novak's ticket has expired. */
export async function createRosteredSite() {
  const { session, site, members } = await createSiteWithMembers([
    { name: 'Bree Walsh', requiredTickets: [TICKET_NAME] },
    ...OFF_DUTY_NAMES.map((name) => ({ name, crewName: 'C crew' })),
  ]);
  const [rosteredMember, ...offDutyMembers] = members;
  for (const member of offDutyMembers) {
    const expiryDate = addDays(site.today, member.name === 'Pia Novak' ? -7 : 300);
    await recordCrewTicket(session, site, member, TICKET_NAME, expiryDate);
  }
  await publishRoster(
    session,
    site.id,
    members.map((member) => ({
      memberId: member.id,
      startDate: site.today,
      dayCodes: member === rosteredMember ? 'D' : 'O',
    })),
  );
  return { session, site, rosteredMember, offDutyMembers };
}

/** Records a phoned No from member, and returns the gap that it opens. */
export async function openGap(session: Session, site: Site, member: Member, date = site.today) {
  const body = { date, memberId: member.id, answer: 'no' };
  await callApi(session, `PUT /sites/${site.id}/attendance/answer`, body);
  const { gaps }: GapList = await callApi(session, `GET /sites/${site.id}/backfill/gaps`);
  return gaps.find((gap) => gap.memberId === member.id && gap.date === date)!;
}

/** Waits for the fake channel to message member, then presses a button in the dev console. */
export async function replyInConsole(
  consolePage: Page,
  member: Pick<Member, 'phone'>,
  answer: 'Yes' | 'No',
) {
  const button = consolePage
    .getByRole('article')
    .filter({ hasText: member.phone })
    .getByRole('button', { name: answer })
    .first();
  await expect(async () => {
    await consolePage.goto(`${API_URL}/dev`);
    await expect(button).toBeVisible({ timeout: 200 });
  }).toPass();
  await button.click();
}
