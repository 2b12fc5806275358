import { useTranslation } from 'react-i18next';
import { useSession } from '../../stores/session';
import { EmptyState } from '../ui';
import { Welcome } from './Welcome';

export function NoActiveBusiness() {
  const { t } = useTranslation();
  return (
    <Welcome>
      <EmptyState
        icon="storefront-outline"
        title={t('auth.noBusinessTitle')}
        message={t('auth.noBusinessMessage')}
        action={{
          label: t('auth.backToSignIn'),
          onPress: () => useSession.setState({ status: 'signedOut' }),
        }}
      />
    </Welcome>
  );
}
