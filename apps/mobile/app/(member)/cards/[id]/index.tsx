import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { CardDetail } from '../../../../src/components/cards/CardDetail';
import { QueryScreen } from '../../../../src/components/ui';
import { useCard, useCardHistory } from '../../../../src/hooks/cards';

export default function CardScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCard(id);
  // Asked for here, so that it loads beside the card and not after it.
  useCardHistory(id);

  return (
    <QueryScreen title={t('scan.customer')} query={query}>
      {(card) => <CardDetail card={card} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}
