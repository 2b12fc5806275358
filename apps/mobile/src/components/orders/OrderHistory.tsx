import type { OrderEvent } from '@mohur/contract';
import { useTranslation } from 'react-i18next';
import { dotted, formatDateTime } from '../../lib/format';
import { Caption, Column, IconTile, Inline, Section, Text } from '../ui';
import { statusIcons } from './OrderTags';

const icons = { ...statusIcons, edited: 'create-outline' } as const;

export function OrderHistory({ events }: { events: OrderEvent[] }) {
  const { t } = useTranslation();
  return (
    <Section title={t('orders.history')}>
      {events.map(({ kind, localAt, staffName }, position) => (
        <Inline key={position}>
          <IconTile name={icons[kind]} />
          <Column gap="none" fill>
            <Text variant="label">{t(`orders.events.${kind}`)}</Text>
            <Caption>{dotted(formatDateTime(localAt), staffName ?? t('orders.fromApp'))}</Caption>
          </Column>
        </Inline>
      ))}
    </Section>
  );
}
