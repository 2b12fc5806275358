import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { CardDetail } from '../../../../src/components/cards/CardDetail';
import { QueryScreen } from '../../../../src/components/ui';
import { useCard } from '../../../../src/hooks/cards';

export default function CardScreen() {
  const { t } = useTranslation();
  const query = useCard(useLocalSearchParams<{ id: string }>().id);

  return (
    <QueryScreen title={t('scan.customer')} query={query}>
      {(card) => <CardDetail card={card} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}
