import type { ReactNode } from 'react';
import { router } from 'expo-router';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { DESTINATIONS, type Side } from '@/constants/navigation';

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
          onPress={() => router.push(path)}
        />
      ))}
    </ListCard>
  );
}
