import { usePathname } from 'expo-router';
import { useState } from 'react';

import type { Side } from '@/constants/navigation';

const SIDES_BY_FIRST_SEGMENT: Partial<Record<string, Side>> = {
  planner: 'planner',
  roster: 'roster',
  'create-site': 'roster',
};

/** Returns the side of the open route. A shared route, such as Settings, keeps the last side. */
export function useCurrentSide(): Side {
  const routeSide = SIDES_BY_FIRST_SEGMENT[usePathname().split('/')[1]];
  const [side, setSide] = useState<Side>(routeSide ?? 'planner');
  if (routeSide && routeSide !== side) setSide(routeSide);
  return side;
}
