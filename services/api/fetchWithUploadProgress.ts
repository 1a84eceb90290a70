import { REQUEST_TIMEOUT_MS } from '@/services/api/fetchWithTimeout';

export interface UploadProgress {
  sentByteCount: number;
  totalByteCount: number;
}

/** Web only, for a JSON response. fetch cannot report an upload's progress; XMLHttpRequest can. */
export async function fetchWithUploadProgress(
  request: Request,
  onProgress: (progress: UploadProgress) => void,
): Promise<Response> {
  const body = await request.blob();
  onProgress({ sentByteCount: 0, totalByteCount: body.size });
  return new Promise((resolve, reject) => {
    const xhr = new XMLHttpRequest();
    xhr.open(request.method, request.url);
    request.headers.forEach((value, name) => xhr.setRequestHeader(name, value));
    xhr.timeout = REQUEST_TIMEOUT_MS;
    xhr.upload.onprogress = ({ loaded }) =>
      onProgress({ sentByteCount: loaded, totalByteCount: body.size });
    xhr.onload = () => resolve(new Response(xhr.responseText, { status: xhr.status }));
    xhr.onerror = xhr.ontimeout = ({ type }) =>
      reject(new Error(`XMLHttpRequest ended with event type=${type}`));
    xhr.send(body);
  });
}
