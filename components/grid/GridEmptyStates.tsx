import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { HeroPanel } from '@/components/ui/HeroPanel';

export function NoCrewState(): ReactNode {
  return (
    <ScrollView>
      <EmptyState
        icon="account-group-outline"
        title="Add your crew to start"
        message="Each person gets a row here. Add them one at a time, or bring in your spreadsheet."
      >
        <Button
          label="Add a member"
          icon="plus"
          variant="accent"
          onPress={() => router.navigate('/roster/crew?sheet=add')}
        />
        <Button
          label="Import from Excel or CSV"
          icon="file-table-outline"
          variant="secondary"
          onPress={() => router.navigate('/roster/import-export')}
        />
      </EmptyState>
    </ScrollView>
  );
}

export function FirstPresetPrompt({ onPress }: { onPress: () => void }): ReactNode {
  return (
    <View className="px-4 pb-3">
      <HeroPanel
        overline="Nobody rostered"
        title="Start with a swing"
        titleVariant="heading"
        caption="A preset fills a crew's whole quarter."
        trailing={<Button label="Pick a swing" variant="accent" isCompact onPress={onPress} />}
      />
    </View>
  );
}
