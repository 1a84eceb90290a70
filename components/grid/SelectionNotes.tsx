import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GridText } from '@/components/grid/GridText';
import { Icon } from '@/components/ui/Icon';
import type { SelectionSummary } from '@/domain/grid/summaries';

const NOTE_STYLES = [
  { field: 'warningMessage', icon: 'alert', color: 'danger' },
  { field: 'overrideNote', icon: 'lock', color: 'secondary' },
  { field: 'holidayName', icon: 'information-outline', color: 'secondary' },
] as const;

export function SelectionNotes({ notes }: { notes: Partial<SelectionSummary> }): ReactNode {
  return NOTE_STYLES.filter(({ field }) => notes[field]).map(({ field, icon, color }) => (
    <View key={field} className="flex-row items-center gap-2">
      <Icon name={icon} size={16} color={color} />
      <GridText
        variant="caption"
        weight="semibold"
        color={color}
        numberOfLines={2}
        className="shrink"
      >
        {notes[field]}
      </GridText>
    </View>
  ));
}
