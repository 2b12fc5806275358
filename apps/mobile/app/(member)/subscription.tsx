import { useTranslation } from 'react-i18next';
import { withPermission } from '../../src/components/navigation/withPermission';
import { SubscriptionSummary } from '../../src/components/subscription/SubscriptionSummary';
import { EmptyState, QueryView, Screen, ScrollBody } from '../../src/components/ui';
import { useSubscription } from '../../src/hooks/subscription';

function SubscriptionScreen() {
  const { t } = useTranslation();
  const query = useSubscription();

  return (
    <Screen title={t('subscription.title')}>
      <ScrollBody onRefresh={query.refetch}>
        <QueryView query={query}>
          {(subscription) =>
            subscription ? (
              <SubscriptionSummary subscription={subscription} />
            ) : (
              <EmptyState
                icon="wallet-outline"
                title={t('subscription.noneTitle')}
                message={t('subscription.noneMessage')}
              />
            )
          }
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}

export default withPermission('subscription.view', SubscriptionScreen);
