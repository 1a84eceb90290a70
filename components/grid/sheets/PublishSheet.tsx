import { type ReactNode, useState } from 'react';

import { WarningRow } from '@/components/grid/sheets/WarningRow';
import { UnrosteredBanner } from '@/components/grid/UnrosteredBanner';
import { AutomationSettings, type AutomationValues } from '@/components/sites/AutomationSettings';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Sheet } from '@/components/ui/Sheet';
import { Skeleton } from '@/components/ui/Skeleton';
import { DraftChanges } from '@/components/versions/DraftChanges';
import { isRowEmpty } from '@/domain/grid/rows';
import { formatQuarter } from '@/domain/quarter';
import { useSaveStatus } from '@/hooks/grid/usePendingEdits';
import { usePublishRosterMutation } from '@/hooks/grid/useRosterQuery';
import type { RosterWorkspace } from '@/hooks/grid/useRosterWorkspace';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useUpdateSiteMutation } from '@/hooks/sites/useSiteAdministration';
import { getErrorMessage } from '@/services/api/errors';
import { playSuccessHaptic } from '@/services/haptics';
import { showToast } from '@/store/useOverlayStore';
import type { Roster } from '@/types/rosters';
import { formatCount } from '@/utils/formatCount';

const MAX_LISTED_WARNING_COUNT = 3;

interface PublishSheetProps {
  workspace: RosterWorkspace;
  roster: Roster;
  children?: ReactNode;
}

function OpenWarnings({ workspace, roster: { warnings } }: PublishSheetProps): ReactNode {
  return (
    <>
      <SectionHeader title={formatCount(warnings.length, 'open warning')} />
      <ListCard>
        {warnings.slice(0, MAX_LISTED_WARNING_COUNT).map((warning, warningIndex) => (
          <WarningRow key={warningIndex} workspace={workspace} warning={warning} />
        ))}
        {warnings.length > MAX_LISTED_WARNING_COUNT && (
          <ListRow title="See all warnings" onPress={() => workspace.openSheet('warnings')} />
        )}
      </ListCard>
    </>
  );
}

function DraftReview({ workspace, roster }: PublishSheetProps): ReactNode {
  const saveStatus = useSaveStatus();
  if (saveStatus === 'saving') return <Skeleton rowCount={3} />;
  if (saveStatus === 'failed') {
    return (
      <Banner
        tone="danger"
        icon="cloud-alert-outline"
        message="Your last edits have to save before you can publish."
        action={{ label: 'Retry', onPress: workspace.editor.saveEdits }}
      />
    );
  }
  if (!roster.draft) return <Banner message="There are no unpublished changes." />;

  const unrosteredCount = roster.rows.filter(isRowEmpty).length;
  const hasWarnings = roster.warnings.length > 0;
  return (
    <>
      {unrosteredCount > 0 && (
        <UnrosteredBanner
          memberCount={unrosteredCount}
          onOpenPreset={() => workspace.openSheet('preset')}
        />
      )}
      {hasWarnings && <OpenWarnings workspace={workspace} roster={roster} />}
      {!hasWarnings && unrosteredCount === 0 && (
        <Banner tone="success" icon="check" message="No warnings." />
      )}
      <SectionHeader title="What changed" />
      <DraftChanges quarterStart={roster.quarterStart} />
    </>
  );
}

export function PublishSheet({ workspace, roster, children }: PublishSheetProps): ReactNode {
  const { rosterKey, editor, closeSheets } = workspace;
  const { draft } = roster;
  const saveStatus = useSaveStatus();
  const site = useCurrentSite();
  const siteMutation = useUpdateSiteMutation();
  const publishMutation = usePublishRosterMutation(rosterKey);
  const [settingChanges, setSettingChanges] = useState<Partial<AutomationValues> | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isFirstPublish = roster.publishedUntilDate === null;

  async function publishDraft(): Promise<void> {
    if (!draft) return;
    setErrorMessage(null);
    try {
      // Publishing starts the messages, so the settings for them are saved first.
      if (settingChanges) await siteMutation.mutateAsync(settingChanges);
      const version = await publishMutation.mutateAsync(draft.revision);
      editor.clearHistory();
      playSuccessHaptic();
      showToast({ message: `Version ${version.number} is published.` });
      closeSheets();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  }

  const footer = (
    <>
      {errorMessage === null ? (
        <Banner icon="lock-outline" message="Crew see it at once, and it can't be changed." />
      ) : (
        <Banner tone="danger" icon="alert-circle-outline" message={errorMessage} />
      )}
      <Button
        label={draft ? `Publish version ${draft.number}` : 'Publish this draft'}
        variant="accent"
        isLoading={siteMutation.isPending || publishMutation.isPending}
        disabled={!draft || !editor.canEdit || saveStatus !== 'saved'}
        onPress={publishDraft}
      />
    </>
  );
  return (
    <Sheet
      overline={formatQuarter(rosterKey.quarterStart)}
      title="Review and publish"
      onClose={closeSheets}
      footer={footer}
    >
      {isFirstPublish && (
        <>
          <Banner
            tone="warning"
            icon="message-text-outline"
            message="This is your first roster. Once it's published, Flyday starts messaging your crew to confirm their shifts."
          />
          <AutomationSettings
            value={{ ...site, ...settingChanges }}
            onChange={(changes) => setSettingChanges({ ...settingChanges, ...changes })}
          />
        </>
      )}
      <DraftReview workspace={workspace} roster={roster} />
      {children}
    </Sheet>
  );
}
