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
      {/* The box holds only the label and its focus ring. hitSlop, or ::after on the web, makes it 44 px. */}
      <Touchable
        aria-label={`${site.name}, switch site`}
        hitSlop={10}
        className="-left-1.5 z-10 -my-1 max-w-full flex-row items-center self-start py-1 pl-1.5 web:after:absolute web:after:-inset-2.5"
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
