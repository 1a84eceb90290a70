import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { ScenarioChanges } from '@/domain/payForecast';
import { usePlannerRecords } from '@/hooks/planner/usePlannerRecords';
import { deleteRecordWithUndo } from '@/store/undoablePlannerWrites';
import type { PayProfile } from '@/types/planner';
import { formatDollarDifference } from '@/utils/formatMoney';
import { formatScenarioChanges } from '@/utils/formatPay';

interface SavedScenarioListProps {
  basis: PayProfile['basis'];
  calculateNetDifference: (changes: ScenarioChanges) => number;
  onSelect: (changes: ScenarioChanges) => void;
}

export function SavedScenarioList({
  basis,
  calculateNetDifference,
  onSelect,
}: SavedScenarioListProps): ReactNode {
  const scenarios = usePlannerRecords('scenario');
  if (scenarios.size === 0) return null;
  const sortedScenarios = Array.from(scenarios).sort(([, first], [, second]) =>
    first.name.localeCompare(second.name),
  );
  return (
    <>
      <SectionHeader title="Saved scenarios" />
      <ListCard>
        {sortedScenarios.map(([scenarioId, scenario]) => {
          const netDifference = calculateNetDifference(scenario);
          const changesText = formatScenarioChanges(scenario, basis);
          return (
            <View key={scenarioId} className="flex-row items-center pr-1">
              <View className="flex-1">
                <ListRow
                  title={scenario.name}
                  subtitle={changesText === scenario.name ? undefined : changesText}
                  trailing={
                    <AppText weight="bold" color={netDifference < 0 ? 'danger' : 'success'}>
                      {formatDollarDifference(netDifference)}
                    </AppText>
                  }
                  onPress={() => onSelect(scenario)}
                />
              </View>
              <IconButton
                icon="trash-can-outline"
                label={`Delete ${scenario.name}`}
                color="secondary"
                onPress={() => deleteRecordWithUndo('scenario', scenarioId, scenario.name)}
              />
            </View>
          );
        })}
      </ListCard>
    </>
  );
}
