import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { openExternalUrl } from '@/components/ui/openExternalUrl';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { formatPhone } from '@/utils/formatPhone';

export function CallButton({ phone }: { phone: string }): ReactNode {
  const { country } = useCurrentSite();
  return (
    <Button
      label={`Call ${formatPhone(phone, country)}`}
      icon="phone-outline"
      variant="secondary"
      onPress={() => openExternalUrl(`tel:${phone}`)}
    />
  );
}
