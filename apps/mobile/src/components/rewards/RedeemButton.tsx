import type { Reward } from '@mohur/contract';
import { useTranslation } from 'react-i18next';
import { useCurrentBranch } from '../../hooks/membership';
import { useRedeem } from '../../hooks/rewards';
import { announceSuccess } from '../../lib/announcements';
import { useIsOffline } from '../../stores/offline';
import { Button } from '../ui';

export function RedeemButton({ reward }: { reward: Reward }) {
  const { t } = useTranslation();
  const branch = useCurrentBranch();
  const isOffline = useIsOffline();
  const redeem = useRedeem(reward.id);
  if (!branch) return null;

  const onSuccess = () => announceSuccess(t('rewards.redeemed', { reward: reward.rewardText }));
  return (
    <Button
      compact
      variant="secondary"
      icon="gift-outline"
      label={t('rewards.redeem')}
      disabled={isOffline}
      busy={redeem.isPending}
      onPress={() => redeem.mutate(branch.id, { onSuccess })}
    />
  );
}
