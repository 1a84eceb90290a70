import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DayCodePalette } from '@/components/grid/DayCodePalette';
import { GridText } from '@/components/grid/GridText';
import { HistoryButton } from '@/components/grid/HistoryButton';
import { SelectionLabel } from '@/components/grid/SelectionLabel';
import { SelectionNotes } from '@/components/grid/SelectionNotes';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { Touchable } from '@/components/ui/Touchable';
import type { SelectionSummary } from '@/domain/grid/summaries';
import type { GridCommands } from '@/hooks/grid/gridCommands';
import { useSelectionMode } from '@/hooks/grid/useSelectionMode';

interface SelectionBarProps {
  summary: SelectionSummary;
  commands: GridCommands | null;
  onOpenSelection?: () => void;
  onDone: () => void;
}

/** Takes the tab bar's position on a phone while cells are selected. */
export function SelectionBar({
  summary,
  commands,
  onOpenSelection,
  onDone,
}: SelectionBarProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  useSelectionMode(onDone);
  return (
    // The negative margin extends the panel under the home indicator.
    <View
      className="border-t-4 border-accent bg-hero"
      style={{ marginBottom: -bottom, paddingBottom: bottom }}
    >
      <ThemeScope
        themeName="dark"
        className="w-full max-w-[672px] gap-2 self-center px-4 pb-3 pt-1.5"
      >
        <View className="flex-row items-center">
          <View className="flex-1">
            <SelectionLabel summary={summary} onPress={onOpenSelection} />
          </View>
          {commands && <HistoryButton direction="undo" commands={commands} />}
          {commands && <HistoryButton direction="redo" commands={commands} />}
          <Touchable className="min-h-11 min-w-14 items-end justify-center" onPress={onDone}>
            <GridText variant="body" weight="bold" color="accent">
              Done
            </GridText>
          </Touchable>
        </View>
        <SelectionNotes notes={summary} />
        {commands && (
          <View className="flex-row">
            <DayCodePalette onPick={commands.fillSelection} />
          </View>
        )}
      </ThemeScope>
    </View>
  );
}
