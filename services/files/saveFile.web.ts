import { FILE_TYPES, getFileName, type OutputFile } from '@/services/files/fileTypes';

// Safari reads the object URL after the click handler returns.
const OBJECT_URL_LIFETIME_MS = 60_000;

/** Starts a browser download of outputFile. */
export async function saveFile(outputFile: OutputFile): Promise<void> {
  const blob = new Blob([outputFile.content], { type: FILE_TYPES[outputFile.extension].mimeType });
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = getFileName(outputFile);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}
