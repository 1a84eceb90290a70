import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';

import type { ErrorResponse } from '@/types/schemas';

export type PagedQuery<Page> = UseInfiniteQueryResult<InfiniteData<Page>, ErrorResponse>;
