import type { ImportResult } from '@mohur/contract';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../lib/format';
import { Figure, FigureGrid, Notice } from '../ui';

export function OutcomeFigures({ result }: { result: ImportResult }) {
  const { t } = useTranslation();
  const { created, updated, unchanged, skipped, openingStamps = 0, rewards = 0 } = result;
  const stampCounts = { stamps: formatNumber(openingStamps), rewards: formatNumber(rewards) };

  return (
    <>
      <FigureGrid>
        <Figure
          label={t('importing.outcomes.created')}
          value={formatNumber(created)}
          icon="add"
          tone="success"
        />
        <Figure label={t('importing.outcomes.updated')} value={formatNumber(updated)} icon="create-outline" />
        <Figure label={t('importing.outcomes.unchanged')} value={formatNumber(unchanged)} icon="checkmark" />
        <Figure
          label={t('importing.outcomes.skipped')}
          value={formatNumber(skipped.length)}
          icon="alert-circle-outline"
          tone={skipped.length > 0 ? 'danger' : 'neutral'}
        />
      </FigureGrid>
      {openingStamps > 0 && (
        <Notice tone="gold" icon="ribbon-outline" message={t('importing.openingStamps', stampCounts)} />
      )}
    </>
  );
}
