import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import type { HistoryDirection } from '@/domain/grid/history';
import type { GridCommands } from '@/hooks/grid/gridCommands';

interface HistoryButtonProps {
  direction: HistoryDirection;
  commands: GridCommands;
}

/** Undo or Redo, for a hero panel. */
export function HistoryButton({ direction, commands }: HistoryButtonProps): ReactNode {
  const isUndo = direction === 'undo';
  return (
    <IconButton
      icon={direction}
      label={isUndo ? 'Undo' : 'Redo'}
      color="on-hero"
      disabled={isUndo ? !commands.canUndo : !commands.canRedo}
      onPress={() => commands.revertEdits(direction)}
    />
  );
}
