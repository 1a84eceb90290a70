import { dehydrate, QueryClient } from '@tanstack/react-query';

import { createQueryPersister } from '@/services/storage/queryPersister';

/** Persists a query per entry, oldest first, and returns the paths that can be restored. */
async function persistQueries(dataLengthsByPath: Record<string, number>) {
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  Object.entries(dataLengthsByPath).forEach(([path, dataLength], index) => {
    client.setQueryData(['get', path], 'D'.repeat(dataLength), { updatedAt: index + 1 });
  });
  const persister = createQueryPersister('user-1', () => true);
  await persister.persistClient({ timestamp: 0, buster: '', clientState: dehydrate(client) });
  const restoredClient = await persister.restoreClient();
  return restoredClient?.clientState.queries.map(({ queryKey }) => queryKey[1]);
}

test('an oversized cache loses its oldest large query, not the site list or a small query', async () => {
  const paths = await persistQueries({
    '/sites': 30_000,
    '/notifications': 100,
    '/sites/{siteId}/members': 900_000,
    '/sites/{siteId}/roster': 900_000,
  });

  expect(paths).toEqual(['/sites', '/notifications', '/sites/{siteId}/roster']);
});
