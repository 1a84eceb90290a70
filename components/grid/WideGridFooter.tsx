import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DayCodePalette } from '@/components/grid/DayCodePalette';
import { GridLegend } from '@/components/grid/GridLegend';
import { HistoryButton } from '@/components/grid/HistoryButton';
import { SelectionLabel } from '@/components/grid/SelectionLabel';
import { SelectionNotes } from '@/components/grid/SelectionNotes';
import type { GridCommands } from '@/hooks/grid/gridCommands';
import type { GridView } from '@/hooks/grid/useGridView';

interface WideGridFooterProps {
  view: GridView;
  commands: GridCommands | null;
  onOpenSelection?: () => void;
}

export function WideGridFooter({
  view,
  commands,
  onOpenSelection,
}: WideGridFooterProps): ReactNode {
  const summary = view.selectionSummary;
  const [firstWarnings] = view.warningsByMemberId.values();
  return (
    <View className="min-h-[84px] flex-row items-center gap-5 border-t border-border px-4 py-3">
      {summary && (
        <View className="max-w-[208px]">
          <SelectionLabel summary={summary} onPress={onOpenSelection} />
        </View>
      )}
      <View className="flex-1 gap-1.5">
        <SelectionNotes notes={summary ?? { warningMessage: firstWarnings?.[0].message }} />
        {!summary && <GridLegend />}
      </View>
      {commands && (
        <View className="w-[420px] flex-row items-center bg-hero p-1.5">
          <DayCodePalette onPick={commands.fillSelection} />
          <HistoryButton direction="undo" commands={commands} />
          <HistoryButton direction="redo" commands={commands} />
        </View>
      )}
    </View>
  );
}
