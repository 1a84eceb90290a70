import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { FILE_TYPES, getFileName, type OutputFile } from '@/services/files/fileTypes';

/** Writes outputFile to the cache directory and opens the share sheet, which can save or send it. */
export async function saveFile(outputFile: OutputFile): Promise<void> {
  const { content, extension } = outputFile;
  const fileName = getFileName(outputFile);
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(typeof content === 'string' ? content : new Uint8Array(content));
  await shareAsync(file.uri, { ...FILE_TYPES[extension], dialogTitle: fileName });
}
