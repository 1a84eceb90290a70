import createFetchClient from 'openapi-fetch';
import createQueryHooks from 'openapi-react-query';

import { API_URL } from '@/config/serverUrl';
import { ApiError } from '@/services/api/errors';
import { recheckConnectivity } from '@/services/connectivity';
import type { paths } from '@/types/api';

const REQUEST_TIMEOUT_MS = 45_000;

interface SessionCallbacks {
  getAccessToken(): string | undefined;
  handleUnauthorized(): void;
}

let sessionCallbacks: SessionCallbacks | undefined;

export function setSessionCallbacks(callbacks: SessionCallbacks): void {
  sessionCallbacks = callbacks;
}

async function fetchWithTimeout(request: Request): Promise<Response> {
  const controller = new AbortController();
  const timeoutId = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    return await fetch(request, { signal: controller.signal });
  } catch {
    recheckConnectivity();
    throw new ApiError(0, {
      code: 'network_error',
      message: "Can't reach Flyday. Check your signal and try again.",
    });
  } finally {
    clearTimeout(timeoutId);
  }
}

async function sendRequest(request: Request): Promise<Response> {
  const token = sessionCallbacks?.getAccessToken();
  if (token) request.headers.set('Authorization', `Bearer ${token}`);

  const response = await fetchWithTimeout(request);
  if (response.ok) return response;

  // A late 401 for an earlier token must not end the current session.
  if (response.status === 401 && token && token === sessionCallbacks?.getAccessToken()) {
    sessionCallbacks.handleUnauthorized();
  }
  // A proxy's error page is not JSON.
  throw new ApiError(response.status, await response.json().catch(() => ({})));
}

/** The typed HTTP client. Every failed call rejects with an ApiError. */
export const apiClient = createFetchClient<paths>({ baseUrl: API_URL, fetch: sendRequest });

/** Typed TanStack Query hooks. A query's key is [method, path template, parameters]. */
export const apiQueries = createQueryHooks(apiClient);

/** Returns the body of an apiClient call, which is present because a failed call rejects. */
export async function getResponseData<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  return (await call).data as Data;
}
