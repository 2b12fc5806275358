import type { ListedCard } from '@mohur/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { dotted, formatDaysAgo, formatPhone } from '../../lib/format';
import { Avatar, Caption, Column, Inline, Panel, ProgressTrack, Text } from '../ui';

export function CardRow({ card }: { card: ListedCard }) {
  const { t } = useTranslation();
  const { customer, stamps } = card;
  const { name, stampsRequired } = card.program;

  return (
    <Panel onPress={() => router.push(`/cards/${card.id}`)}>
      <Inline>
        <Avatar name={customer.displayName} />
        <Column gap="none" fill>
          <Text variant="strong" numberOfLines={2}>
            {customer.displayName}
          </Text>
          {customer.phone ? <Caption>{formatPhone(customer.phone)}</Caption> : null}
        </Column>
        <Text variant="strong" color="goldText" aria-label={t('cards.progress', { stamps, stampsRequired })}>
          {stamps}/{stampsRequired}
        </Text>
      </Inline>
      <Column gap="small">
        <ProgressTrack share={stamps / stampsRequired} color="gold" />
        <Caption>{dotted(name, t('cards.lastVisit', { when: formatDaysAgo(card.lastVisitAt) }))}</Caption>
      </Column>
    </Panel>
  );
}
