import { createContext, use } from 'react';

import type { Billing } from '@/services/billing';

/** What an entry point hands to AppRoot. */
export interface AppDependencies {
  billing: Billing | null;
}

export const AppDependenciesContext = createContext<AppDependencies>({ billing: null });

export function useAppDependencies(): AppDependencies {
  return use(AppDependenciesContext);
}
