import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { ATTENDANCE_STATUS_STYLES } from '@/constants/attendance';
import type { AttendanceActions } from '@/hooks/attendance/useAttendanceActions';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import type { AttendanceEntry } from '@/types/attendance';
import { describeAttendance } from '@/utils/describeAttendance';

interface AttendanceRowProps {
  entry: AttendanceEntry;
  actions: AttendanceActions;
  onPress: () => void;
}

export function AttendanceRow({ entry, actions, onPress }: AttendanceRowProps): ReactNode {
  const { timezone } = useCurrentSite();
  const status = entry.request?.status;
  const hasNoShowButton = status === 'noreply' && actions.canMarkNoShow && !entry.isArchived;
  const badge = status && <Badge {...ATTENDANCE_STATUS_STYLES[status]} />;
  return (
    <View className="flex-row items-center">
      <View className="flex-1">
        <ListRow
          leading={<Avatar name={entry.name} />}
          title={entry.name}
          subtitle={describeAttendance(entry, timezone)}
          trailing={!hasNoShowButton && badge}
          onPress={onPress}
        />
      </View>
      {hasNoShowButton && (
        <Button
          label="No-show"
          aria-label={`Mark ${entry.name} as a no-show`}
          variant="secondary"
          isCompact
          className="mr-3.5"
          disabled={actions.isDisabled}
          onPress={() => actions.markNoShow(entry)}
        />
      )}
    </View>
  );
}
