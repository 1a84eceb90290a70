import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AbsenceRequestSheet } from '@/components/memberships/AbsenceRequestSheet';
import { Button } from '@/components/ui/Button';
import { addDays } from '@/domain/calendarDate';
import { useToday } from '@/hooks/useToday';
import type { AbsenceKind } from '@/types/absences';
import type { Membership } from '@/types/memberships';

export function AbsenceButtons({ membership }: { membership: Membership }): ReactNode {
  const today = useToday();
  const [kind, setKind] = useState<AbsenceKind | null>(null);
  const startDate = kind === 'sick' ? today : addDays(today, 1);
  return (
    <View className="flex-row gap-2">
      <Button
        label="Report sick"
        variant="secondary"
        className="flex-1"
        onPress={() => setKind('sick')}
      />
      <Button
        label="Request leave"
        variant="accent"
        className="flex-1"
        onPress={() => setKind('leave')}
      />
      {kind && (
        <AbsenceRequestSheet
          membership={membership}
          initialRequest={{ kind, startDate, endDate: startDate, note: '' }}
          onClose={() => setKind(null)}
        />
      )}
    </View>
  );
}
