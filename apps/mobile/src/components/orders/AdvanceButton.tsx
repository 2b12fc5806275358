import {
  isOrderOpen,
  nextOrderStatus,
  type ListedOrder,
  type OpenOrderStatus,
  type Order,
} from '@mohur/contract';
import { useTranslation } from 'react-i18next';
import { useMoveOrder } from '../../hooks/orders';
import { useIsOffline } from '../../stores/offline';
import { Button, type ButtonProps } from '../ui';

interface Props extends Pick<ButtonProps, 'compact' | 'fill'> {
  order: ListedOrder;
  onMoved?: (moved: Order) => void;
}

function StepButton({ order, from, onMoved, ...size }: Props & { from: OpenOrderStatus }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const move = useMoveOrder(order, onMoved);
  return (
    <Button
      {...size}
      label={t(`orders.advance.${from}`)}
      disabled={isOffline}
      busy={move.isPending || move.isSuccess}
      onPress={() => move.mutate({ status: nextOrderStatus[from] })}
    />
  );
}

/** Stays busy from the tap until the order is seen to have moved. */
export function AdvanceButton(props: Props) {
  const { id, status } = props.order;
  return isOrderOpen(status) && <StepButton key={`${id} ${status}`} from={status} {...props} />;
}
