import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RosterScreen } from '@/components/navigation/RosterScreen';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/IconButton';
import type { ImportDraft, ImportDraftEditor } from '@/hooks/imports/useImportDraft';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { getErrorMessage } from '@/services/api/errors';
import { confirmDiscard } from '@/store/useOverlayStore';

const STEP_LABELS = ['File', 'Columns', 'Preview', 'Commit'] as const;

type StepLabel = (typeof STEP_LABELS)[number];

export interface ImportStepProps {
  draft: ImportDraft;
  editor: ImportDraftEditor;
}

interface ImportStepScreenProps extends ImportStepProps {
  title: string;
  stepLabel: StepLabel;
  error?: Error | null;
  footer: ReactNode;
  hasOwnScroll?: boolean;
  children: ReactNode;
}

function StepProgress({ stepLabel }: { stepLabel: StepLabel }): ReactNode {
  const stepNumber = STEP_LABELS.indexOf(stepLabel) + 1;
  return (
    <View
      role="progressbar"
      aria-label={`Import step: ${stepLabel}`}
      aria-valuenow={stepNumber}
      aria-valuemax={STEP_LABELS.length}
      className="flex-row gap-1"
    >
      {STEP_LABELS.map((label, index) => (
        <View key={label} className="flex-1 gap-1">
          <View className={clsx('h-1', index < stepNumber ? 'bg-accent' : 'bg-border')} />
          <AppText
            variant="micro"
            weight={label === stepLabel ? 'bold' : 'regular'}
            color={label === stepLabel ? 'foreground' : 'secondary'}
          >
            {index + 1} {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export function ImportStepScreen({
  draft,
  editor,
  stepLabel,
  error,
  footer,
  ...screenProps
}: ImportStepScreenProps): ReactNode {
  useDiscardGuard(true);
  const shownError = editor.error ?? error;

  async function cancelImport(): Promise<void> {
    if (await confirmDiscard()) editor.closeDraft();
  }

  return (
    <RosterScreen
      {...screenProps}
      overline={draft.file.name}
      backPath="/roster/more"
      toolbar={<StepProgress stepLabel={stepLabel} />}
      trailing={
        <IconButton
          icon="close"
          label="Cancel import"
          isOutlined
          disabled={stepLabel === 'Commit'}
          onPress={cancelImport}
        />
      }
      footer={
        <>
          {shownError && (
            <Banner
              tone="danger"
              icon="alert-circle-outline"
              message={getErrorMessage(shownError)}
            />
          )}
          {footer}
        </>
      }
    />
  );
}
