import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import type { HistoryDirection } from '@/domain/grid/history';
import type { GridCommands } from '@/hooks/grid/gridCommands';
import { useCanRevert } from '@/hooks/grid/usePendingEdits';

interface HistoryButtonProps {
  direction: HistoryDirection;
  commands: GridCommands;
  /** Without an outline, the button is coloured for a hero panel. */
  isOutlined?: boolean;
}

export function HistoryButton({ direction, commands, isOutlined }: HistoryButtonProps): ReactNode {
  const canRevert = useCanRevert(direction);
  return (
    <IconButton
      icon={direction}
      label={direction === 'undo' ? 'Undo' : 'Redo'}
      color={isOutlined ? 'foreground' : 'on-hero'}
      isOutlined={isOutlined}
      disabled={!canRevert}
      onPress={() => commands.revertEdits(direction)}
    />
  );
}
