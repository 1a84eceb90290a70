import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { Simulator } from '@/components/pay/Simulator';
import { SINGLETON_KEY } from '@/constants/planner';
import { usePlannerRecord } from '@/hooks/planner/usePlannerRecords';

export default function SimulateRoute(): ReactNode {
  const profile = usePlannerRecord('payProfile', SINGLETON_KEY);
  return profile ? <Simulator profile={profile} /> : <Redirect href="/planner/pay" />;
}
