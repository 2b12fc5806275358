import { lineTotal, type AppliedCampaign, type ListedOrder, type PricedLine } from '@mohur/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLocalize } from '../../hooks/wording';
import { dotted, formatMoney } from '../../lib/format';
import { Caption, Column, Divider, Icon, Inline, Notice, Panel, Text } from '../ui';

export function LineDescription({ line }: { line: PricedLine }) {
  const localize = useLocalize();
  return (
    <>
      <Text variant="strong">{localize(line.translatedName)}</Text>
      {line.options.length > 0 && (
        <Caption>{dotted(...line.options.map((option) => localize(option.name)))}</Caption>
      )}
      {line.note ? <Caption color="navy">“{line.note}”</Caption> : null}
    </>
  );
}

function TotalLine({ amount }: { amount: string }) {
  const { t } = useTranslation();
  return (
    <Inline accessible aria-label={`${t('orders.total')}: ${amount}`}>
      <Text color="secondary" fill>
        {t('orders.total')}
      </Text>
      <Text variant="section">{amount}</Text>
    </Inline>
  );
}

export function DiscountLine({
  campaign,
  amount,
}: {
  campaign: Pick<AppliedCampaign, 'title' | 'percentOff'>;
  amount: string;
}) {
  const { t } = useTranslation();
  const localize = useLocalize();
  return (
    <Inline accessible>
      <Icon name="pricetag-outline" color="success" size={24} />
      <Column gap="none" fill>
        <Text variant="strong">{localize(campaign.title)}</Text>
        <Caption>{t('campaigns.percentOff', { percentOff: campaign.percentOff })}</Caption>
      </Column>
      <Text color="success">−{amount}</Text>
    </Inline>
  );
}

export function OrderLines({ order }: { order: ListedOrder }) {
  return (
    <Panel>
      {order.items.map((line, position) => (
        <Inline key={position} gap="small" style={styles.line}>
          <Text variant="strong" style={styles.quantity}>
            {line.qty} ×
          </Text>
          <Column gap="none" fill>
            <LineDescription line={line} />
          </Column>
          <Text>{formatMoney(lineTotal(line), order.currency)}</Text>
        </Inline>
      ))}
      {order.note ? <Notice icon="chatbubble-ellipses-outline" message={order.note} /> : null}
      <Divider />
      {order.campaign && (
        <DiscountLine campaign={order.campaign} amount={formatMoney(order.discount, order.currency)} />
      )}
      <TotalLine amount={formatMoney(order.total, order.currency)} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start' },
  quantity: { minWidth: 28 },
});
