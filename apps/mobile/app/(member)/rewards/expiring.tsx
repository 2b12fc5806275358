import { expiryNoticeDays } from '@mohur/contract';
import { useTranslation } from 'react-i18next';
import { ExpiringRewardRow } from '../../../src/components/rewards/ExpiringRewardRow';
import { EmptyState, PagedList, Screen } from '../../../src/components/ui';
import { useReportBranch } from '../../../src/hooks/branch-choice';
import { useExpiringRewards } from '../../../src/hooks/rewards';

export default function ExpiringRewardsScreen() {
  const { t } = useTranslation();
  const branch = useReportBranch();
  const rewards = useExpiringRewards(branch?.id);

  return (
    <Screen title={t('rewards.expiring', { days: expiryNoticeDays })} subtitle={branch?.name}>
      <PagedList
        query={rewards}
        renderItem={(reward) => <ExpiringRewardRow reward={reward} />}
        empty={
          <EmptyState
            icon="gift-outline"
            tone="gold"
            title={t('rewards.noneExpiringTitle')}
            message={t('rewards.noneExpiringMessage', { days: expiryNoticeDays })}
          />
        }
      />
    </Screen>
  );
}
