import type { ReactNode } from 'react';

import { PaywallSheet } from '@/components/billing/PaywallSheet';
import { Button } from '@/components/ui/Button';
import { HeroPanel } from '@/components/ui/HeroPanel';
import { FREE_MEMBER_LIMIT } from '@/constants/sites';
import { usePaywall } from '@/hooks/billing/usePaywall';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useIsOnline } from '@/hooks/useIsOnline';

const PLAN_TEXTS = {
  free: { title: 'Free', caption: `One site, up to ${FREE_MEMBER_LIMIT} crew` },
  paid: { title: 'Site plan', caption: 'Up to 5,000 crew, on every site its owner runs' },
};

export function PlanPanel(): ReactNode {
  const site = useCurrentSite();
  const isOnline = useIsOnline();
  const paywall = usePaywall();
  const upgradeButton = site.plan === 'free' && site.isOwner && (
    <Button
      label="Upgrade"
      variant="accent"
      isCompact
      disabled={!isOnline}
      onPress={() => paywall.openPaywall(`Go past ${FREE_MEMBER_LIMIT} crew, or add another site.`)}
    />
  );
  return (
    <>
      <HeroPanel overline="Plan" {...PLAN_TEXTS[site.plan]} trailing={upgradeButton} />
      <PaywallSheet paywall={paywall} />
    </>
  );
}
