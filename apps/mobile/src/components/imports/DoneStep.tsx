import type { ImportKind, ImportResult } from '@mohur/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../lib/format';
import { Button, EmptyState, Screen, Section } from '../ui';
import { OutcomeList } from './OutcomeList';

const destinations = { menu: '/menu', customers: '/cards' } as const;

interface Props {
  kind: ImportKind;
  result: ImportResult;
  onRestart: () => void;
}

export function DoneStep({ kind, result, onRestart }: Props) {
  const { t } = useTranslation();
  const counts = { created: formatNumber(result.created), updated: formatNumber(result.updated) };

  return (
    <Screen
      title={t('importing.title')}
      footer={
        <>
          <Button label={t(`importing.open.${kind}`)} onPress={() => router.replace(destinations[kind])} />
          <Button label={t('importing.another')} variant="quiet" onPress={onRestart} />
        </>
      }
    >
      <OutcomeList result={result} outcome="skipped">
        <EmptyState
          icon="checkmark"
          tone="success"
          title={t(`importing.done.${kind}`)}
          message={t('importing.doneCounts', counts)}
        />
        {result.skipped.length > 0 && <Section title={t('importing.skippedRows')} />}
      </OutcomeList>
    </Screen>
  );
}
