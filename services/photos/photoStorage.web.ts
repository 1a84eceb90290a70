/** Browsers have no document directory, so ticket photos are blobs in IndexedDB. */
import { createStore, del, get, keys, set } from 'idb-keyval';

const photoStore = createStore('flyday-ticket-photos', 'photos');
// One object URL per photo, because each one keeps its blob alive until it is revoked.
const objectUrlsByKey = new Map<string, string>();

function getPhotoKey(userId: string, photoId: string): string {
  return `${userId}/${photoId}`;
}

export async function readImageBytes(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  const response = await fetch(uri);
  return new Uint8Array(await response.arrayBuffer());
}

export async function writeStoredPhoto(
  userId: string,
  photoId: string,
  bytes: Uint8Array<ArrayBuffer>,
): Promise<void> {
  await set(getPhotoKey(userId, photoId), new Blob([bytes], { type: 'image/jpeg' }), photoStore);
}

export async function getStoredPhotoUri(userId: string, photoId: string): Promise<string | null> {
  const key = getPhotoKey(userId, photoId);
  const blob = await get<Blob>(key, photoStore);
  if (!blob) return null;
  const objectUrl = objectUrlsByKey.get(key) ?? URL.createObjectURL(blob);
  objectUrlsByKey.set(key, objectUrl);
  return objectUrl;
}

export async function listStoredPhotoIds(userId: string): Promise<string[]> {
  const keyPrefix = getPhotoKey(userId, '');
  const photoKeys = await keys<string>(photoStore);
  return photoKeys
    .filter((key) => key.startsWith(keyPrefix))
    .map((key) => key.slice(keyPrefix.length));
}

export async function deleteStoredPhoto(userId: string, photoId: string): Promise<void> {
  const key = getPhotoKey(userId, photoId);
  await del(key, photoStore);
  const objectUrl = objectUrlsByKey.get(key);
  if (objectUrl) URL.revokeObjectURL(objectUrl);
  objectUrlsByKey.delete(key);
}
