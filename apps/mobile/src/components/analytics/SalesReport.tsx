import type { AnalyticsQuery, SalesAnalytics } from '@mohur/contract';
import { useTranslation } from 'react-i18next';
import { useSalesAnalytics } from '../../hooks/analytics';
import { useLocalize, useMoney } from '../../hooks/wording';
import { Caption, EmptyState, Notice, Panel, QueryView, ScrollBody, Section } from '../ui';
import { BusiestHours } from './BusiestHours';
import { ShareBars } from './ShareBars';

function BestSellers({ products }: Pick<SalesAnalytics, 'products'>) {
  const { t } = useTranslation();
  const localize = useLocalize();
  const money = useMoney();
  const shares = products.map(({ productId, name, quantity, revenue }) => ({
    key: productId,
    label: localize(name),
    detail: money(revenue),
    value: quantity,
  }));

  return (
    <Section title={t('analytics.bestSellers')}>
      {shares.length === 0 ? (
        <Notice message={t('analytics.noSales')} />
      ) : (
        <Panel>
          <Caption>{t('analytics.bestSellersHint')}</Caption>
          <ShareBars shares={shares} />
        </Panel>
      )}
    </Section>
  );
}

export function SalesReport({ filters }: { filters: AnalyticsQuery }) {
  const { t } = useTranslation();
  const query = useSalesAnalytics(filters);
  return (
    <ScrollBody onRefresh={query.refetch}>
      <QueryView query={query}>
        {({ hours, products }) =>
          hours.every(({ orders, stamps }) => orders + stamps === 0) ? (
            <EmptyState
              icon="receipt-outline"
              title={t('analytics.nothingInPeriod')}
              message={t('analytics.noTrade')}
            />
          ) : (
            <>
              <BusiestHours hours={hours} />
              <BestSellers products={products} />
            </>
          )
        }
      </QueryView>
    </ScrollBody>
  );
}
