import { apiClient, getResponseData } from '@/services/api/client';
import { ApiError } from '@/services/api/errors';
import {
  deleteStoredPhoto,
  getStoredPhotoUri,
  listStoredPhotoIds,
  readImageBytes,
  writeStoredPhoto,
} from '@/services/photos/photoStorage';

export interface PhotoTransferResult {
  /** Photos that another device has yet to upload. */
  awaitedPhotoIds: string[];
  /** The server's message for each photo that it refused. */
  refusalsByPhotoId: Record<string, string>;
}

const REFUSAL_STATUSES = [413, 422];

/** Returns null if the photo is not on this device. */
export async function readPhotoBytes(
  userId: string,
  photoId: string,
): Promise<Uint8Array<ArrayBuffer> | null> {
  const uri = await getStoredPhotoUri(userId, photoId);
  return uri ? readImageBytes(uri) : null;
}

async function uploadPhoto(userId: string, photoId: string): Promise<void> {
  const bytes = await readPhotoBytes(userId, photoId);
  await apiClient.PUT('/ticket-photos/{photoId}', {
    params: { path: { photoId } },
    headers: { 'Content-Type': 'image/jpeg' },
    // The generated type of a binary body is string, so the serializer supplies the bytes.
    body: '',
    bodySerializer: () => bytes,
  });
}

async function downloadPhoto(userId: string, photoId: string, signal: AbortSignal): Promise<void> {
  const buffer = await getResponseData(
    apiClient.GET('/ticket-photos/{photoId}', {
      params: { path: { photoId } },
      parseAs: 'arrayBuffer',
    }),
  );
  // Signing out aborts signal, and must leave no photo on the device.
  if (!signal.aborted) await writeStoredPhoto(userId, photoId, new Uint8Array(buffer));
}

/**
 * Copies each of photoIds to whichever of the device and the server lacks it. Comparing the two
 * needs no upload queue, and restores a photo that the server has since deleted.
 */
export async function transferPhotos(
  userId: string,
  photoIds: string[],
  signal: AbortSignal,
): Promise<PhotoTransferResult> {
  const devicePhotoIds = await listStoredPhotoIds(userId);
  const { photoIds: serverPhotoIds } = await getResponseData(apiClient.GET('/ticket-photos'));
  const result: PhotoTransferResult = { awaitedPhotoIds: [], refusalsByPhotoId: {} };

  for (const photoId of photoIds) {
    if (signal.aborted) break;
    const isOnDevice = devicePhotoIds.includes(photoId);
    const isOnServer = serverPhotoIds.includes(photoId);
    try {
      if (isOnDevice && !isOnServer) await uploadPhoto(userId, photoId);
      if (!isOnDevice && isOnServer) await downloadPhoto(userId, photoId, signal);
      if (!isOnDevice && !isOnServer) result.awaitedPhotoIds.push(photoId);
    } catch (error) {
      if (!(error instanceof ApiError && REFUSAL_STATUSES.includes(error.status))) throw error;
      result.refusalsByPhotoId[photoId] = error.message;
    }
  }
  return result;
}

export async function deleteStoredPhotosExcept(
  userId: string,
  keptPhotoIds: string[],
): Promise<void> {
  const photoIds = await listStoredPhotoIds(userId);
  const unusedPhotoIds = photoIds.filter((photoId) => !keptPhotoIds.includes(photoId));
  await Promise.all(unusedPhotoIds.map((photoId) => deleteStoredPhoto(userId, photoId)));
}
