import { useTranslation } from 'react-i18next';
import { LanguageChips } from '../../../src/components/account/LanguageChips';
import { Destinations } from '../../../src/components/navigation/Destinations';
import { Row, RowGroup, Screen, ScrollBody } from '../../../src/components/ui';
import { signOut } from '../../../src/hooks/auth';
import { useMembership } from '../../../src/hooks/membership';
import { dotted } from '../../../src/lib/format';
import { confirm } from '../../../src/stores/confirmation';

export default function MoreScreen() {
  const { t } = useTranslation();
  const { staff, role } = useMembership();

  async function askAndSignOut() {
    const question = {
      title: t('auth.signOutTitle'),
      message: t('auth.signOutMessage'),
      action: t('auth.signOutAction'),
    };
    if (await confirm({ ...question, destructive: true })) await signOut();
  }

  return (
    <Screen isTab title={t('navigation.more')}>
      <ScrollBody>
        <Destinations
          title={t('navigation.customers')}
          rows={[
            { label: t('cards.title'), icon: 'card-outline', href: '/cards', permission: 'cards.serve' },
            { label: t('rewards.title'), icon: 'gift-outline', href: '/rewards', permission: 'cards.serve' },
          ]}
        />
        <Destinations
          title={t('navigation.grow')}
          rows={[
            {
              label: t('programs.title'),
              icon: 'ribbon-outline',
              href: '/programs',
              permission: 'programs.manage',
            },
            {
              label: t('feedback.title'),
              icon: 'chatbubbles-outline',
              href: '/feedback',
              permission: 'feedback.view',
            },
          ]}
        />
        <Destinations
          title={t('navigation.business')}
          rows={[
            { label: t('menu.title'), icon: 'restaurant-outline', href: '/menu', permission: 'menu.view' },
          ]}
        />
        <RowGroup title={t('navigation.account')}>
          <Row
            icon="person-outline"
            label={staff.displayName}
            detail={dotted(t(`common.roles.${role}`), staff.email)}
          />
          <Row icon="log-out-outline" tone="danger" label={t('auth.signOut')} onPress={askAndSignOut} />
        </RowGroup>
        <LanguageChips />
      </ScrollBody>
    </Screen>
  );
}
