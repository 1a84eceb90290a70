import type { AccessLevel, Site } from '@/types/sites';

/** Returns whether the user may grant accessLevel, and invite or remove a member who has it. */
export function canManageAccessLevel(site: Site, accessLevel: AccessLevel): boolean {
  return accessLevel === 'superintendent' ? site.isOwner : site.accessLevel === 'superintendent';
}
