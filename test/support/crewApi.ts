import { mockApi } from '@/test/support/apiMock';
import { createSite } from '@/test/support/factories';
import type { Member, Site } from '@/types/sites';

/** Mocks the site list and the member list, and returns the requests for the member list. */
export function mockCrew(members: Member[], site: Partial<Site> = {}) {
  mockApi('GET /sites', { sites: [createSite(site)] });
  return mockApi('GET /sites/site-1/members', { members, ticketNames: ['CPR', 'White Card'] });
}
