import { fetchWithTimeout } from '@/services/api/fetchWithTimeout';

const REQUEST_URL = 'https://api.flyday.example/sync';
const JSON_HEADERS = { 'Content-Type': 'application/json' };

function fetchMockedResponse(response: Response) {
  jest.useFakeTimers();
  globalThis.fetch = async () => response;
  return fetchWithTimeout(new Request(REQUEST_URL));
}

test('fetchWithTimeout rejects after 45 seconds when the body read never settles', async () => {
  const stalledResponse = new Response('{}', { headers: JSON_HEADERS });
  jest.spyOn(stalledResponse, 'text').mockReturnValue(new Promise(() => {}));
  const outcome = fetchMockedResponse(stalledResponse).catch((error: Error) => error.message);

  await jest.advanceTimersByTimeAsync(45_000);

  expect(await outcome).toBe('Request exceeded REQUEST_TIMEOUT_MS=45000');
});

test('fetchWithTimeout keeps non-ASCII text in a JSON body', async () => {
  const response = await fetchMockedResponse(
    new Response('{"name":"Māui"}', { headers: JSON_HEADERS }),
  );

  expect(await response.json()).toEqual({ name: 'Māui' });
});

test('fetchWithTimeout keeps the bytes of a binary body', async () => {
  const response = await fetchMockedResponse(new Response(new Uint8Array([255, 216, 0])));

  expect([...new Uint8Array(await response.arrayBuffer())]).toEqual([255, 216, 0]);
});

test('fetchWithTimeout returns a response that has no content', async () => {
  const response = await fetchMockedResponse(new Response(null, { status: 204 }));

  expect(response.status).toBe(204);
});
