import type { Campaign } from '@mohur/contract';
import { useTranslation } from 'react-i18next';
import { useDeleteCampaign, useSaveCampaign } from '../../hooks/campaigns';
import { announceProblem, announceSuccess } from '../../lib/announcements';
import { goBack } from '../../lib/navigation';
import { Button, ConfirmButton } from '../ui';

export function PublishButton({ campaign }: { campaign: Campaign }) {
  const { t } = useTranslation();
  const save = useSaveCampaign(campaign.id);

  function publish() {
    if (Date.parse(campaign.endAt) <= Date.now()) return announceProblem(t('errors.campaign_end_passed'));
    save.mutate({ status: 'active' }, { onSuccess: () => announceSuccess(t('campaigns.published')) });
  }
  return <Button fill label={t('campaigns.publish')} busy={save.isPending} onPress={publish} />;
}

export function EndButton({ campaign }: { campaign: Campaign }) {
  const { t } = useTranslation();
  const save = useSaveCampaign(campaign.id);
  return (
    <ConfirmButton
      variant="danger"
      label={t('campaigns.endEarly')}
      busy={save.isPending}
      question={{
        title: t('campaigns.endTitle'),
        message: t('campaigns.endMessage'),
        action: t('campaigns.endNow'),
        dismissal: t('campaigns.keepRunning'),
        destructive: true,
      }}
      onAgreed={() =>
        save.mutate({ status: 'ended' }, { onSuccess: () => announceSuccess(t('campaigns.ended')) })
      }
    />
  );
}

export function DeleteButton({ campaign }: { campaign: Campaign }) {
  const { t } = useTranslation();
  const remove = useDeleteCampaign(campaign.id);

  function onSuccess() {
    announceSuccess(t('campaigns.deleted'));
    goBack();
  }
  return (
    <ConfirmButton
      variant="danger"
      label={t('campaigns.delete')}
      busy={remove.isPending}
      question={{
        title: t('campaigns.deleteTitle'),
        message: t('campaigns.deleteMessage'),
        action: t('common.delete'),
        destructive: true,
      }}
      onAgreed={() => remove.mutate(undefined, { onSuccess })}
    />
  );
}
