import { answerWithinMinutes, isOrderOpen, type ListedOrder } from '@mohur/contract';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/now';
import { formatDateTime } from '../../lib/format';
import { Caption, Tag } from '../ui';

function isLate({ status, createdAt, expectedReadyAt }: ListedOrder, now: number) {
  if (status === 'new') return differenceInMinutes(now, createdAt) >= answerWithinMinutes;
  return status === 'in_progress' && expectedReadyAt !== null && now > Date.parse(expectedReadyAt);
}

function WaitingTime({ order }: { order: ListedOrder }) {
  const { t } = useTranslation();
  const now = useNow();
  const minutes = differenceInMinutes(now, order.createdAt);

  function describeWait() {
    if (minutes < 1) return t('orders.justNow');
    return minutes < 120
      ? t('orders.minutes', { minutes })
      : t('orders.hours', { hours: Math.floor(minutes / 60) });
  }

  if (isLate(order, now)) return <Tag label={describeWait()} icon="alert-circle" tone="danger" />;
  return <Tag label={describeWait()} icon="time-outline" />;
}

/** How long an open order has waited, or when a past one was placed. */
export function OrderTime({ order }: { order: ListedOrder }) {
  return isOrderOpen(order.status) ? (
    <WaitingTime order={order} />
  ) : (
    <Caption>{formatDateTime(order.localCreatedAt)}</Caption>
  );
}
