import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { NextPageButton } from '@/components/ui/NextPageButton';
import { QueryFallback } from '@/components/ui/QueryContent';
import { ChangeListItem } from '@/components/versions/ChangeListItem';
import { DiffCounters } from '@/components/versions/DiffCounters';
import { useDraftChangesQuery } from '@/hooks/versions/useVersions';
import type { CalendarDate } from '@/types/calendar';

const INITIAL_LINE_COUNT = 12;
const ADDED_LINE_COUNT = 50;

/** The draft's differences from the latest published version, for the inside of a ScrollView. */
export function DraftChanges({ quarterStart }: { quarterStart: CalendarDate }): ReactNode {
  const query = useDraftChangesQuery(quarterStart);
  const [lineCount, setLineCount] = useState(INITIAL_LINE_COUNT);
  if (!query.data) return <QueryFallback query={query} />;

  const loadedChanges = query.data.pages.flatMap((page) => page.changes);
  const changes = loadedChanges.slice(0, lineCount);
  return (
    <View className="gap-3">
      <View>
        <DiffCounters diff={query.data.pages[0]} />
        {changes.map((change, index) => (
          <ChangeListItem
            key={change.memberId + change.startDate}
            changes={changes}
            index={index}
          />
        ))}
      </View>
      {loadedChanges.length > lineCount ? (
        <Button
          label="Show more"
          variant="secondary"
          isCompact
          onPress={() => setLineCount(lineCount + ADDED_LINE_COUNT)}
        />
      ) : (
        <NextPageButton query={query} />
      )}
    </View>
  );
}
