import { router } from 'expo-router';
import { memo, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { ACCESS_LEVELS } from '@/constants/sites';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useSitesQuery } from '@/hooks/sites/useSitesQuery';
import { selectSite } from '@/store/useDeviceStore';

function SiteListSheet({ onClose }: { onClose: () => void }): ReactNode {
  const currentSite = useCurrentSite();
  const sites = useSitesQuery().data?.sites ?? [];

  function openPath(path: string): void {
    onClose();
    router.push(path);
  }

  return (
    <Sheet title="Your sites" onClose={onClose}>
      <View role="radiogroup" aria-label="Site">
        <ListCard>
          {sites.map((site) => (
            <ChoiceRow
              key={site.id}
              role="radio"
              icon="office-building-marker-outline"
              title={site.name}
              subtitle={site.isOwner ? 'Owner' : ACCESS_LEVELS[site.accessLevel].label}
              isChecked={site.id === currentSite.id}
              onPress={() => {
                onClose();
                selectSite(site.id);
              }}
            />
          ))}
        </ListCard>
      </View>
      <ListCard>
        <ListRow icon="plus" title="Create a site" onPress={() => openPath('/create-site')} />
        <ListRow
          icon="link-variant"
          title="Join a site"
          onPress={() => openPath('/create-site?mode=join')}
        />
      </ListCard>
    </Sheet>
  );
}

/** The header overline that names the current site and opens the list of sites. */
export const SiteSwitcher = memo(function SiteSwitcher(): ReactNode {
  const site = useCurrentSite();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {/* The padding makes a 44 px target, and the margins cancel it in the layout. */}
      <Touchable
        aria-label={`${site.name}, switch site`}
        className="z-10 -mb-4 -mt-3 max-w-full flex-row items-center self-start pb-4 pt-3"
        onPress={() => setIsOpen(true)}
      >
        <AppText variant="overline" color="secondary" numberOfLines={1} className="shrink">
          {site.name}
        </AppText>
        <Icon name="menu-down" size={16} color="secondary" />
      </Touchable>
      {isOpen && <SiteListSheet onClose={() => setIsOpen(false)} />}
    </>
  );
});
