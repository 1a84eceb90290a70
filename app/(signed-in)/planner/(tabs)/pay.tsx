import type { ReactNode } from 'react';

import { PlannerScreen } from '@/components/navigation/PlannerScreen';
import { NoPayProfile } from '@/components/pay/NoPayProfile';
import { PayOverview } from '@/components/pay/PayOverview';
import { SINGLETON_KEY } from '@/constants/planner';
import { getTaxYear } from '@/domain/tax';
import { usePlannerRecord } from '@/hooks/planner/usePlannerRecords';
import { useToday } from '@/hooks/useToday';
import { formatTaxYear } from '@/utils/formatPay';

export default function PayRoute(): ReactNode {
  const profile = usePlannerRecord('payProfile', SINGLETON_KEY);
  const today = useToday();
  const taxYear = profile?.taxYear ?? getTaxYear(today);
  return (
    <PlannerScreen overline={`${formatTaxYear(taxYear)} · Estimate`} title="Pay" hasColumns>
      {profile ? <PayOverview profile={profile} /> : <NoPayProfile />}
    </PlannerScreen>
  );
}
