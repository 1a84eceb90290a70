import { router } from 'expo-router';

import { useRequestCodeMutation } from '@/hooks/auth/useSignInMutations';
import type { CodeRequest } from '@/types/auth';

interface CodeRequester {
  /** Has a sign-in code e-mailed, then opens the screen that takes it. */
  requestCode: (request: CodeRequest) => Promise<void>;
  isPending: boolean;
}

export function useCodeRequest(): CodeRequester {
  const { mutateAsync, isPending } = useRequestCodeMutation();

  async function requestCode({ email }: CodeRequest): Promise<void> {
    await mutateAsync({ email });
    router.push({ pathname: '/code', params: { email: email.trim() } });
  }

  return { requestCode, isPending };
}
