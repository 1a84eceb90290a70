import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { GridText } from '@/components/grid/GridText';
import { Icon } from '@/components/ui/Icon';
import type { ColorToken } from '@/constants/theme';
import { describeCell, type SelectedCell, type SelectionSummary } from '@/domain/grid/summaries';
import { useEditedRow } from '@/hooks/grid/usePendingEdits';
import type { IconName } from '@/types/icons';

interface NoteProps {
  text: string | undefined;
  icon: IconName;
  color?: ColorToken;
}

const Note = memo(function Note({ text, icon, color = 'secondary' }: NoteProps): ReactNode {
  if (!text) return null;
  return (
    <View className="flex-row items-center gap-2">
      <Icon name={icon} size={16} color={color} />
      <GridText
        variant="caption"
        weight="semibold"
        color={color}
        numberOfLines={2}
        className="shrink"
      >
        {text}
      </GridText>
    </View>
  );
});

function CellNote({ cell }: { cell: SelectedCell }): ReactNode {
  const row = useEditedRow(cell.row);
  return <Note text={describeCell({ ...cell, row })} icon="information-outline" />;
}

export function SelectionNotes({ notes }: { notes: Partial<SelectionSummary> }): ReactNode {
  return (
    <>
      <Note text={notes.warningMessage} icon="alert" color="danger" />
      <Note text={notes.overrideNote} icon="lock" />
      {notes.cell && <CellNote cell={notes.cell} />}
    </>
  );
}
