import type { ImportResult } from '@mohur/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmImport, type ImportDraft } from '../../hooks/imports';
import { dotted, formatNumber } from '../../lib/format';
import { useIsOffline } from '../../stores/offline';
import { Button, ChipTabs, Notice, Screen } from '../ui';
import { OutcomeFigures } from './OutcomeFigures';
import { OutcomeList, type Outcome } from './OutcomeList';
import { UploadProgress } from './UploadProgress';

const outcomes: Outcome[] = ['skipped', 'created', 'updated'];

interface Props {
  draft: ImportDraft;
  preview: ImportResult;
  onDone: (result: ImportResult) => void;
}

export function ReviewStep({ draft, preview, onDone }: Props) {
  const { t } = useTranslation();
  const { start, progress, isPending } = useConfirmImport(draft, onDone);
  const isOffline = useIsOffline();
  const counts = { ...preview, skipped: preview.skipped.length };
  const tabs = outcomes
    .filter((outcome) => counts[outcome] > 0)
    .map((value) => ({ value, label: t(`importing.outcomes.${value}`) }));
  const [shown, setShown] = useState(tabs[0]?.value ?? 'skipped');
  const count = preview.created + preview.updated;

  const footer =
    count === 0 ? (
      <Notice message={t('importing.nothingToImport')} />
    ) : (
      <>
        {isPending && <UploadProgress share={progress} afterwards={t('importing.saving')} />}
        <Button
          label={t(`importing.confirm.${draft.kind}`, { count, number: formatNumber(count) })}
          busy={isPending}
          disabled={isOffline}
          onPress={start}
        />
      </>
    );

  return (
    <Screen
      title={t('importing.reviewTitle')}
      subtitle={dotted(t('importing.step', { number: 3 }), draft.file.name)}
      footer={footer}
    >
      <OutcomeList result={preview} outcome={shown}>
        <OutcomeFigures result={preview} />
        <ChipTabs choices={tabs} value={shown} onChange={setShown} />
      </OutcomeList>
    </Screen>
  );
}
