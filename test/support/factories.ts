import type { Session, User } from '@/types/auth';
import type { Site } from '@/types/sites';

export const TODAY = '2027-03-09';

export function createSession(user: Partial<User> = {}): Session {
  return {
    token: 'token-1',
    user: {
      id: 'user-1',
      email: 'sam@example.com',
      displayName: 'Sam Carter',
      createdAt: '2027-01-01T00:00:00Z',
      ...user,
    },
  };
}

export function createSite(site: Partial<Site> = {}): Site {
  return {
    id: 'site-1',
    name: 'Red Hill Mine',
    timezone: 'Australia/Perth',
    country: 'AU',
    holidayRegion: 'AU-WA',
    plan: 'paid',
    fatigueLimitDays: 21,
    attendanceMode: 'daily',
    autoSendOffers: false,
    sameRoleOnly: false,
    today: TODAY,
    accessLevel: 'superintendent',
    isOwner: true,
    ...site,
  };
}
