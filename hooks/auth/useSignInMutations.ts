import { useMutation } from '@tanstack/react-query';

import { apiClient, getResponseData } from '@/services/api/client';
import { startSession } from '@/store/useAuthStore';
import type { CodeRequest, CodeVerificationRequest, LoginRequest, Session } from '@/types/auth';
import type { ApiMutation } from '@/types/schemas';

export function usePasswordSignInMutation(): ApiMutation<Session, LoginRequest> {
  return useMutation({
    mutationFn: (body) => getResponseData(apiClient.POST('/auth/login', { body })),
    onSuccess: startSession,
  });
}

export function useRequestCodeMutation(): ApiMutation<unknown, CodeRequest> {
  return useMutation({ mutationFn: (body) => apiClient.POST('/auth/code/request', { body }) });
}

export function useCodeSignInMutation(): ApiMutation<Session, CodeVerificationRequest> {
  return useMutation({
    mutationFn: (body) => getResponseData(apiClient.POST('/auth/code/verify', { body })),
    onSuccess: startSession,
  });
}
