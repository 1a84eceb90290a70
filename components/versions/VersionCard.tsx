import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { HeroPanel } from '@/components/ui/HeroPanel';
import { Icon } from '@/components/ui/Icon';
import { RestoreVersionButton } from '@/components/versions/RestoreVersionButton';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import type { RosterVersion } from '@/types/rosters';
import { formatCount } from '@/utils/formatCount';
import { formatDateTime } from '@/utils/formatDate';

function describeVersion(version: RosterVersion, timeZone: string): string {
  const publication = `${formatDateTime(version.publishedAt, timeZone)} · ${version.publishedByName}`;
  if (version.number === 1) return `${publication}\nFirst version of the quarter`;
  if (version.changedCellCount === null) return publication;
  return `${publication}\n${formatCount(version.changedCellCount, 'cell')} changed from version ${version.number - 1}`;
}

interface VersionCardProps {
  version: RosterVersion;
  isLatest: boolean;
}

export function VersionCard({ version, isLatest }: VersionCardProps): ReactNode {
  const { id, number, quarterStart } = version;
  const title = `Version ${number}`;
  const description = describeVersion(version, useCurrentSite().timezone);
  const actions = (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label="Open"
        aria-label={`Open version ${number}`}
        variant={isLatest ? 'accent' : 'secondary'}
        // An accent button's bottom edge is invisible on the hero panel, so it would look shorter.
        style={isLatest && { borderBottomWidth: 0 }}
        isCompact
        onPress={() => router.push(`/roster/versions/${id}`)}
      />
      {number > 1 && (
        <Button
          label="Compare"
          aria-label={`Compare version ${number}`}
          variant="secondary"
          isCompact
          onPress={() =>
            router.push(
              `/roster/versions/compare?quarter=${quarterStart}&from=${number - 1}&to=${number}`,
            )
          }
        />
      )}
      {!isLatest && <RestoreVersionButton version={version} />}
    </View>
  );

  if (isLatest) {
    return (
      <HeroPanel
        overline="What the crew see"
        title={title}
        caption={description}
        trailing={<Icon name="lock-outline" color="hero-secondary" />}
      >
        {actions}
      </HeroPanel>
    );
  }
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-0.5">
          <AppText variant="heading">{title}</AppText>
          <AppText variant="caption" color="secondary">
            {description}
          </AppText>
        </View>
        <Icon name="lock-outline" color="secondary" />
      </View>
      {actions}
    </Card>
  );
}
