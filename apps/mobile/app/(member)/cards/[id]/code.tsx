import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { CardCode } from '../../../../src/components/cards/CardCode';
import { QueryScreen } from '../../../../src/components/ui';
import { useCard } from '../../../../src/hooks/cards';

export default function CardCodeScreen() {
  const { t } = useTranslation();
  const query = useCard(useLocalSearchParams<{ id: string }>().id);

  return (
    <QueryScreen title={t('cards.code')} query={query}>
      {(card) => <CardCode card={card} />}
    </QueryScreen>
  );
}
