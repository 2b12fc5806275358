import { useTranslation } from 'react-i18next';
import { Destinations } from '../navigation/Destinations';

export function Shortcuts() {
  const { t } = useTranslation();
  return (
    <Destinations
      title={t('home.shortcuts')}
      rows={[
        {
          label: t('home.newOrder'),
          icon: 'receipt-outline',
          href: '/orders/new',
          permission: 'orders.serve',
        },
        {
          label: t('home.newReservation'),
          icon: 'calendar-outline',
          href: '/reservations/new',
          permission: 'reservations.serve',
        },
        { label: t('cards.join'), icon: 'person-add-outline', href: '/cards/new', permission: 'cards.serve' },
        {
          label: t('home.findCustomer'),
          icon: 'search-outline',
          href: '/cards?focus=search',
          permission: 'cards.serve',
        },
      ]}
    />
  );
}
