import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { getErrorMessage } from '@/services/api/errors';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="That didn't load"
      message={getErrorMessage(error)}
    >
      <Button label="Try again" icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}
