import { memo, type ReactNode } from 'react';

import { GridText } from '@/components/grid/GridText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { GridMetrics } from '@/domain/grid/metrics';
import { formatPeopleCount } from '@/utils/formatCount';

interface CrewHeadingProps {
  crewName: string;
  memberCount: number;
  isCollapsed: boolean;
  top: number;
  metrics: GridMetrics;
  onPress: (crewName: string) => void;
}

export const CrewHeading = memo(function CrewHeading({
  crewName,
  memberCount,
  isCollapsed,
  top,
  metrics,
  onPress,
}: CrewHeadingProps): ReactNode {
  const width = metrics.nameColumnWidth + metrics.viewportWidth;
  return (
    <Touchable
      aria-label={`${crewName}, ${formatPeopleCount(memberCount)}`}
      aria-expanded={!isCollapsed}
      className="absolute left-0 flex-row items-center gap-1 border-b border-border bg-muted px-2"
      style={{ top, width, height: metrics.crewRowHeight }}
      onPress={() => onPress(crewName)}
    >
      <Icon name={isCollapsed ? 'chevron-right' : 'chevron-down'} size={18} color="secondary" />
      <GridText variant="overline" color="secondary" className="shrink">
        {crewName} · {memberCount}
      </GridText>
    </Touchable>
  );
});
