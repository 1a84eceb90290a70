import type { Member } from '@/types/sites';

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
