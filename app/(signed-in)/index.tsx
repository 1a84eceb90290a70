import type { ReactNode } from 'react';
import { Redirect } from 'expo-router';

import { SIDE_HOME_PATHS } from '@/constants/navigation';

export default function OpeningRoute(): ReactNode {
  return <Redirect href={SIDE_HOME_PATHS.planner} />;
}
