import type { RosterEditor } from '@/hooks/grid/useRosterEditor';
import { useDiscardDraftMutation } from '@/hooks/grid/useRosterQuery';
import { requestConfirmation, showErrorToast, showToast } from '@/store/useOverlayStore';
import type { RosterKey } from '@/types/grid';

/** Returns a function that asks, discards the draft, and resolves to whether it was discarded. */
export function useDiscardDraft(
  rosterKey: RosterKey,
  editor: RosterEditor,
): () => Promise<boolean> {
  const discardMutation = useDiscardDraftMutation(rosterKey);

  return async function discardDraft() {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this draft?',
      message:
        "Everyone's unpublished changes to this quarter will be lost. Approved leave, sick days and cover stay.",
      confirmLabel: 'Discard',
      cancelLabel: 'Keep the draft',
      isDestructive: true,
    });
    // An edit that is still pending would start a new draft after the discard.
    if (!isConfirmed || !(await editor.saveEdits())) return false;
    try {
      await discardMutation.mutateAsync();
    } catch (error) {
      showErrorToast(error);
      return false;
    }
    editor.clearHistory();
    showToast({ message: 'Draft discarded.' });
    return true;
  };
}
