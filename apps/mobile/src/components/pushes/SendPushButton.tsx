import type { Campaign, PushResult } from '@mohur/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSendPush } from '../../hooks/campaigns';
import { announceSuccess } from '../../lib/announcements';
import { formatNumber } from '../../lib/format';
import { useIsOffline } from '../../stores/offline';
import { Button } from '../ui';
import { PushSheet } from './PushSheet';

export function SendPushButton({ campaign }: { campaign: Campaign }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);
  const send = useSendPush(campaign);
  const isSent = campaign.pushSentAt !== null || send.isSuccess;

  const onSuccess = ({ deliveries }: PushResult) =>
    announceSuccess(t('pushes.onItsWay', { count: deliveries, number: formatNumber(deliveries) }));

  return (
    <>
      <Button
        fill
        variant={campaign.status === 'draft' ? 'secondary' : 'primary'}
        icon={isSent ? 'checkmark' : 'notifications-outline'}
        label={t(isSent ? 'pushes.sent' : 'pushes.send')}
        disabled={isSent || isOffline}
        onPress={() => setIsConfirming(true)}
      />
      <PushSheet
        campaign={campaign}
        isOpen={isConfirming && !isSent}
        isSending={send.isPending}
        failure={send.error}
        onSend={() => send.mutate(undefined, { onSuccess })}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
