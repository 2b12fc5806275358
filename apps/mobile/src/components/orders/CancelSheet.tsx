import { orderLimits, type Order } from '@mohur/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoveOrder } from '../../hooks/orders';
import { Field } from '../forms';
import { Button, Chip, Inline, Sheet, TextBox } from '../ui';

const usualReasons = ['customer', 'soldOut', 'busy', 'mistake'] as const;

export function CancelSheet({
  order,
  isOpen,
  onClose,
}: {
  order: Order;
  isOpen: boolean;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const [reason, setReason] = useState('');
  const move = useMoveOrder(order);

  return (
    <Sheet
      title={t('orders.cancelTitle', { number: order.number })}
      isOpen={isOpen}
      onClose={onClose}
      footer={
        <Button
          variant="danger"
          label={t('orders.confirmCancel')}
          disabled={reason.trim() === ''}
          busy={move.isPending}
          onPress={() => move.mutate({ status: 'cancelled', reason })}
        />
      }
    >
      <Field
        label={t('orders.reason')}
        hint={t(order.customer ? 'orders.reasonIsShown' : 'orders.cancelIsFinal')}
      >
        <TextBox
          label={t('orders.reason')}
          value={reason}
          onChangeText={setReason}
          maxLength={orderLimits.reason}
        />
      </Field>
      <Inline gap="small" wrap role="radiogroup">
        {usualReasons.map((usual) => {
          const label = t(`orders.reasons.${usual}`);
          return (
            <Chip key={usual} label={label} selected={reason === label} onPress={() => setReason(label)} />
          );
        })}
      </Inline>
    </Sheet>
  );
}
