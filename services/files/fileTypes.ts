/** The media type and the iOS uniform type identifier of each file extension that the app saves. */
export const FILE_TYPES = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  xlsx: {
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    UTI: 'org.openxmlformats.spreadsheetml.sheet',
  },
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
};

// File systems allow 255 bytes, and a character takes up to 4.
const MAX_BASE_NAME_LENGTH = 60;
// Includes the characters that expo-file-system leaves unescaped and Android's URI parser rejects.
const RESERVED_CHARACTER_PATTERN = /[\s"#%*/:<>?[\\\]^|]+/g;

export interface OutputFile {
  /** The file name without its extension. It may contain text that a user typed. */
  baseName: string;
  extension: keyof typeof FILE_TYPES;
  content: string | ArrayBuffer;
}

export function getFileName({ baseName, extension }: OutputFile): string {
  const characters = [...baseName.replace(RESERVED_CHARACTER_PATTERN, ' ')];
  return `${characters.slice(0, MAX_BASE_NAME_LENGTH).join('').trim()}.${extension}`;
}
