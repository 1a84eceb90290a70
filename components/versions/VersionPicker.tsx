import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import type { RosterVersion } from '@/types/rosters';
import { formatDateTime } from '@/utils/formatDate';

interface VersionPickerProps {
  label: string;
  versions: RosterVersion[];
  value: RosterVersion;
  onChange: (version: RosterVersion) => void;
}

export function VersionPicker({ label, versions, value, onChange }: VersionPickerProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { timezone } = useCurrentSite();
  return (
    <View className="flex-1">
      <Touchable
        aria-label={`${label}: Version ${value.number}`}
        className="flex-row items-center border border-b-[3px] border-border bg-surface py-2 pl-3 pr-1.5"
        onPress={() => setIsOpen(true)}
      >
        <View className="flex-1">
          <AppText variant="heading">Version {value.number}</AppText>
          <AppText variant="caption" color="secondary" numberOfLines={1}>
            {formatDateTime(value.publishedAt, timezone)}
          </AppText>
        </View>
        <Icon name="chevron-down" size={20} />
      </Touchable>
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <ListCard>
            {versions.map((version) => (
              <ChoiceRow
                key={version.id}
                role="radio"
                title={`Version ${version.number}`}
                subtitle={`${formatDateTime(version.publishedAt, timezone)} · ${version.publishedByName}`}
                isChecked={version.id === value.id}
                onPress={() => {
                  setIsOpen(false);
                  onChange(version);
                }}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </View>
  );
}
