import type { ReactNode } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import type { Tone } from '@/constants/theme';
import type { ExcludedMember } from '@/types/backfill';

const EXCLUSION_BADGES: Record<ExcludedMember['kind'], { label: string; tone: Tone }> = {
  ticket: { label: 'Ticket', tone: 'danger' },
  fatigue: { label: 'Fatigue', tone: 'warning' },
  rest: { label: 'Rest', tone: 'warning' },
  away: { label: 'Away', tone: 'neutral' },
  draft: { label: 'Draft', tone: 'neutral' },
  role: { label: 'Role', tone: 'neutral' },
};

export function ExcludedRow({ member }: { member: ExcludedMember }): ReactNode {
  return (
    <ListRow
      leading={<Avatar name={member.name} />}
      title={member.name}
      subtitle={member.reason}
      trailing={<Badge {...EXCLUSION_BADGES[member.kind]} />}
    />
  );
}
