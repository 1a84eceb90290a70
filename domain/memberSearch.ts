import type { Member } from '@/types/sites';

/** A shorter list of members shows no search field. */
export const MIN_SEARCHABLE_MEMBER_COUNT = 30;

const PHONE_QUERY_PATTERN = /^[\d\s()+-]+$/;

/** Matches name, role and crew by text, and phone by digits, with or without a leading 0. */
export function matchesMemberSearch(
  member: Pick<Member, 'name' | 'role' | 'crewName'> & { phone?: string },
  searchText: string,
): boolean {
  const query = searchText.trim().toLowerCase();
  const digits = PHONE_QUERY_PATTERN.test(query) ? query.replace(/\D/g, '').replace(/^0/, '') : '';
  if (digits !== '' && member.phone?.includes(digits)) return true;
  return [member.name, member.role, member.crewName].some((text) =>
    text.toLowerCase().includes(query),
  );
}
