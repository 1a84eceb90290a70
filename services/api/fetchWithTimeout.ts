export const REQUEST_TIMEOUT_MS = 45_000;

async function readBody(response: Response): Promise<string | ArrayBuffer | null> {
  if (response.status === 204) return null;
  // React Native's Response would decode an ArrayBuffer as Latin-1.
  const isJson = response.headers.get('Content-Type')?.startsWith('application/json');
  return isJson ? response.text() : response.arrayBuffer();
}

async function fetchCompleteResponse(request: Request, signal: AbortSignal): Promise<Response> {
  const response = await fetch(request, { signal });
  const { status, headers } = response;
  return new Response(await readBody(response), { status, headers });
}

/** Resolves once the whole body has arrived, and rejects if that takes REQUEST_TIMEOUT_MS. */
export function fetchWithTimeout(request: Request): Promise<Response> {
  const controller = new AbortController();
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(() => {
      controller.abort();
      // On Android, expo/fetch never settles the read of an interrupted or aborted body.
      reject(new Error(`Request exceeded REQUEST_TIMEOUT_MS=${REQUEST_TIMEOUT_MS}`));
    }, REQUEST_TIMEOUT_MS);
    void fetchCompleteResponse(request, controller.signal)
      .then(resolve, reject)
      .finally(() => clearTimeout(timeoutId));
  });
}
