import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { ListCard } from '@/components/ui/ListCard';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { ATTENDANCE_MODE_OPTIONS } from '@/constants/sites';
import type { Site } from '@/types/sites';

export type AutomationValues = Pick<Site, 'attendanceMode' | 'autoSendOffers' | 'sameRoleOnly'>;

interface AutomationSettingsProps {
  value: AutomationValues;
  onChange: (changes: Partial<AutomationValues>) => void;
  disabled?: boolean;
}

/** The controls for when a site sends attendance requests and cover offers. */
export function AutomationSettings({
  value,
  onChange,
  disabled,
}: AutomationSettingsProps): ReactNode {
  return (
    <>
      <SectionHeader title="Ask crew to confirm" />
      <View role="radiogroup" aria-label="Ask crew to confirm">
        <ListCard>
          {ATTENDANCE_MODE_OPTIONS.map((option) => (
            <ChoiceRow
              key={option.value}
              role="radio"
              title={option.label}
              subtitle={option.description}
              isChecked={option.value === value.attendanceMode}
              disabled={disabled}
              onPress={() => onChange({ attendanceMode: option.value })}
            />
          ))}
        </ListCard>
      </View>
      <SectionHeader title="Cover" />
      <ListCard>
        <SwitchRow
          title="Send offers automatically"
          subtitle="As soon as a gap opens"
          value={value.autoSendOffers}
          disabled={disabled}
          onChange={(autoSendOffers) => onChange({ autoSendOffers })}
        />
        <SwitchRow
          title="Same role only"
          subtitle="A fitter is only covered by a fitter"
          value={value.sameRoleOnly}
          disabled={disabled}
          onChange={(sameRoleOnly) => onChange({ sameRoleOnly })}
        />
      </ListCard>
    </>
  );
}
