import { orderStatuses } from '@mohur/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { NoBranch } from '../../../src/components/branches/NoBranch';
import { OrderBoard } from '../../../src/components/orders/OrderBoard';
import { useCurrentBranch } from '../../../src/hooks/membership';

export default function OrdersScreen() {
  const { t } = useTranslation();
  const branch = useCurrentBranch();
  const params = useLocalSearchParams<{ status?: string }>();
  if (!branch) return <NoBranch isTab title={t('orders.title')} />;

  return (
    <OrderBoard
      branch={branch}
      status={orderStatuses.find((status) => status === params.status) ?? 'new'}
      onChooseStatus={(status) => router.setParams({ status })}
    />
  );
}
