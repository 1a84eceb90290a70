import '@/global.css';

import type { ReactNode } from 'react';

import { type AppDependencies, AppDependenciesContext } from '@/hooks/useAppDependencies';
import { AppRouter } from '@/router/AppRouter';

export function AppRoot({ dependencies }: { dependencies: AppDependencies }): ReactNode {
  return (
    <AppDependenciesContext value={dependencies}>
      <AppRouter />
    </AppDependenciesContext>
  );
}
