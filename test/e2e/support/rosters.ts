import { addDays } from '@/domain/calendarDate';
import { getQuarterStart } from '@/domain/quarter';
import { callApi } from '@/test/e2e/support/accounts';
import type { Session } from '@/types/auth';
import type { Roster, RosterEdit, RosterVersion } from '@/types/rosters';

/** Saves edits, which may cross quarters, and returns the roster of each quarter they touch. */
export async function editRoster(session: Session, siteId: string, edits: RosterEdit[]) {
  const cellEdits = edits.flatMap(({ memberId, startDate, dayCodes }) =>
    Array.from(dayCodes, (dayCode, dayIndex) => ({
      memberId,
      startDate: addDays(startDate, dayIndex),
      dayCodes: dayCode,
    })),
  );
  const quarterStarts = new Set(cellEdits.map((edit) => getQuarterStart(edit.startDate)));
  const rosters: Roster[] = [];
  for (const quarterStart of quarterStarts) {
    const route = `POST /sites/${siteId}/rosters/${quarterStart}/edits`;
    const quarterEdits = cellEdits.filter(
      (edit) => getQuarterStart(edit.startDate) === quarterStart,
    );
    rosters.push(await callApi(session, route, { edits: quarterEdits }));
  }
  return rosters;
}

/** Saves edits, publishes each quarter that they change and returns the new versions. */
export async function publishRoster(session: Session, siteId: string, edits: RosterEdit[]) {
  const versions: RosterVersion[] = [];
  for (const { quarterStart, draft } of await editRoster(session, siteId, edits)) {
    const route = `POST /sites/${siteId}/rosters/${quarterStart}/publish`;
    if (draft) versions.push(await callApi(session, route, { revision: draft.revision }));
  }
  return versions;
}
