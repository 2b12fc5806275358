import type { Reward } from '@mohur/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Section } from '../ui';
import { RedeemButton } from './RedeemButton';
import { RewardTicket } from './RewardTicket';

/** Every available reward and the latest past one, which answers "didn't I have a free coffee?". */
export function CardRewards({ rewards }: { rewards: Reward[] }) {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  if (rewards.length === 0) return null;

  const availableCount = rewards.filter((reward) => reward.status === 'available').length;
  const shown = showsAll ? rewards : rewards.slice(0, availableCount + 1);

  return (
    <Section title={t('rewards.title')}>
      {shown.map((reward) => (
        <RewardTicket key={reward.id} reward={reward}>
          {reward.status === 'available' && <RedeemButton reward={reward} />}
        </RewardTicket>
      ))}
      {shown.length < rewards.length && (
        <Button
          compact
          variant="quiet"
          icon="chevron-down"
          label={t('rewards.showEarlier', { count: rewards.length - shown.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Section>
  );
}
