import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { DayCodeChange } from '@/components/ui/DayCodeChange';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { DAY_CODE_STYLES } from '@/constants/dayCodes';
import { useCurrentUser } from '@/hooks/auth/useCurrentUser';
import { useUnseenChanges } from '@/hooks/memberships/useMemberships';
import { dismissRosterChanges } from '@/store/membershipWrites';
import { showErrorToast } from '@/store/useOverlayStore';
import type { Membership, OwnRosterChange } from '@/types/memberships';
import { formatDate } from '@/utils/formatDate';

function ChangeRow({ change }: { change: OwnRosterChange }): ReactNode {
  const { date, fromDayCode, toDayCode } = change;
  return (
    <ListRow
      title={formatDate(date, 'weekdayDayFullMonth')}
      subtitle={`${DAY_CODE_STYLES[fromDayCode].label} to ${DAY_CODE_STYLES[toDayCode].label}`}
      trailing={
        <View aria-hidden>
          <DayCodeChange change={change} />
        </View>
      }
    />
  );
}

export function RosterChangesBanner({ membership }: { membership: Membership }): ReactNode {
  const userId = useCurrentUser().id;
  const changes = useUnseenChanges(membership);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (changes.length === 0) return null;

  function dismissChanges(): void {
    setIsSheetOpen(false);
    dismissRosterChanges(userId, membership).catch(showErrorToast);
  }

  return (
    <>
      <Banner
        tone="warning"
        icon="swap-horizontal"
        message={`${membership.siteName} changed ${changes.length} of your days`}
        action={{ label: 'See which', onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && (
        <Sheet
          overline={membership.siteName}
          title="What changed"
          footer={<Button label="Got it" onPress={dismissChanges} />}
          onClose={() => setIsSheetOpen(false)}
        >
          <ListCard>
            {changes.map((change) => (
              <ChangeRow key={change.date} change={change} />
            ))}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}
