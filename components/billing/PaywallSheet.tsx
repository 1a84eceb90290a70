import { type ReactNode, use } from 'react';

import { OperatorContact } from '@/components/billing/OperatorContact';
import { PurchaseButtons } from '@/components/billing/PurchaseButtons';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { HeroPanel } from '@/components/ui/HeroPanel';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useBillingStatusQuery } from '@/hooks/billing/useBilling';
import type { Paywall } from '@/hooks/billing/usePaywall';
import { CurrentSiteContext } from '@/hooks/sites/useCurrentSite';
import { useAppDependencies } from '@/hooks/useAppDependencies';

function PaywallActions({ onPurchased }: { onPurchased: () => void }): ReactNode {
  // There is no current site while the user creates one, which they will own.
  const isOwner = use(CurrentSiteContext)?.isOwner ?? true;
  const { billing } = useAppDependencies();
  const { data: status, isFetching, refetch } = useBillingStatusQuery();

  if (!isOwner) {
    return <Banner tone="warning" message="Only the site's owner can get the site plan." />;
  }
  if (!status && isFetching)
    return <Button label="Checking the store" isLoading onPress={refetch} />;
  if (!status) {
    return (
      <Banner
        tone="danger"
        message="Can't reach Flyday. Check your signal."
        action={{ label: 'Try again', onPress: refetch }}
      />
    );
  }
  if (!billing || !status.canVerifyReceipts)
    return <OperatorContact email={status.operatorEmail} />;
  return <PurchaseButtons billing={billing} onPurchased={onPurchased} />;
}

export function PaywallSheet({ paywall: { prompt } }: { paywall: Paywall }): ReactNode {
  if (!prompt) return null;
  return (
    <Sheet
      title="Site plan"
      onClose={() => prompt.onClose(false)}
      footer={<PaywallActions onPurchased={() => prompt.onClose(true)} />}
    >
      <HeroPanel overline="Room to grow" title="Roster the whole site" caption={prompt.reason} />
      <ListCard>
        <ListRow
          icon="account-group-outline"
          title="Up to 5,000 crew on a site"
          subtitle="Grid, attendance and backfill for all of them"
        />
        <ListRow
          icon="office-building-marker-outline"
          title="As many sites as you run"
          subtitle="One plan covers every site you own"
        />
        <ListRow
          icon="calendar-heart"
          title="Your crew never pay"
          subtitle="The planner stays free for every worker"
        />
      </ListCard>
    </Sheet>
  );
}
