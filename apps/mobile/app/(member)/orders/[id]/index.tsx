import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { OrderDetail } from '../../../../src/components/orders/OrderDetail';
import { QueryScreen } from '../../../../src/components/ui';
import { useOrder } from '../../../../src/hooks/orders';

export default function OrderScreen() {
  const { t } = useTranslation();
  const query = useOrder(useLocalSearchParams<{ id: string }>().id);
  return (
    <QueryScreen title={t('orders.one')} query={query}>
      {(order) => <OrderDetail order={order} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}
