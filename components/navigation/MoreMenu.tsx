import type { ReactNode } from 'react';
import { router } from 'expo-router';

import { UnreadBadge } from '@/components/navigation/UnreadBadge';
import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { DESTINATIONS, NOTIFICATIONS_PATH, type Side } from '@/constants/navigation';

export function MoreMenu({ side }: { side: Side }): ReactNode {
  const destinations = DESTINATIONS[side].filter((destination) => !destination.tabLabel);
  return (
    <ListCard>
      {destinations.map(({ path, label, description, icon }) => (
        <ListRow
          key={path}
          icon={icon}
          title={label}
          subtitle={description}
          trailing={
            <>
              {path === NOTIFICATIONS_PATH && <UnreadBadge />}
              <Icon name="chevron-right" />
            </>
          }
          onPress={() => router.push(path)}
        />
      ))}
    </ListCard>
  );
}
