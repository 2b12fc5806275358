import { absenceDays, type AnalyticsQuery, type CustomerAnalytics } from '@mohur/contract';
import { useTranslation } from 'react-i18next';
import { useCustomerAnalytics } from '../../hooks/analytics';
import { Button, Caption, EmptyState, Panel, QueryView, ScrollBody, Section, Text } from '../ui';
import { countLook } from './figures';
import { ShareBars } from './ShareBars';
import { TrendPanel } from './TrendPanel';
import { openWinBackCampaign } from './win-back';

const recencies = [
  { key: 'active', color: 'success' },
  { key: 'atRisk', color: 'secondary' },
  { key: 'inactive', color: 'danger' },
] as const;

const funnelSteps = [
  { key: 'joined', color: 'navy' },
  { key: 'completed', color: 'gold' },
  { key: 'redeemed', color: 'gold' },
] as const;

// Regulars all come back in the first few days, so day by day this would always look like a decline.
function runningTotals(series: CustomerAnalytics['returning']['series']) {
  let total = 0;
  return series.map(({ date, customers }) => {
    total += customers;
    return { date, value: total };
  });
}

function Recency({ recency, branchId }: Pick<CustomerAnalytics, 'recency'> & { branchId?: string }) {
  const { t } = useTranslation();
  const shares = recencies.map(({ key, color }) => ({
    key,
    color,
    label: t(`analytics.recency.${key}`),
    detail: t(`analytics.recencyHints.${key}`, absenceDays),
    value: recency[key],
  }));
  return (
    <Section title={t('analytics.recencyTitle')}>
      <Panel>
        <ShareBars shares={shares} />
      </Panel>
      {recency.inactive > 0 && (
        <Button
          variant="secondary"
          icon="megaphone-outline"
          label={t('analytics.winBack')}
          onPress={() => openWinBackCampaign(absenceDays.inactive, branchId)}
        />
      )}
    </Section>
  );
}

function ProgramFunnels({ programs }: Pick<CustomerAnalytics, 'programs'>) {
  const { t } = useTranslation();
  if (programs.length === 0) return null;
  return (
    <Section title={t('analytics.programs')}>
      <Caption>{t('analytics.programsHint')}</Caption>
      {programs.map((program) => (
        <Panel key={program.programId}>
          <Text variant="strong" role="heading">
            {program.name}
          </Text>
          <ShareBars
            shares={funnelSteps.map((step) => ({
              ...step,
              label: t(`analytics.funnel.${step.key}`),
              value: program[step.key],
            }))}
          />
        </Panel>
      ))}
    </Section>
  );
}

export function CustomersReport({ filters }: { filters: AnalyticsQuery }) {
  const { t } = useTranslation();
  const query = useCustomerAnalytics(filters);
  return (
    <ScrollBody onRefresh={query.refetch}>
      <QueryView query={query}>
        {({ returning, recency, programs }) =>
          Object.values(recency).every((count) => count === 0) ? (
            <EmptyState
              icon="people-outline"
              title={t('cards.noCustomers')}
              message={t('analytics.noCustomers')}
            />
          ) : (
            <>
              <TrendPanel
                key={`${filters.days} ${filters.branchId}`}
                name="returningCustomers"
                look={countLook}
                total={returning.total}
                previous={returning.previous}
                days={runningTotals(returning.series)}
                note={t('analytics.runningTotal')}
              />
              <Recency recency={recency} branchId={filters.branchId} />
              <ProgramFunnels programs={programs} />
            </>
          )
        }
      </QueryView>
    </ScrollBody>
  );
}
