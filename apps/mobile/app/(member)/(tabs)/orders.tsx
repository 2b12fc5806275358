import { useTranslation } from 'react-i18next';
import { NoBranch } from '../../../src/components/branches/NoBranch';
import { OrderBoard } from '../../../src/components/orders/OrderBoard';
import { useCurrentBranch } from '../../../src/hooks/membership';

export default function OrdersScreen() {
  const { t } = useTranslation();
  const branch = useCurrentBranch();
  return branch ? <OrderBoard branch={branch} /> : <NoBranch isTab title={t('orders.title')} />;
}
