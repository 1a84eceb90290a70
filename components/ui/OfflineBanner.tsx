import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';

export function OfflineBanner({ message }: { message: string }): ReactNode {
  return <Banner tone="warning" icon="cloud-off-outline" message={message} />;
}
