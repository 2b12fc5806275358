import type { OrderSource, OrderStatus } from '@mohur/contract';
import { useTranslation } from 'react-i18next';
import { Tag } from '../ui';

export const statusIcons = {
  new: 'receipt-outline',
  in_progress: 'flame-outline',
  ready: 'bag-check-outline',
  done: 'checkmark-done',
  cancelled: 'close-circle-outline',
} as const;

const statusTones = {
  new: 'strong',
  in_progress: 'strong',
  ready: 'success',
  done: 'success',
  cancelled: 'danger',
} as const;

export function OrderStatusTag({ status }: { status: OrderStatus }) {
  const { t } = useTranslation();
  return <Tag label={t(`orders.statuses.${status}`)} icon={statusIcons[status]} tone={statusTones[status]} />;
}

export function SourceTag({ source }: { source: OrderSource }) {
  const { t } = useTranslation();
  const label = t(`orders.sources.${source}`);
  if (source === 'online') return <Tag label={label} icon="phone-portrait-outline" tone="success" />;
  return <Tag label={label} icon="storefront-outline" />;
}
