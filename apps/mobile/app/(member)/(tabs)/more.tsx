import { useTranslation } from 'react-i18next';
import { AccountRows } from '../../../src/components/account/AccountRows';
import { Destinations } from '../../../src/components/navigation/Destinations';
import { Screen, ScrollBody } from '../../../src/components/ui';

export default function MoreScreen() {
  const { t } = useTranslation();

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
            {
              label: t('business.title'),
              icon: 'storefront-outline',
              href: '/business',
              permission: 'business.manage',
            },
            {
              label: t('common.branches'),
              icon: 'location-outline',
              href: '/branches',
              permission: 'branches.manage',
            },
            { label: t('team.title'), icon: 'people-outline', href: '/team', permission: 'team.manage' },
            {
              label: t('activity.title'),
              icon: 'time-outline',
              href: '/activity',
              permission: 'activity.view',
            },
            {
              label: t('subscription.title'),
              icon: 'wallet-outline',
              href: '/subscription',
              permission: 'subscription.view',
            },
          ]}
        />
        <AccountRows />
      </ScrollBody>
    </Screen>
  );
}
