import { apiClient, getResponseData } from '@/services/api/client';
import { ApiError } from '@/services/api/errors';
import {
  deleteQueuedAbsence,
  readQueuedAbsences,
  writeMemberships,
  writeQueuedAbsence,
} from '@/services/storage/membershipStorage';
import type { QueuedAbsence } from '@/types/memberships';

// Codes for which sending the same request again cannot succeed.
const REFUSAL_CODES = ['bad_request', 'invalid_input', 'not_found', 'site_not_found'];

/** Returns the message of a refusal, or null if the server has stored the absence. */
async function sendAbsence({ id, siteId, request }: QueuedAbsence): Promise<string | null> {
  try {
    await apiClient.PUT('/memberships/{siteId}/absences/{absenceId}', {
      params: { path: { siteId, absenceId: id } },
      body: request,
    });
    return null;
  } catch (error) {
    if (error instanceof ApiError && REFUSAL_CODES.includes(error.code)) return error.message;
    throw error;
  }
}

/**
 * Sends the queued absences, then stores the server's memberships. An absence leaves the queue only
 * after that, so a failure at any step sends it again, which the server ignores.
 * requireSignedIn throws once userId has signed out, so that nothing more is sent or stored.
 */
export async function exchangeMemberships(
  userId: string,
  requireSignedIn: () => void,
): Promise<void> {
  const queuedAbsences = await readQueuedAbsences(userId);
  requireSignedIn();

  const sentIds: string[] = [];
  for (const absence of queuedAbsences.filter((each) => each.refusalMessage === null)) {
    const refusalMessage = await sendAbsence(absence);
    requireSignedIn();
    if (refusalMessage === null) sentIds.push(absence.id);
    else await writeQueuedAbsence(userId, { ...absence, refusalMessage });
  }

  const { memberships } = await getResponseData(apiClient.GET('/memberships'));
  requireSignedIn();
  await writeMemberships(userId, memberships);
  await Promise.all(sentIds.map((absenceId) => deleteQueuedAbsence(userId, absenceId)));
}
