import {
  importErrors,
  importLimits,
  type ColumnMapping,
  type ErrorCode,
  type ImportColumns,
  type ImportKind,
  type ImportResult,
} from '@mohur/contract';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { haptics } from '../lib/announcements';
import { describeFailure, isRefusedWith } from '../lib/api/failures';
import { useDevice } from '../lib/device';
import type { PickedFile } from '../lib/device/picked-file';
import { useInterceptBack } from './navigation';
import { useAction, useUpload } from './requests';

export interface ImportDraft extends ImportColumns {
  kind: ImportKind;
  file: PickedFile;
  programId?: string;
}

type ImportStep =
  | { name: 'file' }
  | { name: 'columns'; draft: ImportDraft }
  | { name: 'review'; draft: ImportDraft; preview: ImportResult }
  | { name: 'done'; draft: ImportDraft; result: ImportResult };

/** Going back returns to the step before, until the import is done. */
export function useImportSteps() {
  const [step, setStep] = useState<ImportStep>({ name: 'file' });
  useInterceptBack(step.name === 'columns' || step.name === 'review', () =>
    setStep(step.name === 'review' ? { name: 'columns', draft: step.draft } : { name: 'file' }),
  );
  return [step, setStep] as const;
}

// These say how to mend the file, so they stay on the screen instead of passing in a toast.
const fileRefusals = Object.keys(importErrors) as ErrorCode[];

const describeFileRefusal = (error: unknown) =>
  fileRefusals.some((code) => isRefusedWith(error, code)) ? describeFailure(error) : undefined;

function toForm(file: PickedFile, options: { mapping: ColumnMapping; programId?: string; dryRun: boolean }) {
  const form = file.toForm();
  form.append('mapping', JSON.stringify(options.mapping));
  form.append('dryRun', String(options.dryRun));
  if (options.programId) form.append('programId', options.programId);
  return form;
}

export function useImportFile(kind: ImportKind, onRead: (draft: ImportDraft) => void) {
  const { t } = useTranslation();
  const { documents } = useDevice();
  const { send, progress } = useUpload();
  const [pickingProblem, setPickingProblem] = useState<string>();
  const reading = useMutation({
    mutationFn: (file: PickedFile) => send<ImportColumns>(`/imports/${kind}/columns`, file.toForm()),
    meta: { handles: fileRefusals },
    onSuccess: (columns, file) => onRead({ ...columns, kind, file }),
  });

  async function pick() {
    const file = await documents.pickSpreadsheet().catch(() => 'unreadable' as const);
    if (file === 'cancelled') return;
    if (file === 'unreadable') return setPickingProblem(t('importing.pickFailed'));
    if (file.size > importLimits.bytes) return setPickingProblem(t('errors.import_too_large'));
    setPickingProblem(undefined);
    reading.mutate(file);
  }

  return {
    pick,
    progress,
    isPending: reading.isPending,
    problem: pickingProblem ?? describeFileRefusal(reading.error),
  };
}

export function useImportPreview(onReady: (draft: ImportDraft, preview: ImportResult) => void) {
  const { send, progress } = useUpload();
  const { mutate, isPending, error } = useMutation({
    mutationFn: (draft: ImportDraft) =>
      send<ImportResult>(`/imports/${draft.kind}`, toForm(draft.file, { ...draft, dryRun: true })),
    meta: { handles: fileRefusals },
  });
  // Given here, it isn't called once the person has gone back.
  const request = (draft: ImportDraft) => mutate(draft, { onSuccess: (preview) => onReady(draft, preview) });
  return { request, progress, isPending, problem: describeFileRefusal(error) };
}

export function useConfirmImport(draft: ImportDraft, onDone: (result: ImportResult) => void) {
  const { send, progress } = useUpload();
  // One key for each review, so a retry after a lost answer reports what the first attempt did.
  const [key] = useState(() => randomUUID());
  const { mutate, isPending } = useAction(async () => {
    const form = toForm(draft.file, { ...draft, dryRun: false });
    onDone(await send<ImportResult>(`/imports/${draft.kind}`, form, key));
    haptics.success();
  });
  return { start: mutate, progress, isPending };
}
