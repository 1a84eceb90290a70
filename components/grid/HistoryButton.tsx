import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import type { HistoryDirection } from '@/domain/grid/history';
import type { GridCommands } from '@/hooks/grid/gridCommands';
import { useCanRevert } from '@/hooks/grid/usePendingEdits';

interface HistoryButtonProps {
  direction: HistoryDirection;
  commands: GridCommands;
}

/** Undo or Redo, for a hero panel. */
export function HistoryButton({ direction, commands }: HistoryButtonProps): ReactNode {
  const canRevert = useCanRevert(direction);
  return (
    <IconButton
      icon={direction}
      label={direction === 'undo' ? 'Undo' : 'Redo'}
      color="on-hero"
      disabled={!canRevert}
      onPress={() => commands.revertEdits(direction)}
    />
  );
}
