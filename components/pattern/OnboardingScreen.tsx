import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { FollowRosterPrompt } from '@/components/memberships/FollowRosterPrompt';
import { SiteNotices } from '@/components/memberships/SiteNotices';
import { PlannerScreen } from '@/components/navigation/PlannerScreen';
import { PatternFields } from '@/components/pattern/PatternFields';
import { PatternFooter } from '@/components/pattern/PatternFooter';
import { IconButton } from '@/components/ui/IconButton';
import { SelectField } from '@/components/ui/SelectField';
import { HOLIDAY_REGION_OPTIONS } from '@/constants/holidayRegions';
import { DEFAULT_PREFERENCES } from '@/constants/planner';
import { findHolidayRegion } from '@/domain/holidays';
import { usePatternDraft } from '@/hooks/calendar/usePatternDraft';
import { usePreferences } from '@/hooks/planner/usePreferences';
import { useHiddenTabBar } from '@/hooks/ui/useHiddenTabBar';
import { useIsWideLayout } from '@/hooks/ui/useIsWideLayout';
import { playSuccessHaptic } from '@/services/haptics';
import { savePlannerRecord, updatePreferences } from '@/store/plannerWrites';
import type { Preferences } from '@/types/planner';

function suggestHolidayRegion({ holidayRegion, timezone }: Preferences): string {
  const isChosenByUser = holidayRegion !== DEFAULT_PREFERENCES.holidayRegion;
  return isChosenByUser ? holidayRegion : (findHolidayRegion(timezone) ?? holidayRegion);
}

export function OnboardingScreen(): ReactNode {
  const draft = usePatternDraft();
  const preferences = usePreferences();
  const [holidayRegion, setHolidayRegion] = useState(() => suggestHolidayRegion(preferences));
  const isWide = useIsWideLayout();
  useHiddenTabBar();

  async function saveSwing(): Promise<void> {
    if (holidayRegion !== preferences.holidayRegion) await updatePreferences({ holidayRegion });
    await savePlannerRecord('pattern', draft.pattern.effectiveFromDate, draft.pattern);
    playSuccessHaptic();
  }

  return (
    <PlannerScreen
      overline="Set up"
      title="Your swing"
      trailing={
        !isWide && (
          <IconButton
            icon="menu"
            label="Open the menu"
            className="-mx-2"
            onPress={() => router.navigate('/planner/more')}
          />
        )
      }
      footer={
        <PatternFooter
          previewRange={draft.previewRange}
          saveLabel="Use this swing"
          onSave={saveSwing}
        />
      }
    >
      <SiteNotices />
      <FollowRosterPrompt />
      <PatternFields draft={draft} effectiveFromLabel="Calendar starts" />
      <SelectField
        label="Public holidays"
        options={HOLIDAY_REGION_OPTIONS}
        value={holidayRegion}
        onChange={setHolidayRegion}
      />
    </PlannerScreen>
  );
}
