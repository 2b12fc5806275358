import { isOrderOpen, orderStatuses, type BranchSummary, type OrderStatus } from '@mohur/contract';
import { useKeepAwake } from 'expo-keep-awake';
import { router, useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useOrdering } from '../../hooks/ordering';
import { useOrderCounts, useOrders } from '../../hooks/orders';
import { BranchPicker } from '../branches/BranchPicker';
import { OrderingStatus } from '../ordering/OrderingStatus';
import { Button, Caption, ChipTabs, EmptyState, PagedList, Screen } from '../ui';
import { OrderRow } from './OrderRow';
import { statusIcons } from './OrderTags';

function KeepAwake() {
  useKeepAwake('orders', { suppressDeactivateWarnings: true });
  return null;
}

interface Props {
  branch: BranchSummary;
  status: OrderStatus;
  onChooseStatus: (status: OrderStatus) => void;
}

export function OrderBoard({ branch, status, onChooseStatus }: Props) {
  const { t } = useTranslation();
  const isInView = useIsFocused();
  const orders = useOrders(branch.id, status);
  const counts = useOrderCounts(branch.id);
  const ordering = useOrdering(branch.id);
  const tabs = orderStatuses.map((value) => ({
    value,
    label: t(`orders.statuses.${value}`),
    count: counts.data?.[value],
  }));

  function renderHeader() {
    if (status === 'new') return ordering && <OrderingStatus branch={branch} ordering={ordering} />;
    if (isOrderOpen(status) || !counts.data || !orders.data?.length) return null;
    return <Caption>{t('orders.countToday', { today: counts.data[status] })}</Caption>;
  }

  return (
    <Screen
      isTab
      title={t('orders.title')}
      action={<BranchPicker />}
      toolbar={<ChipTabs choices={tabs} value={status} onChange={onChooseStatus} />}
      footer={
        <Button
          compact
          variant="secondary"
          icon="add"
          label={t('orders.add')}
          onPress={() => router.push('/orders/new')}
        />
      }
    >
      {isInView && <KeepAwake />}
      <PagedList
        key={`${branch.id} ${status}`}
        query={{ ...orders, refetch: () => Promise.all([orders.refetch(), counts.refetch()]) }}
        header={renderHeader()}
        renderItem={(order) => <OrderRow order={order} />}
        empty={
          <EmptyState
            icon={statusIcons[status]}
            title={t(`orders.emptyTitles.${status}`)}
            message={t(`orders.emptyMessages.${status}`)}
          />
        }
      />
    </Screen>
  );
}
