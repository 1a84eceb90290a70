import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { openExternalUrl } from '@/components/ui/openExternalUrl';

/** How to get the plan where the app cannot sell it. */
export function OperatorContact({ email }: { email: string | null }): ReactNode {
  if (!email) {
    return <Banner message="To get the site plan, ask whoever runs Flyday for your company." />;
  }
  return (
    <>
      <AppText selectable variant="caption" color="secondary" className="text-center">
        To get the site plan, write to {email}
      </AppText>
      <Button
        label="Email us"
        variant="accent"
        icon="email-outline"
        onPress={() => openExternalUrl(`mailto:${email}?subject=Flyday%20site%20plan`)}
      />
    </>
  );
}
