import { rewardStatuses } from '@mohur/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { RewardTicket } from '../../../src/components/rewards/RewardTicket';
import { ChipTabs, EmptyState, PagedList, Screen, Touchable } from '../../../src/components/ui';
import { useRewards } from '../../../src/hooks/rewards';
import { openTab } from '../../../src/lib/navigation';

export default function RewardsScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ status?: string }>();
  const status = rewardStatuses.find((each) => each === params.status) ?? 'available';
  const rewards = useRewards(status);
  const choices = rewardStatuses.map((value) => ({ value, label: t(`rewards.statuses.${value}`) }));

  return (
    <Screen
      title={t('rewards.title')}
      toolbar={
        <ChipTabs
          choices={choices}
          value={status}
          onChange={(chosen) => router.setParams({ status: chosen })}
        />
      }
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
            action={{ label: t('home.scan'), onPress: () => openTab('/scan') }}
          />
        }
      />
    </Screen>
  );
}
