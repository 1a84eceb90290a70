import type { ReactNode } from 'react';

import { GridScreen } from '@/components/grid/GridScreen';
import { useQuarterParam } from '@/hooks/versions/useQuarterParam';

export default function GridRoute(): ReactNode {
  return <GridScreen quarterStart={useQuarterParam()} />;
}
