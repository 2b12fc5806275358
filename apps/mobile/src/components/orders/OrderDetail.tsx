import { canEditOrder, isOrderOpen, type Order } from '@mohur/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatTableLabel, formatTime } from '../../lib/format';
import { CallButton } from '../customers/CallButton';
import { CustomerLine } from '../customers/CustomerLine';
import { Button, IconButton, Inline, Notice, Panel, Screen, ScrollBody } from '../ui';
import { AddStampButton } from './AddStampButton';
import { AdvanceButton } from './AdvanceButton';
import { CancelSheet } from './CancelSheet';
import { OrderHistory } from './OrderHistory';
import { OrderLines } from './OrderLines';
import { SourceTag, OrderStatusTag } from './OrderTags';
import { OrderTime } from './OrderTime';

function mainActionFor(order: Order) {
  if (isOrderOpen(order.status)) return <AdvanceButton order={order} />;
  return order.status === 'done' && order.loyalty && <AddStampButton order={order} {...order.loyalty} />;
}

export function OrderDetail({ order, onRefresh }: { order: Order; onRefresh: () => Promise<unknown> }) {
  const { t } = useTranslation();
  const [isCancelling, setIsCancelling] = useState(false);
  const { status, customer, localExpectedReadyAt } = order;
  const edit = () => router.push(`/orders/${order.id}/edit`);

  return (
    <Screen
      title={t('orders.numbered', { number: order.number })}
      subtitle={formatTableLabel(order.tableLabel) ?? undefined}
      action={
        canEditOrder(status) && <IconButton icon="create-outline" label={t('orders.edit')} onPress={edit} />
      }
      footer={mainActionFor(order)}
    >
      <ScrollBody onRefresh={onRefresh}>
        <Inline gap="small" wrap>
          <OrderStatusTag status={status} />
          <SourceTag source={order.source} />
          <OrderTime order={order} />
        </Inline>
        {order.cancelReason ? (
          <Notice tone="danger" icon="close-circle-outline" message={order.cancelReason} />
        ) : null}
        {canEditOrder(status) && localExpectedReadyAt ? (
          <Notice
            icon="alarm-outline"
            message={t('orders.promised', { time: formatTime(localExpectedReadyAt) })}
          />
        ) : null}
        <OrderLines order={order} />
        {customer && (
          <Panel>
            <CustomerLine
              customer={customer}
              trailing={customer.phone ? <CallButton phone={customer.phone} /> : null}
            />
          </Panel>
        )}
        <OrderHistory events={order.history} />
        {isOrderOpen(status) && (
          <Button variant="danger" label={t('orders.cancel')} onPress={() => setIsCancelling(true)} />
        )}
      </ScrollBody>
      <CancelSheet
        order={order}
        isOpen={isCancelling && isOrderOpen(status)}
        onClose={() => setIsCancelling(false)}
      />
    </Screen>
  );
}
