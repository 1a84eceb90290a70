import { randomUUID } from 'expo-crypto';

import type { TicketFormOutput } from '@/domain/ticketForm';
import type { WalletEntry } from '@/domain/ticketWallet';
import { readImageBytes, writeStoredPhoto } from '@/services/photos/photoStorage';
import { savePlannerRecord } from '@/store/plannerWrites';

async function storePickedPhoto(userId: string, uri: string): Promise<string> {
  const photoId = randomUUID();
  await writeStoredPhoto(userId, photoId, await readImageBytes(uri));
  return photoId;
}

/** Updates the ticket of entry, or adds a ticket if entry is omitted. */
export async function saveTicket(
  userId: string,
  { pickedPhotoUri, ...fields }: TicketFormOutput,
  entry?: WalletEntry,
): Promise<void> {
  const previous = entry?.ticket;
  const isExpiryUnchanged = previous?.expiryDate === fields.expiryDate;
  await savePlannerRecord('ticket', entry?.ticketId ?? randomUUID(), {
    ...fields,
    photoId: pickedPhotoUri ? await storePickedPhoto(userId, pickedPhotoUri) : fields.photoId,
    expirySetAt: isExpiryUnchanged ? previous.expirySetAt : new Date().toISOString(),
    sharedWithSiteId: previous?.sharedWithSiteId ?? null,
  });
}

/** A null siteId makes the ticket private. */
export function setTicketSite(
  { ticketId, ticket }: WalletEntry,
  siteId: string | null,
): Promise<void> {
  return savePlannerRecord('ticket', ticketId, { ...ticket, sharedWithSiteId: siteId });
}
