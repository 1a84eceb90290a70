import { type ReactNode, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { DeleteAccountSheet } from '@/components/settings/DeleteAccountSheet';
import { NameSheet } from '@/components/settings/NameSheet';
import { PasswordSheet } from '@/components/settings/PasswordSheet';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useDisplayName } from '@/hooks/auth/useProfile';
import { useSignOutMutation } from '@/hooks/auth/useSignOutMutation';
import { useDataExportMutation } from '@/hooks/settings/useDataExportMutation';
import { useThemeColors } from '@/hooks/ui/useTheme';
import { useIsOnline } from '@/hooks/useIsOnline';

export function AccountSettings(): ReactNode {
  const displayName = useDisplayName();
  const isOnline = useIsOnline();
  const colors = useThemeColors();
  const exportMutation = useDataExportMutation();
  const signOutMutation = useSignOutMutation();
  const [openSheet, setOpenSheet] = useState<'name' | 'password' | 'deletion' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <SectionHeader title="Account" />
      <ListCard>
        <ListRow
          icon="account-outline"
          title="Name"
          subtitle={displayName}
          onPress={() => setOpenSheet('name')}
        />
        <ListRow
          icon="lock-outline"
          title="Password"
          subtitle={isOnline ? 'Set or change it' : 'Needs signal'}
          onPress={() => setOpenSheet('password')}
        />
        <ListRow
          icon="tray-arrow-down"
          title="Export my data"
          subtitle="A zip of your planner and ticket photos"
          trailing={
            exportMutation.isPending ? (
              <ActivityIndicator aria-hidden color={colors.secondary} />
            ) : null
          }
          disabled={exportMutation.isPending}
          onPress={exportMutation.mutate}
        />
        <ListRow
          icon="trash-can-outline"
          color="danger"
          title="Delete account"
          subtitle={isOnline ? undefined : 'Needs signal'}
          onPress={() => setOpenSheet('deletion')}
        />
      </ListCard>
      <Button
        label="Sign out"
        variant="secondary"
        icon="logout"
        isLoading={signOutMutation.isPending}
        onPress={signOutMutation.mutate}
      />
      {openSheet === 'name' && <NameSheet onClose={closeSheet} />}
      {openSheet === 'password' && <PasswordSheet onClose={closeSheet} />}
      {openSheet === 'deletion' && <DeleteAccountSheet onClose={closeSheet} />}
    </>
  );
}
