import { onlineManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

export interface RecordedRequest {
  body: unknown;
  query: Record<string, string>;
  headers: Headers;
}

type Responder = (request: RecordedRequest) => unknown;

const responders = new Map<string, Responder>();

async function handleFetch(request: Request) {
  if (!onlineManager.isOnline()) throw new TypeError('Network request failed');
  const url = new URL(request.url);
  const route = `${request.method} ${url.pathname}`;
  const responder = responders.get(route);
  if (!responder) return createErrorResponse(404, `No mock for ${route}`, { code: 'not_mocked' });

  const isJson = request.headers.get('Content-Type') === 'application/json';
  const result = await responder({
    body: isJson ? JSON.parse(await request.text()) : undefined,
    query: Object.fromEntries(url.searchParams),
    headers: request.headers,
  });
  if (result instanceof Response) return result.clone();
  return result === undefined
    ? new Response(null, { status: 204 })
    : new Response(JSON.stringify(result));
}

/**
 * Answers route, such as "GET /sites", and returns the list that its requests are added to.
 * result is a JSON body, a Response, undefined for 204, or a function that returns one of them.
 */
export function mockApi(route: string, result?: Responder | object) {
  const requests: RecordedRequest[] = [];
  responders.set(route, (request) => {
    requests.push(request);
    return typeof result === 'function' ? result(request) : result;
  });
  return requests;
}

export function createErrorResponse(
  status: number,
  message: string,
  fields: { code?: string; fieldErrors?: Record<string, string> } = {},
) {
  return new Response(JSON.stringify({ code: 'refused', message, ...fields }), { status });
}

export async function setOnline(isOnline: boolean) {
  await act(async () => onlineManager.setOnline(isOnline));
}

export function resetApiMock() {
  responders.clear();
  globalThis.fetch = handleFetch as typeof fetch;
}
