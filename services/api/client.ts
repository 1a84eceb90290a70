import createFetchClient from 'openapi-fetch';
import createQueryHooks from 'openapi-react-query';

import { API_URL } from '@/config/serverUrl';
import { ApiError } from '@/services/api/errors';
import { fetchWithTimeout } from '@/services/api/fetchWithTimeout';
import { recheckConnectivity } from '@/services/connectivity';
import type { paths } from '@/types/api';

interface SessionCallbacks {
  getAccessToken(): string | undefined;
  handleUnauthorized(): void;
}

let sessionCallbacks: SessionCallbacks | undefined;

export function setSessionCallbacks(callbacks: SessionCallbacks): void {
  sessionCallbacks = callbacks;
}

function throwNetworkError(): never {
  recheckConnectivity();
  throw new ApiError(0, {
    code: 'network_error',
    message: "Can't reach Flyday. Check your signal and try again.",
  });
}

/** Sends request through transport with the session's token. A failure rejects with an ApiError. */
export async function sendRequest(
  request: Request,
  transport: (request: Request) => Promise<Response>,
): Promise<Response> {
  const token = sessionCallbacks?.getAccessToken();
  if (token) request.headers.set('Authorization', `Bearer ${token}`);

  const response = await transport(request).catch(throwNetworkError);

  // A late response must neither reach the next user's cache nor end their session.
  const currentToken = sessionCallbacks?.getAccessToken();
  if (token && currentToken && token !== currentToken) {
    throw new ApiError(401, { code: 'session_replaced' });
  }
  if (response.ok) return response;

  if (response.status === 401 && token) sessionCallbacks?.handleUnauthorized();
  // A proxy's error page is not JSON.
  throw new ApiError(response.status, await response.json().catch(() => ({})));
}

/** The typed HTTP client. Every failed call rejects with an ApiError. */
export const apiClient = createFetchClient<paths>({
  baseUrl: API_URL,
  fetch: (request) => sendRequest(request, fetchWithTimeout),
});

/** Typed TanStack Query hooks. A query's key is [method, path template, parameters]. */
export const apiQueries = createQueryHooks(apiClient);

/** Returns the body of an apiClient call, which is present because a failed call rejects. */
export async function getResponseData<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  return (await call).data as Data;
}
