import type { ReactNode } from 'react';
import { View } from 'react-native';

import { UnrosteredBanner } from '@/components/grid/UnrosteredBanner';
import { Button } from '@/components/ui/Button';
import { HeroPanel } from '@/components/ui/HeroPanel';
import { hasUnrosteredCrew, isRowEmpty } from '@/domain/grid/rows';
import { useEditedRows } from '@/hooks/grid/usePendingEdits';
import type { Roster } from '@/types/rosters';

interface PresetPromptProps {
  roster: Roster;
  onOpenPreset: () => void;
}

/** Leads to a preset for an empty quarter, then for each remaining crew until it is published. */
export function PresetPrompt({ roster, onOpenPreset }: PresetPromptProps): ReactNode {
  const rows = useEditedRows(roster.rows);
  if (rows.every(isRowEmpty)) {
    return (
      <View className="px-4 pb-3">
        <HeroPanel
          overline="Nobody rostered"
          title="Start with a swing"
          titleVariant="heading"
          caption="A preset fills a crew's whole quarter."
          trailing={
            <Button label="Pick a swing" variant="accent" isCompact onPress={onOpenPreset} />
          }
        />
      </View>
    );
  }
  if (roster.publishedVersion || !hasUnrosteredCrew(rows)) return null;
  return (
    <View className="px-4 pb-3">
      <UnrosteredBanner memberCount={rows.filter(isRowEmpty).length} onOpenPreset={onOpenPreset} />
    </View>
  );
}
