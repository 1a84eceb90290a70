import type { ReactNode } from 'react';
import { Stack } from 'expo-router';

export default function PlannerLayout(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} />;
}
