import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';

import { WarningRow } from '@/components/grid/sheets/WarningRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListCardItem } from '@/components/ui/ListCard';
import { Sheet } from '@/components/ui/Sheet';
import { formatQuarter } from '@/domain/quarter';
import type { RosterWorkspace } from '@/hooks/grid/useRosterWorkspace';
import type { RosterWarning } from '@/types/rosters';
import { formatCount } from '@/utils/formatCount';

const LIST_STYLE = { paddingHorizontal: 16, paddingBottom: 16 };

interface WarningsSheetProps {
  workspace: RosterWorkspace;
  warnings: RosterWarning[];
}

export function WarningsSheet({ workspace, warnings }: WarningsSheetProps): ReactNode {
  return (
    <Sheet
      overline={formatQuarter(workspace.rosterKey.quarterStart)}
      title={formatCount(warnings.length, 'warning')}
      hasOwnScroll
      onClose={workspace.closeTopSheet}
    >
      <FlashList
        data={warnings}
        contentContainerStyle={LIST_STYLE}
        renderItem={({ item, index }) => (
          <ListCardItem isLast={index === warnings.length - 1}>
            <WarningRow workspace={workspace} warning={item} />
          </ListCardItem>
        )}
        ListEmptyComponent={
          <EmptyState icon="check" title="All clear" message="This roster has no warnings." />
        }
      />
    </Sheet>
  );
}
