import type { ReactNode } from 'react';

import { PatternFields } from '@/components/pattern/PatternFields';
import { PatternFooter } from '@/components/pattern/PatternFooter';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { getPatternDefinition } from '@/domain/pattern';
import { usePatternDraft } from '@/hooks/calendar/usePatternDraft';
import { usePatterns } from '@/hooks/calendar/useSchedule';
import { useToday } from '@/hooks/useToday';
import { savePlannerRecordsWithUndo } from '@/store/undoablePlannerWrites';
import { requestConfirmation, showErrorToast } from '@/store/useOverlayStore';
import type { Pattern, PlannerWrite } from '@/types/planner';
import { formatDate } from '@/utils/formatDate';

const TITLES = {
  first: "What's your swing?",
  change: 'Change my swing',
  correction: 'Correct this swing',
};

function buildDeletion(pattern: Pattern): PlannerWrite<'pattern'> {
  return { kind: 'pattern', key: pattern.effectiveFromDate, data: null };
}

interface PatternSheetProps {
  /** The pattern to correct in place. Without it the sheet adds a pattern from a date. */
  savedPattern?: Pattern;
  onClose: () => void;
}

export function PatternSheet({ savedPattern, onClose }: PatternSheetProps): ReactNode {
  const today = useToday();
  const otherPatterns = usePatterns().filter(
    (other) => other.effectiveFromDate !== savedPattern?.effectiveFromDate,
  );
  const additionMode = otherPatterns.length > 0 ? 'change' : 'first';
  const mode = savedPattern ? 'correction' : additionMode;
  const initialValues = savedPattern
    ? { ...savedPattern, definition: getPatternDefinition(savedPattern) }
    : { effectiveFromDate: mode === 'change' ? today : undefined };
  const draft = usePatternDraft(initialValues, otherPatterns);
  const { effectiveFromDate } = draft.pattern;
  const startText = formatDate(effectiveFromDate, 'dayMonthYear');

  function confirmReplacement(): Promise<boolean> {
    return requestConfirmation({
      title: 'Replace that swing?',
      message: `Another swing already starts on ${startText}.`,
      confirmLabel: 'Replace it',
      isDestructive: true,
    });
  }

  async function savePattern(): Promise<void> {
    const isDateTaken = otherPatterns.some(
      (other) => other.effectiveFromDate === effectiveFromDate,
    );
    if (isDateTaken && !(await confirmReplacement())) return;
    const writes: PlannerWrite<'pattern'>[] = [
      { kind: 'pattern', key: effectiveFromDate, data: draft.pattern },
    ];
    if (savedPattern && savedPattern.effectiveFromDate !== effectiveFromDate) {
      writes.push(buildDeletion(savedPattern));
    }
    await savePlannerRecordsWithUndo(
      writes,
      savedPattern ? 'Swing corrected' : `New swing from ${startText}`,
    );
    onClose();
  }

  function deletePattern(pattern: Pattern): void {
    savePlannerRecordsWithUndo([buildDeletion(pattern)], 'Swing deleted').then(
      onClose,
      showErrorToast,
    );
  }

  return (
    <Sheet
      overline="My swing"
      title={TITLES[mode]}
      hasUnsavedChanges={draft.isDirty}
      onClose={onClose}
      footer={
        <PatternFooter
          previewRange={draft.previewRange}
          saveLabel="Save swing"
          onSave={savePattern}
        />
      }
    >
      {mode === 'change' && (
        <Banner message={`Days and pay before ${startText} stay as they are.`} />
      )}
      {mode === 'correction' && <Banner message={`Days and pay from ${startText} will change.`} />}
      <PatternFields draft={draft} effectiveFromLabel="Starts from" />
      {savedPattern && otherPatterns.length > 0 && (
        <Button
          label="Delete this swing"
          variant="danger"
          onPress={() => deletePattern(savedPattern)}
        />
      )}
    </Sheet>
  );
}
