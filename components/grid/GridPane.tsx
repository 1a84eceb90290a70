import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { RosterGrid, type RosterGridProps } from '@/components/grid/RosterGrid';
import { SelectionBar } from '@/components/grid/SelectionBar';
import { WideGridFooter } from '@/components/grid/WideGridFooter';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { EMPTY_ROW_FILTER } from '@/domain/grid/rows';
import { useGridKeyboard } from '@/hooks/grid/useGridKeyboard';
import { useIsWideLayout } from '@/hooks/ui/useIsWideLayout';

interface GridPaneProps extends RosterGridProps {
  onOpenSelection?: () => void;
}

/** The grid with its keyboard and the bar that describes its selection. */
export function GridPane({ onOpenSelection, ...gridProps }: GridPaneProps): ReactNode {
  const { view, commands } = gridProps;
  const isWide = useIsWideLayout();
  useGridKeyboard(view, commands);

  if (view.groups.length === 0) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled">
        <EmptyState
          icon="account-search-outline"
          title="Nobody matches"
          message="Try another name, role or crew."
        >
          <Button label="Show everyone" onPress={() => view.updateFilter(EMPTY_ROW_FILTER)} />
        </EmptyState>
      </ScrollView>
    );
  }
  return (
    <>
      <RosterGrid key={view.days[0].date} {...gridProps} />
      {isWide && (
        <WideGridFooter view={view} commands={commands} onOpenSelection={onOpenSelection} />
      )}
      {!isWide && view.selectionSummary && (
        <SelectionBar
          summary={view.selectionSummary}
          commands={commands}
          onOpenSelection={onOpenSelection}
          onDone={view.clearSelection}
        />
      )}
    </>
  );
}
