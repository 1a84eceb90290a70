import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { HeroPanel } from '@/components/ui/HeroPanel';
import { useMemberships } from '@/hooks/memberships/useMemberships';
import { updatePreferences } from '@/store/plannerWrites';
import { showErrorToast } from '@/store/useOverlayStore';

/** Offers a site's published roster to a user who would otherwise have to enter a pattern. */
export function FollowRosterPrompt(): ReactNode {
  const membership = useMemberships()?.find(({ roster }) => roster !== null);
  if (!membership) return null;
  return (
    <HeroPanel
      overline={membership.siteName}
      title="Your roster is ready"
      titleVariant="heading"
      caption="Fill your calendar from the site, or set up your own swing below."
      trailing={
        <Button
          label="Follow it"
          variant="accent"
          isCompact
          onPress={() =>
            updatePreferences({ followedSiteId: membership.siteId }).catch(showErrorToast)
          }
        />
      }
    />
  );
}
