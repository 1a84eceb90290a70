import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { MemberPickerSheet } from '@/components/crew/MemberPickerSheet';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { FieldButton } from '@/components/ui/FieldButton';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { IconButton } from '@/components/ui/IconButton';
import { ListCard } from '@/components/ui/ListCard';
import { ACCESS_LEVELS } from '@/constants/sites';
import { COMMON_TICKETS } from '@/constants/tickets';
import { canManageAccessLevel } from '@/domain/siteAccess';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import type { AccessLevel, Member } from '@/types/sites';
import { toggleItem } from '@/utils/toggleItem';

const ACCESS_LEVEL_ORDER: AccessLevel[] = ['worker', 'supervisor', 'superintendent'];

interface ControlProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

export function ParentField({
  candidates,
  value,
  onChange,
  errorMessage,
}: ControlProps<string | null> & { candidates: Member[]; errorMessage?: string }): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const parent = candidates.find(({ id }) => id === value);
  if (candidates.length === 0) return null;
  return (
    <FieldFrame label="Reports to" errorMessage={errorMessage}>
      <FieldButton
        label="Reports to"
        text={parent?.name ?? 'Nobody'}
        isPlaceholder={!parent}
        icon="chevron-down"
        onPress={() => setIsPickerOpen(true)}
      />
      {value !== null && (
        <IconButton
          icon="close"
          label="Clear reports to"
          color="secondary"
          onPress={() => onChange(null)}
        />
      )}
      {isPickerOpen && (
        <MemberPickerSheet
          title="Reports to"
          members={candidates}
          onClose={() => setIsPickerOpen(false)}
          onSelect={({ id }) => {
            onChange(id);
            setIsPickerOpen(false);
          }}
        />
      )}
    </FieldFrame>
  );
}

export function RequiredTicketsField({
  siteTicketNames,
  value,
  onChange,
}: ControlProps<string[]> & { siteTicketNames: string[] }): ReactNode {
  const ticketNames =
    siteTicketNames.length > 0 ? siteTicketNames : COMMON_TICKETS.map(({ name }) => name);
  return (
    <View className="gap-1.5">
      <AppText weight="semibold">Tickets they need</AppText>
      <View className="flex-row flex-wrap gap-2">
        {ticketNames.map((name) => (
          <Chip
            key={name}
            label={name}
            isSelected={value.includes(name)}
            onPress={() => onChange(toggleItem(value, name))}
          />
        ))}
      </View>
      <AppText variant="caption" color="secondary">
        Add other tickets and expiry dates in Crew tickets.
      </AppText>
    </View>
  );
}

export function AccessLevelField({ value, onChange }: ControlProps<AccessLevel>): ReactNode {
  const site = useCurrentSite();
  return (
    <View role="radiogroup" aria-label="Access" className="gap-1.5">
      <AppText weight="semibold">Access once they join</AppText>
      <ListCard>
        {ACCESS_LEVEL_ORDER.map((level) => (
          <ChoiceRow
            key={level}
            role="radio"
            title={ACCESS_LEVELS[level].label}
            subtitle={ACCESS_LEVELS[level].description}
            isChecked={level === value}
            disabled={!canManageAccessLevel(site, level) || !canManageAccessLevel(site, value)}
            onPress={() => onChange(level)}
          />
        ))}
      </ListCard>
      {!site.isOwner && (
        <AppText variant="caption" color="secondary">
          Only the owner gives or removes superintendent access.
        </AppText>
      )}
    </View>
  );
}
