import type { Campaign, CampaignResults } from '@mohur/contract';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../hooks/wording';
import { formatNumber } from '../../lib/format';
import { PushProgress } from '../pushes/PushProgress';
import { Figure, FigureGrid, Notice } from '../ui';

export function Results({ campaign, results }: { campaign: Campaign; results: CampaignResults }) {
  const { t } = useTranslation();
  const money = useMoney();
  const { type, status, pushSentAt } = campaign;
  const hasFigures = pushSentAt !== null || type !== 'offer';

  return (
    <>
      {hasFigures && (
        <FigureGrid>
          {pushSentAt ? (
            <>
              <Figure
                icon="notifications-outline"
                label={t('campaigns.reached')}
                value={formatNumber(results.deliveries.sent)}
              />
              <Figure
                icon="walk-outline"
                tone="success"
                label={t('campaigns.visited')}
                value={formatNumber(results.visited)}
              />
            </>
          ) : null}
          {type === 'bonus' && (
            <Figure
              icon="flash-outline"
              tone="gold"
              label={t('campaigns.bonusStamps')}
              value={formatNumber(results.bonusStamps)}
            />
          )}
          {type === 'discount' && (
            <Figure
              icon="pricetag-outline"
              label={t('campaigns.discountGiven', {
                count: results.discountedOrders,
                number: formatNumber(results.discountedOrders),
              })}
              value={money(results.discountGiven)}
            />
          )}
        </FigureGrid>
      )}
      {pushSentAt ? (
        <PushProgress sentAt={pushSentAt} counts={results.deliveries} />
      ) : (
        <Notice
          icon="notifications-outline"
          message={t(status === 'ended' ? 'pushes.neverSent' : 'pushes.notSentYet')}
        />
      )}
    </>
  );
}
