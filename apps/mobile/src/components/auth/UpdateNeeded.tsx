import { useTranslation } from 'react-i18next';
import { announceProblem } from '../../lib/announcements';
import { useDevice } from '../../lib/device';
import { useConnection } from '../../stores/offline';
import { Button, EmptyState } from '../ui';
import { Welcome } from './Welcome';

export function UpdateNeeded() {
  const { t } = useTranslation();
  const { openAppStore } = useDevice();
  const openStore = () => openAppStore().catch(() => announceProblem(t('update.storeFailed')));

  return (
    <Welcome>
      <EmptyState
        icon="arrow-up-circle-outline"
        title={t('update.title')}
        message={t('update.message')}
        action={{ label: t('update.action'), onPress: openStore }}
      />
      <Button
        compact
        variant="quiet"
        label={t('update.checkAgain')}
        onPress={() => useConnection.setState({ isAppOutdated: false })}
      />
    </Welcome>
  );
}
