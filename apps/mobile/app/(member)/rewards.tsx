import { rewardStatuses, type RewardStatus } from '@mohur/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RewardTicket } from '../../src/components/rewards/RewardTicket';
import { ChipTabs, EmptyState, PagedList, Screen, Touchable } from '../../src/components/ui';
import { useRewards } from '../../src/hooks/rewards';

export default function RewardsScreen() {
  const { t } = useTranslation();
  const [status, setStatus] = useState<RewardStatus>('available');
  const rewards = useRewards(status);
  const choices = rewardStatuses.map((value) => ({ value, label: t(`rewards.statuses.${value}`) }));

  return (
    <Screen
      title={t('rewards.title')}
      toolbar={<ChipTabs choices={choices} value={status} onChange={setStatus} />}
    >
      <PagedList
        key={status}
        query={rewards}
        renderItem={(reward) => (
          <Touchable onPress={() => router.push(`/cards/${reward.cardId}`)}>
            <RewardTicket reward={reward} holder={reward.customerName} />
          </Touchable>
        )}
        empty={
          <EmptyState
            icon="gift-outline"
            tone="gold"
            title={t(`rewards.emptyTitles.${status}`)}
            message={t('rewards.emptyMessage')}
            action={{ label: t('home.scan'), onPress: () => router.dismissTo('/scan') }}
          />
        }
      />
    </Screen>
  );
}
