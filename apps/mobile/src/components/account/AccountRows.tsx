import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { signOut } from '../../hooks/auth';
import { useMembership } from '../../hooks/membership';
import { confirm } from '../../stores/confirmation';
import { Row, RowGroup } from '../ui';

export function AccountRows() {
  const { t } = useTranslation();
  const { staff } = useMembership();

  async function askAndSignOut() {
    const agreed = await confirm({
      title: t('auth.signOutTitle'),
      message: t('auth.signOutMessage'),
      action: t('auth.signOutAction'),
      destructive: true,
    });
    if (agreed) await signOut();
  }

  return (
    <RowGroup title={t('navigation.account')}>
      <Row
        icon="person-outline"
        label={staff.displayName}
        detail={t('account.summary')}
        onPress={() => router.navigate('/account')}
      />
      <Row icon="log-out-outline" tone="danger" label={t('auth.signOut')} onPress={askAndSignOut} />
    </RowGroup>
  );
}
