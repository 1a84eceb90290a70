import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { Sheet } from '@/components/ui/Sheet';
import { CheckInCard } from '@/components/wellness/CheckInCard';
import { usePlannerRecord } from '@/hooks/planner/usePlannerRecords';
import { deleteRecordWithUndo } from '@/store/undoablePlannerWrites';
import type { CalendarDate } from '@/types/calendar';

interface CheckInSheetProps {
  initialDate: CalendarDate;
  today: CalendarDate;
  onClose: () => void;
}

export function CheckInSheet({ initialDate, today, onClose }: CheckInSheetProps): ReactNode {
  const [date, setDate] = useState(initialDate);
  const log = usePlannerRecord('wellbeingLog', date);
  const footer = (
    <View className="flex-row gap-2.5">
      {log && (
        <Button
          label="Delete"
          icon="trash-can-outline"
          variant="secondary"
          onPress={() => {
            onClose();
            void deleteRecordWithUndo('wellbeingLog', date, 'Check-in');
          }}
        />
      )}
      <Button label="Done" className="flex-1" disabled={!log} onPress={onClose} />
    </View>
  );
  return (
    <Sheet title="Check-in" onClose={onClose} footer={footer}>
      <DateField label="Day" value={date} maxDate={today} onChange={setDate} />
      <CheckInCard key={date} date={date} title="How were you?" />
    </Sheet>
  );
}
