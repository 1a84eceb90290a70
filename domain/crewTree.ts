import type { Member } from '@/types/sites';
import { groupItems } from '@/utils/groupItems';

export type LinkStatus = 'linked' | 'invited' | 'uninvited';

export type CrewTreeRow =
  | { kind: 'crew'; key: string; crewName: string; memberCount: number; isCollapsed: boolean }
  | { kind: 'member'; key: string; member: Member; depth: number };

const MAX_SUGGESTION_COUNT = 12;
const { compare: compareNames } = new Intl.Collator('en-AU', { numeric: true });

export function getLinkStatus(member: Member): LinkStatus {
  if (member.isLinked) return 'linked';
  return member.isInvited ? 'invited' : 'uninvited';
}

export function listDistinctNames(names: string[]): string[] {
  return [...new Set(names)].sort(compareNames);
}

/** Returns the first names that contain text, or none once text is one of them. */
export function listSuggestions(names: string[], text: string): string[] {
  if (names.includes(text)) return [];
  const query = text.trim().toLowerCase();
  return listDistinctNames(names)
    .filter((name) => name.toLowerCase().includes(query))
    .slice(0, MAX_SUGGESTION_COUNT);
}

/** Lists members depth first. A member whose parent is not among members is a root. */
function listMemberRows(members: Member[]): CrewTreeRow[] {
  const memberIds = new Set<string | null>(members.map(({ id }) => id));
  const childrenByParentId = groupItems(members, ({ parentId }) =>
    memberIds.has(parentId) ? parentId : null,
  );
  const rows: CrewTreeRow[] = [];
  function appendChildren(parentId: string | null, depth: number): void {
    for (const member of childrenByParentId.get(parentId) ?? []) {
      rows.push({ kind: 'member', key: member.id, member, depth });
      appendChildren(member.id, depth + 1);
    }
  }
  appendChildren(null, 0);
  return rows;
}

export function buildCrewTree(members: Member[], collapsedCrewNames: string[]): CrewTreeRow[] {
  const crews = [...groupItems(members, ({ crewName }) => crewName)];
  crews.sort(([firstName], [secondName]) => compareNames(firstName, secondName));
  return crews.flatMap(([crewName, crewMembers]) => {
    const isCollapsed = collapsedCrewNames.includes(crewName);
    const memberCount = crewMembers.length;
    return [
      { kind: 'crew', key: `crew:${crewName}`, crewName, memberCount, isCollapsed },
      ...(isCollapsed ? [] : listMemberRows(crewMembers)),
    ];
  });
}
