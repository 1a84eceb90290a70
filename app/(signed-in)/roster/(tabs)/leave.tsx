import type { ReactNode } from 'react';

import { CrewAbsenceSections } from '@/components/absences/CrewAbsenceSections';
import { RosterScreen } from '@/components/navigation/RosterScreen';
import { QueryContent } from '@/components/ui/QueryContent';
import { useAbsencesQuery } from '@/hooks/absences/useAbsences';

export default function LeaveRoute(): ReactNode {
  const query = useAbsencesQuery();
  return (
    <RosterScreen title="Leave" hasColumns hasOwnScroll={query.data !== undefined}>
      <QueryContent query={query}>{(list) => <CrewAbsenceSections list={list} />}</QueryContent>
    </RosterScreen>
  );
}
