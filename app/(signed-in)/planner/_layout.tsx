import type { ReactNode } from 'react';
import { Stack } from 'expo-router';

import { STACK_SCREEN_OPTIONS } from '@/constants/navigation';

export default function PlannerLayout(): ReactNode {
  return <Stack screenOptions={STACK_SCREEN_OPTIONS} />;
}
