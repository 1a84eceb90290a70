import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { isRowEmpty } from '@/domain/grid/rows';
import { useSaveStatus } from '@/hooks/grid/usePendingEdits';
import type { RosterWorkspace } from '@/hooks/grid/useRosterWorkspace';

/** A supervisor cannot publish, and sees their scope in its position. */
export function PublishButton({ workspace }: { workspace: RosterWorkspace }): ReactNode {
  const { rosterQuery, editor, isSuperintendent, openSheet } = workspace;
  const hasPendingEdits = useSaveStatus() !== 'saved';
  if (!isSuperintendent) return <Badge label="Your crew" />;

  const roster = rosterQuery.data;
  const isBlank = !roster?.publishedVersion && roster?.rows.every(isRowEmpty);
  const hasChanges = hasPendingEdits || (Boolean(roster?.draft) && !isBlank);
  return (
    <Button
      label="Publish"
      variant="accent"
      isCompact
      disabled={!editor.canEdit || !hasChanges}
      onPress={() => {
        void editor.saveEdits();
        openSheet('publish');
      }}
    />
  );
}
