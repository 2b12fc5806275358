import { useTranslation } from 'react-i18next';
import { announceProblem } from '../../lib/announcements';
import { useDevice } from '../../lib/device';
import { IconButton } from '../ui';

export function CallButton({ phone }: { phone: string }) {
  const { t } = useTranslation();
  const { call } = useDevice();
  return (
    <IconButton
      icon="call-outline"
      label={t('common.call')}
      onPress={() => call(phone).catch(() => announceProblem(t('common.callFailed')))}
    />
  );
}
