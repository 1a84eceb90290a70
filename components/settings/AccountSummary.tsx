import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { HeroPanel } from '@/components/ui/HeroPanel';
import { Icon } from '@/components/ui/Icon';
import { useCurrentUser } from '@/hooks/auth/useCurrentUser';
import { useDisplayName } from '@/hooks/auth/useProfile';
import { usePlannerStore } from '@/store/usePlannerStore';
import { formatCount } from '@/utils/formatCount';

export function AccountSummary(): ReactNode {
  const { email } = useCurrentUser();
  const displayName = useDisplayName();
  const pendingCount = usePlannerStore((state) => state.pendingCount);
  const isSynced = pendingCount === 0;
  return (
    <HeroPanel overline="Signed in as" title={displayName} caption={email}>
      <View className="flex-row items-center gap-2 border-t border-hero-muted pt-3">
        <Icon
          name={isSynced ? 'cloud-check-outline' : 'cloud-sync-outline'}
          size={18}
          color={isSynced ? 'leave' : 'accent'}
        />
        <AppText variant="caption" weight="semibold" color="on-hero" className="flex-1">
          {isSynced
            ? 'All your edits are backed up'
            : `${formatCount(pendingCount, 'edit')} only on this device`}
        </AppText>
      </View>
    </HeroPanel>
  );
}
