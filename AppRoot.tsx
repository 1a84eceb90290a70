import '@/global.css';

import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { type AppDependencies, AppDependenciesContext } from '@/hooks/useAppDependencies';

const routeContext = require.context('./app');

export function AppRoot({ dependencies }: { dependencies: AppDependencies }): ReactNode {
  return (
    <AppDependenciesContext value={dependencies}>
      <ExpoRoot context={routeContext} />
    </AppDependenciesContext>
  );
}
