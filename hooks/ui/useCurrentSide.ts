import { usePathname } from 'expo-router';
import { useState } from 'react';

import { type Side, SIDE_OPTIONS } from '@/constants/navigation';

/** Returns the side of the open route. A shared route, such as Settings, keeps the last side. */
export function useCurrentSide(): Side {
  const pathname = usePathname();
  const routeSide = SIDE_OPTIONS.find(({ value }) => pathname.startsWith(`/${value}/`))?.value;
  const [side, setSide] = useState<Side>(routeSide ?? 'planner');
  if (routeSide && routeSide !== side) setSide(routeSide);
  return side;
}
