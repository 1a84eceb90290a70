import type { ReactNode } from 'react';
import { router } from 'expo-router';

import { UnreadBadge } from '@/components/navigation/UnreadBadge';
import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import {
  ACCOUNT_DESTINATIONS,
  type Destination,
  DESTINATIONS,
  NOTIFICATIONS_PATH,
  type Side,
} from '@/constants/navigation';

function DestinationList({ destinations }: { destinations: Destination[] }): ReactNode {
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

/** The account's list is first, so that the tab's unread count leads to a visible row. */
export function MoreMenu({ side }: { side: Side }): ReactNode {
  return (
    <>
      <DestinationList destinations={ACCOUNT_DESTINATIONS} />
      <DestinationList destinations={DESTINATIONS[side].filter(({ tabLabel }) => !tabLabel)} />
    </>
  );
}
