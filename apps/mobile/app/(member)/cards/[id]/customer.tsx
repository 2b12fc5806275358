import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { CustomerForm } from '../../../../src/components/customers/CustomerForm';
import { QueryScreen } from '../../../../src/components/ui';
import { useCard } from '../../../../src/hooks/cards';

export default function CardHolderScreen() {
  const { t } = useTranslation();
  const query = useCard(useLocalSearchParams<{ id: string }>().id);

  return (
    <QueryScreen title={t('cards.customerDetails')} query={query}>
      {(card) => <CustomerForm customer={card.customer} />}
    </QueryScreen>
  );
}
