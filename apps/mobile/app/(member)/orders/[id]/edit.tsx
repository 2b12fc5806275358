import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { OrderEditor } from '../../../../src/components/basket/OrderEditor';
import { QueryScreen } from '../../../../src/components/ui';
import { useOrder } from '../../../../src/hooks/orders';

export default function EditOrderScreen() {
  const { t } = useTranslation();
  const query = useOrder(useLocalSearchParams<{ id: string }>().id);
  return (
    <QueryScreen title={t('orders.edit')} query={query}>
      {(order) => <OrderEditor branchId={order.branchId} order={order} />}
    </QueryScreen>
  );
}
