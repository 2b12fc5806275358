import { missingColumn, type ImportResult } from '@mohur/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useImportPreview, type ImportDraft } from '../../hooks/imports';
import { dotted } from '../../lib/format';
import { useIsOffline } from '../../stores/offline';
import { Button, Notice, Screen, ScrollBody } from '../ui';
import { ColumnMatches } from './ColumnMatches';
import { ProgramChoice } from './ProgramChoice';
import { UploadProgress } from './UploadProgress';

interface Props {
  draft: ImportDraft;
  onPreview: (draft: ImportDraft, preview: ImportResult) => void;
}

export function ColumnsStep({ draft, onPreview }: Props) {
  const { t } = useTranslation();
  const [mapping, setMapping] = useState(draft.mapping);
  const [programId, setProgramId] = useState(draft.programId);
  const { request, progress, isPending, problem } = useImportPreview(onPreview);
  const isOffline = useIsOffline();
  const missing = missingColumn(draft.kind, mapping);

  return (
    <Screen
      title={t('importing.columnsTitle')}
      subtitle={dotted(t('importing.step', { number: 2 }), draft.file.name)}
      footer={
        <>
          {missing && <Notice message={t(`errors.${missing}`)} />}
          {problem && <Notice tone="danger" icon="alert-circle-outline" message={problem} />}
          {isPending && <UploadProgress share={progress} afterwards={t('importing.checking')} />}
          <Button
            label={t('importing.preview')}
            busy={isPending}
            disabled={isOffline || missing !== null}
            onPress={() => request({ ...draft, mapping, programId })}
          />
        </>
      }
    >
      <ScrollBody>
        {draft.kind === 'customers' && <ProgramChoice programId={programId} onChange={setProgramId} />}
        <ColumnMatches kind={draft.kind} columns={draft.columns} mapping={mapping} onChange={setMapping} />
      </ScrollBody>
    </Screen>
  );
}
