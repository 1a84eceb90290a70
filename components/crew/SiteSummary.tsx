import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CounterRow } from '@/components/ui/CounterRow';
import { HeroPanel } from '@/components/ui/HeroPanel';
import { FREE_MEMBER_LIMIT } from '@/constants/sites';
import type { ColorToken } from '@/constants/theme';
import { getLinkStatus, type LinkStatus } from '@/domain/crewTree';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import type { Member, Site } from '@/types/sites';
import { formatCount, formatPeopleCount } from '@/utils/formatCount';

const COUNTERS: { status: LinkStatus; label: string; color?: ColorToken }[] = [
  { status: 'linked', label: 'Joined', color: 'success' },
  { status: 'invited', label: 'Invited', color: 'warning' },
  { status: 'uninvited', label: 'Not invited' },
];

function getCaption(site: Site): string | undefined {
  if (site.accessLevel === 'supervisor') return 'A superintendent adds and edits crew.';
  return site.plan === 'free' ? `Free for up to ${FREE_MEMBER_LIMIT} people` : undefined;
}

interface SiteSummaryProps {
  members: Member[];
  statusFilter: LinkStatus | null;
  onFilterChange: (status: LinkStatus | null) => void;
}

/** The root of the crew tree, with counters that filter it. */
export function SiteSummary({
  members,
  statusFilter,
  onFilterChange,
}: SiteSummaryProps): ReactNode {
  const site = useCurrentSite();
  const crewCount = new Set(members.map(({ crewName }) => crewName)).size;
  return (
    <View className="gap-3 pb-3">
      <HeroPanel
        overline={site.accessLevel === 'supervisor' ? 'Your crew' : 'Whole site'}
        title={`${formatPeopleCount(members.length)} in ${formatCount(crewCount, 'crew')}`}
        titleVariant="heading"
        caption={getCaption(site)}
      />
      <CounterRow
        counters={COUNTERS.map(({ status, ...counter }) => ({
          ...counter,
          value: members.filter((member) => getLinkStatus(member) === status).length,
          isSelected: status === statusFilter,
          onPress: () => onFilterChange(status === statusFilter ? null : status),
        }))}
      />
    </View>
  );
}
