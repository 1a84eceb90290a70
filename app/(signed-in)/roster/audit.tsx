import { type ReactNode, useState } from 'react';

import { AuditFeedList } from '@/components/audit/AuditFeedList';
import { AuditFilterBar } from '@/components/audit/AuditFilterBar';
import { RosterScreen } from '@/components/navigation/RosterScreen';
import type { AuditFilter } from '@/hooks/reports/useAuditFeed';

export default function AuditRoute(): ReactNode {
  const [filter, setFilter] = useState<AuditFilter>({});
  return (
    <RosterScreen
      title="Audit"
      backPath="/roster/more"
      hasOwnScroll
      toolbar={<AuditFilterBar filter={filter} onChange={setFilter} />}
    >
      <AuditFeedList
        key={JSON.stringify(filter)}
        filter={filter}
        onClearFilter={() => setFilter({})}
      />
    </RosterScreen>
  );
}
