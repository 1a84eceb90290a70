import Constants from 'expo-constants';
import type { ReactNode } from 'react';

import { PlannerScreen } from '@/components/navigation/PlannerScreen';
import { AccountSettings } from '@/components/settings/AccountSettings';
import { AccountSummary } from '@/components/settings/AccountSummary';
import { AppSettings } from '@/components/settings/AppSettings';
import { NotificationSettings } from '@/components/settings/NotificationSettings';
import { AppText } from '@/components/ui/AppText';

export default function SettingsRoute(): ReactNode {
  return (
    <PlannerScreen overline="Your account" title="Settings" backPath="/">
      <AccountSummary />
      <AppSettings />
      <NotificationSettings />
      <AccountSettings />
      <AppText variant="caption" color="secondary" className="text-center">
        Flyday {Constants.expoConfig?.version}
      </AppText>
    </PlannerScreen>
  );
}
