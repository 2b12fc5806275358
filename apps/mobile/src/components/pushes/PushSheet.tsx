import type { Campaign, PushPreview } from '@mohur/contract';
import { useTranslation } from 'react-i18next';
import { usePushPreview } from '../../hooks/campaigns';
import { useMembership } from '../../hooks/membership';
import { refusalOf } from '../../lib/api/failures';
import { formatNumber } from '../../lib/format';
import { useIsOffline } from '../../stores/offline';
import { Caption, DeliberateButton, Notice, QueryView, Sheet } from '../ui';
import { LockScreen } from './LockScreen';

interface Props {
  campaign: Campaign;
  isOpen: boolean;
  isSending: boolean;
  failure: Error | null;
  onSend: () => void;
  onClose: () => void;
}

function obstacleIn({ messages, recipients }: PushPreview, defaultLanguage: string) {
  if (!messages.some(({ language }) => language === defaultLanguage)) return 'push_needs_text';
  return recipients === 0 ? 'push_no_recipients' : null;
}

export function PushSheet({ campaign, isOpen, isSending, failure, onSend, onClose }: Props) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { defaultLanguage } = useMembership().business;
  const preview = usePushPreview(campaign.id, isOpen);
  const obstacle = preview.data && obstacleIn(preview.data, defaultLanguage);
  const count = obstacle ? 0 : (preview.data?.recipients ?? 0);

  function advice() {
    if (obstacle)
      return <Notice tone="danger" icon="alert-circle-outline" message={t(`errors.${obstacle}`)} />;
    if (failure && !refusalOf(failure))
      return <Notice tone="danger" icon="help-circle-outline" message={t('pushes.unanswered')} />;
    if (isOffline) return <Notice icon="cloud-offline-outline" message={t('pushes.offline')} />;
    return (
      <Caption centered>
        {t(campaign.status === 'draft' ? 'pushes.publishesDraft' : 'pushes.onlyOnce')}
      </Caption>
    );
  }

  const footer = (
    <>
      {advice()}
      <DeliberateButton
        label={
          count > 0
            ? t('pushes.confirm', { count, number: formatNumber(count) })
            : t('pushes.confirmWithoutCount')
        }
        disabled={count === 0 || isOffline}
        busy={isSending}
        onPress={onSend}
      />
    </>
  );

  return (
    <Sheet title={t('pushes.confirmTitle')} isOpen={isOpen} onClose={onClose} footer={footer}>
      <QueryView query={preview}>
        {({ messages }) => messages.length > 0 && <LockScreen messages={messages} />}
      </QueryView>
    </Sheet>
  );
}
