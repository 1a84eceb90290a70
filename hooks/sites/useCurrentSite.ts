import { createContext, use } from 'react';

import type { Site } from '@/types/sites';

export const CurrentSiteContext = createContext<Site | null>(null);

export function useCurrentSite(): Site {
  const site = use(CurrentSiteContext);
  if (!site) throw new Error('useCurrentSite was called outside app/(signed-in)/roster');
  return site;
}
