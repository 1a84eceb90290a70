import { callApi } from '@/test/e2e/support/accounts';
import type { Session } from '@/types/auth';
import type { PlannerWrite, RecordDataByKind, RecordKind, SyncResponse } from '@/types/planner';

/** Saves up to 500 writes on the server, as another of the user's devices would. */
export async function writePlannerRecords(session: Session, writes: PlannerWrite[]) {
  const updatedAt = new Date().toISOString();
  const { results }: SyncResponse = await callApi(session, 'POST /sync', {
    mutations: writes.map((write) => ({ ...write, updatedAt })),
    cursor: null,
  });
  const failure = results.find(({ status }) => status !== 'applied');
  if (failure) throw new Error(`A mutation was ${failure.status}: ${failure.message}`);
}

/** Returns the server's live records of kind by key. */
export async function readPlannerRecords<Kind extends RecordKind>(session: Session, kind: Kind) {
  const records = new Map<string, RecordDataByKind[Kind]>();
  let page: SyncResponse | undefined;
  while (!page || page.hasMore) {
    page = await callApi(session, 'POST /sync', { mutations: [], cursor: page?.cursor ?? null });
    for (const change of page!.changes) {
      if (change.kind === kind && change.data) {
        records.set(change.key, change.data as RecordDataByKind[Kind]);
      }
    }
  }
  return records;
}
