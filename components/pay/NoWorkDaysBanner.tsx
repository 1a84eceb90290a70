import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { formatTaxYear } from '@/utils/formatPay';

export function NoWorkDaysBanner({ taxYear }: { taxYear: number }): ReactNode {
  return (
    <Banner
      icon="calendar-blank-outline"
      message={`Your calendar has no days on site in ${formatTaxYear(taxYear)}.`}
      action={{ label: 'Set my swing', onPress: () => router.push('/planner/swing') }}
    />
  );
}
