import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorMessage } from '@/services/api/errors';
import type { PagedQuery } from '@/types/pagedQuery';

/** For a list's onEndReached. After a failure, only the button tries again. */
export function fetchNextPageIfIdle(query: PagedQuery<unknown>): void {
  if (query.hasNextPage && query.fetchStatus === 'idle' && !query.isError) {
    void query.fetchNextPage();
  }
}

export function NextPageButton({ query }: { query: PagedQuery<unknown> }): ReactNode {
  const isOnline = useIsOnline();
  const fetchNextPage = (): void => void query.fetchNextPage();
  if (!query.hasNextPage) return null;
  if (query.isFetchNextPageError && !query.isFetching) {
    return (
      <Banner
        tone="danger"
        icon="alert-circle-outline"
        message={getErrorMessage(query.error)}
        action={{ label: 'Try again', onPress: fetchNextPage }}
      />
    );
  }
  return (
    <Button
      label="Show more"
      variant="secondary"
      isCompact
      isLoading={query.isFetchingNextPage}
      disabled={!isOnline}
      onPress={fetchNextPage}
    />
  );
}
