import { useTranslation } from 'react-i18next';
import { Destinations } from './Destinations';

export function CustomerDestinations() {
  const { t } = useTranslation();
  return (
    <Destinations
      title={t('navigation.customers')}
      rows={[
        { label: t('cards.title'), icon: 'card-outline', href: '/cards', permission: 'cards.serve' },
        { label: t('rewards.title'), icon: 'gift-outline', href: '/rewards', permission: 'cards.serve' },
        {
          label: t('groups.title'),
          icon: 'people-circle-outline',
          href: '/groups',
          permission: 'groups.manage',
        },
      ]}
    />
  );
}

export function GrowthDestinations() {
  const { t } = useTranslation();
  return (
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
          label: t('campaigns.title'),
          icon: 'megaphone-outline',
          href: '/campaigns',
          permission: 'campaigns.manage',
        },
        {
          label: t('feedback.title'),
          icon: 'chatbubbles-outline',
          href: '/feedback',
          permission: 'feedback.view',
        },
        {
          label: t('feedbackForms.title'),
          icon: 'document-text-outline',
          href: '/feedback/forms',
          permission: 'forms.manage',
        },
        {
          label: t('analytics.title'),
          icon: 'stats-chart-outline',
          href: '/analytics',
          permission: 'analytics.view',
        },
      ]}
    />
  );
}

export function BusinessDestinations() {
  const { t } = useTranslation();
  return (
    <Destinations
      title={t('navigation.business')}
      rows={[
        { label: t('menu.title'), icon: 'restaurant-outline', href: '/menu', permission: 'menu.view' },
        {
          label: t('resources.title'),
          icon: 'grid-outline',
          href: '/resources',
          permission: 'resources.manage',
        },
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
          label: t('importing.title'),
          icon: 'cloud-upload-outline',
          href: '/imports',
          permission: 'imports.run',
        },
        {
          label: t('exporting.title'),
          icon: 'download-outline',
          href: '/exports',
          permission: 'exports.run',
        },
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
  );
}
