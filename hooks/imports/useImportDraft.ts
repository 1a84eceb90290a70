import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { compileSwings, type SwingChoices } from '@/domain/swingLabel';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { copyFileToMemory, pickSpreadsheet, previewImport } from '@/services/files/crewImport';
import type { ImportMapping, ImportPreview } from '@/types/imports';

export interface ImportDraft {
  step: 'columns' | 'rows';
  file: File;
  preview: ImportPreview;
  /** What the user has set. preview.mapping is what the previewed rows were read with. */
  mapping: ImportMapping;
  swingChoices: SwingChoices;
  /** Identifies the commit of this preview, so that a retry imports nothing twice. */
  importId: string;
}

export interface ImportDraftEditor {
  draft: ImportDraft | null;
  isLoading: boolean;
  error: Error | null;
  pickFile: () => Promise<void>;
  openFile: (file: File, sheetName?: string) => void;
  /** Changes the draft without a request. */
  editDraft: (changes: Partial<ImportDraft>) => void;
  /** Reads the file again with the settings of changedDraft, then shows its step. */
  refreshPreview: (changedDraft: ImportDraft) => void;
  closeDraft: () => void;
}

function getHeadersKey({ sheetName, columns }: ImportPreview): string {
  return JSON.stringify([sheetName, ...columns.map(({ header }) => header)]);
}

async function loadPreview(siteId: string, draft: ImportDraft): Promise<ImportDraft> {
  const preview = await previewImport(siteId, {
    file: draft.file,
    sheetName: draft.preview.sheetName,
    mapping: {
      ...draft.mapping,
      swings: compileSwings(draft.preview.swingLabels, draft.swingChoices),
    },
  });
  const step = preview.mappingErrors.length > 0 ? 'columns' : draft.step;
  return { ...draft, step, preview, importId: randomUUID() };
}

/** A corrected copy of the open file keeps the settings of currentDraft. */
async function loadFile(
  siteId: string,
  pickedFile: File,
  sheetName: string | undefined,
  currentDraft: ImportDraft | null,
): Promise<ImportDraft> {
  const file = await copyFileToMemory(pickedFile);
  const preview = await previewImport(siteId, { file, sheetName });
  if (currentDraft && getHeadersKey(currentDraft.preview) === getHeadersKey(preview)) {
    return loadPreview(siteId, { ...currentDraft, file, preview });
  }
  const { mapping } = preview;
  return {
    step: 'columns',
    file,
    preview,
    mapping,
    swingChoices: new Map(),
    importId: randomUUID(),
  };
}

export function useImportDraft(): ImportDraftEditor {
  const siteId = useCurrentSite().id;
  const [draft, setDraft] = useState<ImportDraft | null>(null);
  // The onSuccess of mutate runs only for the latest call, so a slow response is dropped.
  const loader = useMutation({
    mutationFn: (loadDraft: () => Promise<ImportDraft>) => loadDraft(),
  });

  function editDraft(changes: Partial<ImportDraft>): void {
    setDraft((currentDraft) => currentDraft && { ...currentDraft, ...changes });
  }

  function openFile(file: File, sheetName?: string): void {
    loader.mutate(() => loadFile(siteId, file, sheetName, draft), {
      onSuccess: (loadedDraft) => setDraft(loadedDraft),
    });
  }

  async function pickFile(): Promise<void> {
    const file = await pickSpreadsheet();
    if (file) openFile(file);
  }

  function refreshPreview(changedDraft: ImportDraft): void {
    editDraft({ mapping: changedDraft.mapping });
    loader.mutate(() => loadPreview(siteId, changedDraft), {
      onSuccess: ({ step, preview, importId }) => editDraft({ step, preview, importId }),
    });
  }

  function closeDraft(): void {
    loader.reset();
    setDraft(null);
  }

  const { isPending: isLoading, error } = loader;
  return { draft, isLoading, error, pickFile, openFile, editDraft, refreshPreview, closeDraft };
}
