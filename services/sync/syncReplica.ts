import { ApiError } from '@/services/api/errors';
import type { PlannerReplica } from '@/services/sync/PlannerReplica';
import { formatSyncRecord, parseSyncRecord, takeBatch } from '@/services/sync/recordVersions';
import type { SyncCheckpoint } from '@/services/sync/ReplicaStorage';
import type { RecordVersion, SyncRequest, SyncResponse } from '@/types/planner';
import { clampNumber } from '@/utils/clampNumber';

const MAX_BATCH_SIZE = 500;
// Codes with which the API refuses a whole body, for example over a NUL character in one note.
const INVALID_BODY_CODES = ['bad_request', 'invalid_input', 'too_large'];
// The API's message for such a refusal describes the request body, not the user's edit.
const INVALID_BODY_MESSAGE = "It has a character that Flyday can't store. Type it again.";

export interface SyncContext {
  replica: PlannerReplica;
  sendRequest: (request: SyncRequest) => Promise<SyncResponse>;
  getDeviceTime: () => number;
}

/** Returns the smallest offset that puts serverTime between the request's start and its end. */
function estimateClockOffset(serverTime: number, sentAt: number, receivedAt: number): number {
  return serverTime - clampNumber(serverTime, sentAt, receivedAt);
}

/** Sends batch, applies the response, and returns whether more changes are waiting. */
async function exchangeBatch(context: SyncContext, batch: RecordVersion[]): Promise<boolean> {
  const { replica, sendRequest, getDeviceTime } = context;
  const previous = replica.getCheckpoint();
  const sentAt = getDeviceTime();
  const { results, changes, cursor, hasMore, serverTime } = await sendRequest({
    mutations: batch.map(formatSyncRecord),
    cursor: previous.cursor,
  });

  const hasEpochChanged = previous.cursor !== null && previous.cursor.epoch !== cursor.epoch;
  const checkpoint: SyncCheckpoint = {
    cursor,
    hasPulled: previous.hasPulled || !hasMore,
    needsFullPush: previous.needsFullPush || hasEpochChanged,
    clockOffsetMs: estimateClockOffset(Date.parse(serverTime), sentAt, getDeviceTime()),
  };
  const rejectedMutations = results.flatMap(({ message }, index) =>
    message === null ? [] : { ...batch[index], message },
  );
  const records = [...results.flatMap(({ record }) => record ?? []), ...changes];
  if (rejectedMutations.length > 0) await replica.rejectMutations(rejectedMutations);
  await replica.applyRemoteChanges(records.map(parseSyncRecord), batch, checkpoint);
  return hasMore;
}

/** Bisects a refused batch until the mutation that causes the refusal is alone, and rejects it. */
async function pushBatch(context: SyncContext, batch: RecordVersion[]): Promise<boolean> {
  try {
    return await exchangeBatch(context, batch);
  } catch (error) {
    if (!(error instanceof ApiError && INVALID_BODY_CODES.includes(error.code))) throw error;
    if (batch.length > 1) return pushVersions(context, batch, Math.ceil(batch.length / 2));
    await context.replica.rejectMutations([{ ...batch[0], message: INVALID_BODY_MESSAGE }]);
    return true;
  }
}

/** Sends versions in order, and returns whether a pull is still needed. */
async function pushVersions(
  context: SyncContext,
  versions: RecordVersion[],
  maxBatchSize = MAX_BATCH_SIZE,
): Promise<boolean> {
  let needsPull = true;
  let remainingVersions = versions;
  while (remainingVersions.length > 0) {
    const batch = takeBatch(remainingVersions, maxBatchSize);
    needsPull = await pushBatch(context, batch);
    remainingVersions = remainingVersions.slice(batch.length);
  }
  return needsPull;
}

async function pullChanges(context: SyncContext): Promise<void> {
  let hasMore = true;
  while (hasMore) hasMore = await exchangeBatch(context, []);
}

/** Pushes the pending mutations and pulls every change. A failure leaves the rest queued. */
export async function syncReplica(context: SyncContext): Promise<void> {
  const { replica } = context;
  if (replica.hasPendingPreferences()) {
    await pullChanges(context);
    await replica.mergePendingPreferences();
  }

  const needsPull = await pushVersions(context, replica.listPendingMutations());
  if (needsPull) await pullChanges(context);

  if (replica.getCheckpoint().needsFullPush) {
    // The server was restored from a backup, so it may lack records that it had acknowledged.
    await pushVersions(context, replica.listSyncedRecords());
    await replica.applyRemoteChanges([], [], { ...replica.getCheckpoint(), needsFullPush: false });
  }
}
