import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useCanManageSite } from '@/hooks/sites/useCanManageSite';

export function EmptyCrew({ onAddMember }: { onAddMember: () => void }): ReactNode {
  const canManageSite = useCanManageSite();
  return (
    <EmptyState
      icon="account-group-outline"
      title="No crew yet"
      message="Add people by name and mobile, or bring in the spreadsheet you already keep."
    >
      <Button
        label="Add a crew member"
        icon="plus"
        variant="accent"
        disabled={!canManageSite}
        onPress={onAddMember}
      />
      <Button
        label="Import from Excel or CSV"
        icon="file-table-outline"
        variant="secondary"
        onPress={() => router.push('/roster/import-export')}
      />
    </EmptyState>
  );
}
