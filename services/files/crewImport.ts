import { getDocumentAsync } from 'expo-document-picker';

import { apiClient, getResponseData, sendRequest } from '@/services/api/client';
import { ApiError } from '@/services/api/errors';
import {
  fetchWithUploadProgress,
  type UploadProgress,
} from '@/services/api/fetchWithUploadProgress';
import type { ImportMapping, ImportPreview, ImportResult } from '@/types/imports';

const MAX_FILE_MEGABYTES = 5;
// .xls is listed so that the server can explain how to convert it.
const PICKER_EXTENSIONS = ['.xlsx', '.xlsm', '.xls', '.csv', '.tsv', '.txt'];

interface PreviewRequest {
  file: File;
  sheetName?: string | null;
  mapping?: ImportMapping;
}

interface CommitRequest extends PreviewRequest {
  importId: string;
  skippedRowCount: number;
}

/** Web only. Resolves to undefined if the user cancels. */
export async function pickSpreadsheet(): Promise<File | undefined> {
  const { assets } = await getDocumentAsync({ type: PICKER_EXTENSIONS, base64: false });
  return assets?.[0]?.file;
}

/** A browser refuses to upload a picked file again once it has changed on disk. */
export async function copyFileToMemory(file: File): Promise<File> {
  // The server closes the connection on an oversized upload, which would look like lost signal.
  if (file.size > MAX_FILE_MEGABYTES * 1024 * 1024) {
    throw new ApiError(413, {
      code: 'too_large',
      message: `This file is over ${MAX_FILE_MEGABYTES} MB, which is the limit. Copy just the crew list into a new file and import that.`,
    });
  }
  return new File([await file.arrayBuffer()], file.name);
}

function buildForm(file: File, fields: object): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined && value !== null) form.set(name, String(value));
  }
  form.set('file', file);
  return form;
}

// The generated types describe a file field as a string, so the serializer supplies the file.
function buildRequestOptions<Request extends PreviewRequest>(siteId: string, request: Request) {
  const { file, mapping, ...fields } = request;
  const body = { ...fields, file: file.name, mapping: mapping && JSON.stringify(mapping) };
  return { params: { path: { siteId } }, body, bodySerializer: () => buildForm(file, body) };
}

export function previewImport(siteId: string, request: PreviewRequest): Promise<ImportPreview> {
  const options = buildRequestOptions(siteId, request);
  return getResponseData(apiClient.POST('/sites/{siteId}/import/preview', options));
}

export function commitImport(
  siteId: string,
  request: CommitRequest,
  onProgress: (progress: UploadProgress) => void,
): Promise<ImportResult> {
  const transport = (httpRequest: Request) => fetchWithUploadProgress(httpRequest, onProgress);
  const options = {
    ...buildRequestOptions(siteId, request),
    fetch: (httpRequest: Request) => sendRequest(httpRequest, transport),
  };
  return getResponseData(apiClient.POST('/sites/{siteId}/import/commit', options));
}
