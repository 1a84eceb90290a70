import { randomInt } from 'node:crypto';

import { test } from '@playwright/test';

import { callApi, createAccount } from '@/test/e2e/support/accounts';
import type { Session } from '@/types/auth';
import type { CrewTicketMatrix, Member, MemberRequest, Site } from '@/types/sites';

/** Random, because a WhatsApp reply is matched by phone across every site on the server. */
export function createPhone() {
  return `+6141${randomInt(1_000_000, 10_000_000)}`;
}

/** Creates an owner and a site in the browser's time zone, and adds memberFields in order. */
export async function createSiteWithMembers(
  memberFields: Partial<MemberRequest>[],
  plan: Site['plan'] = 'paid',
) {
  const session = await createAccount('Morgan Reid');
  if (plan === 'paid') {
    await callApi(session, 'POST /billing/purchases', {
      receipt: `fake-receipt:${session.user.id}`,
    });
  }
  const site: Site = await callApi(session, 'POST /sites', {
    name: 'Red Hill Mine',
    timezone: test.info().project.use.timezoneId,
    country: 'AU',
    holidayRegion: 'AU-WA',
    hasMessagingConsent: true,
  });
  const members: Member[] = [];
  for (const fields of memberFields) {
    const defaults = {
      name: `Member ${members.length + 1}`,
      phone: createPhone(),
      role: 'Fitter',
      crewName: 'A crew',
    };
    members.push(
      await callApi(session, `POST /sites/${site.id}/members`, { ...defaults, ...fields }),
    );
  }
  return { session, site, members };
}

/** Records that member needs and holds ticketName, which some member must already require. */
export async function recordCrewTicket(
  session: Session,
  site: Site,
  member: Member,
  ticketName: string,
  expiryDate: string | null,
) {
  const { ticketTypes }: CrewTicketMatrix = await callApi(session, `GET /sites/${site.id}/tickets`);
  const ticketType = ticketTypes.find(({ name }) => name === ticketName)!;
  await callApi(session, `PUT /sites/${site.id}/members/${member.id}/tickets/${ticketType.id}`, {
    isRequired: true,
    isHeld: true,
    expiryDate,
  });
}

export async function createInvitationToken(session: Session, site: Site, member: Member) {
  const route = `POST /sites/${site.id}/members/${member.id}/invitations`;
  const { url }: { url: string } = await callApi(session, route);
  return url.split('/').at(-1)!;
}

/** Creates an account, links it to member through an invitation, and returns its session. */
export async function createLinkedAccount(ownerSession: Session, site: Site, member: Member) {
  const token = await createInvitationToken(ownerSession, site, member);
  const session = await createAccount(member.name);
  await callApi(session, `POST /invitations/${token}/accept`);
  return session;
}
