import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GridText } from '@/components/grid/GridText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { SelectionSummary } from '@/domain/grid/summaries';
import { useCellChangeText } from '@/hooks/grid/usePendingEdits';

interface SelectionLabelProps {
  summary: SelectionSummary;
  onPress?: () => void;
}

export function SelectionLabel({ summary, onPress }: SelectionLabelProps): ReactNode {
  // A note on its own line would resize the grid in the middle of an edit.
  const changeText = useCellChangeText(summary.cell);
  const { title } = summary;
  const caption = changeText ? `${summary.caption} · ${changeText}` : summary.caption;
  const content = (
    <View aria-live="polite" className="min-h-11 justify-center">
      <GridText variant="body" weight="bold">
        {title}
      </GridText>
      <View className="flex-row items-center">
        <GridText variant="caption" color="secondary" className="shrink">
          {caption}
        </GridText>
        {onPress && <Icon name="chevron-down" size={18} color="primary" />}
      </View>
    </View>
  );
  if (!onPress) return content;
  return (
    <Touchable aria-label={`${title}, ${caption}. Change the selection`} onPress={onPress}>
      {content}
    </Touchable>
  );
}
