import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRestoreVersion } from '@/hooks/versions/useRestoreVersion';
import type { RosterVersion } from '@/types/rosters';

/** Renders nothing for a supervisor. */
export function RestoreVersionButton({ version }: { version: RosterVersion }): ReactNode {
  const { accessLevel } = useCurrentSite();
  const isOnline = useIsOnline();
  const restoreMutation = useRestoreVersion();
  if (accessLevel !== 'superintendent') return null;
  return (
    <Button
      label="Start a draft"
      aria-label={`Start a draft from version ${version.number}`}
      variant="secondary"
      isCompact
      isLoading={restoreMutation.isPending}
      disabled={!isOnline}
      onPress={() => restoreMutation.mutate(version)}
    />
  );
}
