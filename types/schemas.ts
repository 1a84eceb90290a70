import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import type { components } from '@/types/api';

export type Schemas = components['schemas'];

export type ErrorResponse = Schemas['HTTPError'];
export type ApiQuery<Data> = UseQueryResult<Data, ErrorResponse>;
export type ApiMutation<Data, Variables = void> = UseMutationResult<Data, Error, Variables>;
