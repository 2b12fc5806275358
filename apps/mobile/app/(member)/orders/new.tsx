import { useTranslation } from 'react-i18next';
import { OrderEditor } from '../../../src/components/basket/OrderEditor';
import { NoBranch } from '../../../src/components/branches/NoBranch';
import { useCurrentBranch } from '../../../src/hooks/membership';

export default function NewOrderScreen() {
  const { t } = useTranslation();
  const branch = useCurrentBranch();
  return branch ? <OrderEditor branchId={branch.id} /> : <NoBranch title={t('orders.add')} />;
}
