/** Ticket photos in the app's document directory, whose absolute path changes on iOS updates. */
import { Directory, File, Paths } from 'expo-file-system';

const FILE_EXTENSION = '.jpg';

function getPhotoDirectory(userId: string): Directory {
  return new Directory(Paths.document, 'ticket-photos', userId);
}

function getPhotoFile(userId: string, photoId: string): File {
  return new File(getPhotoDirectory(userId), photoId + FILE_EXTENSION);
}

/** Reads a local image: a stored photo, or the temporary result of resizing one. */
export async function readImageBytes(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  return new File(uri).bytes();
}

export async function writeStoredPhoto(
  userId: string,
  photoId: string,
  bytes: Uint8Array<ArrayBuffer>,
): Promise<void> {
  getPhotoDirectory(userId).create({ intermediates: true, idempotent: true });
  // Moving a finished file means that an interrupted write leaves no truncated photo.
  const temporaryFile = new File(Paths.cache, photoId + FILE_EXTENSION);
  temporaryFile.write(bytes);
  await temporaryFile.move(getPhotoFile(userId, photoId), { overwrite: true });
}

export async function getStoredPhotoUri(userId: string, photoId: string): Promise<string | null> {
  const file = getPhotoFile(userId, photoId);
  return file.exists ? file.uri : null;
}

export async function listStoredPhotoIds(userId: string): Promise<string[]> {
  const directory = getPhotoDirectory(userId);
  return directory.exists
    ? directory.list().map(({ name }) => name.replace(FILE_EXTENSION, ''))
    : [];
}

export async function deleteStoredPhoto(userId: string, photoId: string): Promise<void> {
  const file = getPhotoFile(userId, photoId);
  if (file.exists) file.delete();
}
