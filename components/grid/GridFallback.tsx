import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { QueryFallback } from '@/components/ui/QueryContent';
import type { ApiQuery } from '@/types/schemas';

const SKELETON_ROW_COUNT = 24;
const SKELETON_CREW_SIZE = 4;

function GridSkeleton(): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      className="flex-1 overflow-hidden border-t border-border bg-surface"
    >
      <View className="h-11 bg-muted" />
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, rowIndex) => (
        <View
          key={rowIndex}
          className="h-11 flex-row items-center gap-5 border-t border-border px-3"
        >
          <View className="h-3.5 w-20 bg-muted" />
          <View
            className="h-8 w-1/3 bg-muted"
            style={{ marginLeft: `${(Math.floor(rowIndex / SKELETON_CREW_SIZE) % 2) * 33}%` }}
          />
        </View>
      ))}
    </View>
  );
}

/** The loading, offline or error state of a grid that has no data. */
export function GridFallback({ query }: { query: ApiQuery<unknown> }): ReactNode {
  if (!query.isPaused && !query.isError) return <GridSkeleton />;
  return (
    <ScrollView>
      <QueryFallback query={query} />
    </ScrollView>
  );
}
