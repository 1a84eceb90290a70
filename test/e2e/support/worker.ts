import { createAccount } from '@/test/e2e/support/accounts';
import { writePlannerRecords } from '@/test/e2e/support/plannerRecords';
import { createPatternWrite } from '@/test/support/patterns';
import type { PlannerWrite } from '@/types/planner';

/** Creates an account with writes and a 2/2 swing that has 183 on days in 2026–27. */
export async function createWorker(writes: PlannerWrite[] = []) {
  const session = await createAccount();
  await writePlannerRecords(session, [
    createPatternWrite({ offDays: 14, anchorDate: '2026-07-01' }),
    ...writes,
  ]);
  return session;
}
