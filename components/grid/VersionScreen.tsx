import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GridFallback } from '@/components/grid/GridFallback';
import { GridPane } from '@/components/grid/GridPane';
import { GridSearch } from '@/components/grid/GridSearch';
import { ZoomControl } from '@/components/grid/ZoomControl';
import { RosterScreen } from '@/components/navigation/RosterScreen';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { RestoreVersionButton } from '@/components/versions/RestoreVersionButton';
import { formatQuarter } from '@/domain/quarter';
import { useGridView } from '@/hooks/grid/useGridView';
import { useVersionDetailQuery } from '@/hooks/grid/useVersionDetailQuery';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useIsWideLayout } from '@/hooks/ui/useIsWideLayout';
import type { RosterVersionDetail } from '@/types/rosters';
import { formatDateTime } from '@/utils/formatDate';

const SCREEN_PROPS = { backPath: '/roster/versions', isFullWidth: true, hasOwnScroll: true };

function PublishedVersion({ version, rows, headcounts }: RosterVersionDetail): ReactNode {
  const { timezone } = useCurrentSite();
  const isWide = useIsWideLayout();
  const view = useGridView(version.quarterStart, rows);
  const publishedAtText = formatDateTime(version.publishedAt, timezone);
  return (
    <RosterScreen
      {...SCREEN_PROPS}
      overline={formatQuarter(version.quarterStart)}
      title={`Version ${version.number}`}
      trailing={<RestoreVersionButton version={version} />}
      toolbar={
        <>
          <Banner
            icon="lock-outline"
            message={`Locked. ${version.publishedByName} published it on ${publishedAtText}.`}
          />
          <View className="flex-row items-center gap-2">
            <GridSearch view={view} />
            {isWide && <ZoomControl view={view} isCompact className="ml-auto" />}
          </View>
        </>
      }
    >
      {rows.length > 0 ? (
        <GridPane view={view} commands={null} headcounts={headcounts} />
      ) : (
        <EmptyState
          icon="account-group-outline"
          title="Nobody to show"
          message="None of your crew are in this version. Go back and pick another."
        />
      )}
    </RosterScreen>
  );
}

export function VersionScreen({ versionId }: { versionId: string }): ReactNode {
  const versionQuery = useVersionDetailQuery(useCurrentSite().id, versionId);
  if (versionQuery.data) return <PublishedVersion {...versionQuery.data} />;
  return (
    <RosterScreen {...SCREEN_PROPS} title="Version">
      <GridFallback query={versionQuery} />
    </RosterScreen>
  );
}
