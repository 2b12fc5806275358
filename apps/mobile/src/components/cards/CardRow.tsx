import type { ListedCard } from '@mohur/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { dotted, formatDaysAgo } from '../../lib/format';
import { CustomerLine } from '../customers/CustomerLine';
import { Caption, Column, Panel, ProgressTrack, Text } from '../ui';

export function CardRow({ card }: { card: ListedCard }) {
  const { t } = useTranslation();
  const { customer, stamps } = card;
  const { name, stampsRequired } = card.program;

  return (
    <Panel onPress={() => router.push(`/cards/${card.id}`)}>
      <CustomerLine
        customer={customer}
        trailing={
          <Text
            variant="strong"
            color="goldText"
            aria-label={t('cards.progress', { stamps, stampsRequired })}
          >
            {stamps}/{stampsRequired}
          </Text>
        }
      />
      <Column gap="small">
        <ProgressTrack share={stamps / stampsRequired} color="gold" />
        <Caption>{dotted(name, t('cards.lastVisit', { when: formatDaysAgo(card.lastVisitAt) }))}</Caption>
      </Column>
    </Panel>
  );
}
