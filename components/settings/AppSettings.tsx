import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/ListCard';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { type Option, SegmentedControl } from '@/components/ui/SegmentedControl';
import { SelectField } from '@/components/ui/SelectField';
import { HOLIDAY_REGION_OPTIONS } from '@/constants/holidayRegions';
import { SIDE_OPTIONS } from '@/constants/navigation';
import { usePreferences } from '@/hooks/planner/usePreferences';
import { updatePreferences } from '@/store/plannerWrites';
import { useDeviceStore } from '@/store/useDeviceStore';
import { showErrorToast } from '@/store/useOverlayStore';

const THEME_OPTIONS = [
  { value: 'system', label: 'Auto' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

interface SegmentedRowProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

function SegmentedRow<Value extends string>(props: SegmentedRowProps<Value>): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2 px-3.5 py-2.5">
      <AppText weight="semibold">{props.label}</AppText>
      <SegmentedControl {...props} isCompact />
    </View>
  );
}

export function AppSettings(): ReactNode {
  const preferences = usePreferences();
  const theme = useDeviceStore((state) => state.themePreference);
  return (
    <>
      <SectionHeader title="App" />
      <ListCard>
        <SegmentedRow
          label="Opens on"
          options={SIDE_OPTIONS}
          value={preferences.defaultSide}
          onChange={(defaultSide) => updatePreferences({ defaultSide }).catch(showErrorToast)}
        />
        <SegmentedRow
          label="Theme"
          options={THEME_OPTIONS}
          value={theme}
          onChange={(themePreference) => useDeviceStore.setState({ themePreference })}
        />
        <SelectField<string>
          label="Public holidays"
          className="p-3.5"
          options={HOLIDAY_REGION_OPTIONS}
          value={preferences.holidayRegion}
          onChange={(holidayRegion) => updatePreferences({ holidayRegion }).catch(showErrorToast)}
        />
      </ListCard>
    </>
  );
}
