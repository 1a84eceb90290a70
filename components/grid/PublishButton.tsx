import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { isRowEmpty } from '@/domain/grid/rows';
import type { RosterWorkspace } from '@/hooks/grid/useRosterWorkspace';

/** A supervisor cannot publish, and sees their scope in its position. */
export function PublishButton({ workspace }: { workspace: RosterWorkspace }): ReactNode {
  const { rosterQuery, editor, isSuperintendent, openSheet } = workspace;
  if (!isSuperintendent) return <Badge label="Your crew" />;

  const hasDraft = Boolean(rosterQuery.data?.draft) || editor.saveStatus !== 'saved';
  const isBlank = !rosterQuery.data?.publishedVersion && editor.rows.every(isRowEmpty);
  return (
    <Button
      label="Publish"
      variant="accent"
      isCompact
      disabled={!editor.canEdit || !hasDraft || isBlank}
      onPress={() => {
        void editor.saveEdits();
        openSheet('publish');
      }}
    />
  );
}
