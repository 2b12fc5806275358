import type { AnalyticsPeriod } from '@mohur/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnalytics } from '../../hooks/analytics';
import { Caption, QueryView, ScrollBody, Section } from '../ui';
import { BranchTable, type Sorting } from './BranchTable';

export function BranchesReport({ days }: { days: AnalyticsPeriod }) {
  const { t } = useTranslation();
  const query = useAnalytics({ days });
  const [sorting, setSorting] = useState<Sorting>({ by: 'stamps', order: 'highestFirst' });

  return (
    <ScrollBody onRefresh={query.refetch}>
      <QueryView query={query}>
        {({ branches }) => (
          <Section title={t('analytics.comparison')}>
            <Caption>{t('analytics.comparisonHint')}</Caption>
            <BranchTable branches={branches} sorting={sorting} onSort={setSorting} />
          </Section>
        )}
      </QueryView>
    </ScrollBody>
  );
}
