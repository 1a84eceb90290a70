import { Paths } from 'expo-file-system';

import { FILE_TYPES } from '@/services/files/fileTypes';

/** Deletes the copies that saveFile leaves in the cache directory for other apps to read. */
export async function deleteSavedFiles(): Promise<void> {
  const extensions = Object.keys(FILE_TYPES);
  for (const entry of Paths.cache.list()) {
    if (extensions.some((extension) => entry.name.endsWith(`.${extension}`))) entry.delete();
  }
}
