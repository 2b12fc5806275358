import { useTranslation } from 'react-i18next';
import { AccountRows } from '../../../src/components/account/AccountRows';
import {
  BusinessDestinations,
  CustomerDestinations,
  GrowthDestinations,
} from '../../../src/components/navigation/MoreDestinations';
import { Screen, ScrollBody } from '../../../src/components/ui';

export default function MoreScreen() {
  const { t } = useTranslation();

  return (
    <Screen isTab title={t('navigation.more')}>
      <ScrollBody>
        <CustomerDestinations />
        <GrowthDestinations />
        <BusinessDestinations />
        <AccountRows />
      </ScrollBody>
    </Screen>
  );
}
