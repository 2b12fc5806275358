import type { Order } from '@mohur/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useJoin } from '../../hooks/cards';
import { announceProblem } from '../../lib/announcements';
import { confirm } from '../../stores/confirmation';
import { Button } from '../ui';

interface Props {
  order: Order;
  programId: string;
  cardId: string | null;
}

const openCard = ({ id }: { id: string }) => router.push(`/cards/${id}`);

/** Opens the customer's card, where its history shows whether this visit has been stamped already. */
export function AddStampButton({ order: { customer, branchId }, programId, cardId }: Props) {
  const { t } = useTranslation();
  const join = useJoin();

  async function offerCard() {
    if (!customer?.phone) return announceProblem(t('orders.joinsInApp'));
    const { displayName, phone } = customer;
    const agreed = await confirm({
      title: t('orders.noCardTitle'),
      message: t('orders.noCardMessage', { name: displayName }),
      action: t('cards.create'),
    });
    if (agreed) join.mutate({ programId, branchId, displayName, phone }, { onSuccess: openCard });
  }

  return (
    <Button
      icon="ribbon-outline"
      label={t('orders.addStamp')}
      busy={join.isPending}
      onPress={cardId ? () => openCard({ id: cardId }) : offerCard}
    />
  );
}
