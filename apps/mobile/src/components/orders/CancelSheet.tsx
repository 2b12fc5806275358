import { orderLimits, type Order } from '@mohur/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoveOrder } from '../../hooks/orders';
import { LabelledTextBox } from '../forms';
import { Button, ChipGroup, Sheet } from '../ui';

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
  const suggestions: string[] = usualReasons.map((usual) => t(`orders.reasons.${usual}`));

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
      <LabelledTextBox
        label={t('orders.reason')}
        hint={t(order.customer ? 'orders.reasonIsShown' : 'orders.cancelIsFinal')}

        value={reason}
        onChangeText={setReason}
        maxLength={orderLimits.reason}
      />
      <ChipGroup
        choices={suggestions.map((label) => ({ value: label, label }))}
        value={reason}
        onChange={setReason}
      />
    </Sheet>
  );
}
