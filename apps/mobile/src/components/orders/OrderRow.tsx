import type { ListedOrder, Order, PricedLine } from '@mohur/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLocalize } from '../../hooks/wording';
import { dotted, formatMoney, formatTableLabel } from '../../lib/format';
import { showToast } from '../../stores/toast';
import { space } from '../../theme';
import { Caption, Column, Icon, Inline, Panel, Text, Touchable } from '../ui';
import { AdvanceButton } from './AdvanceButton';
import { SourceTag } from './OrderTags';
import { OrderTime } from './OrderTime';

const linesShown = 4;

function LineSummary({ line }: { line: PricedLine }) {
  const localize = useLocalize();
  const details = dotted(
    ...line.options.map((option) => localize(option.name)),
    line.note && `“${line.note}”`,
  );
  return (
    <Text numberOfLines={2}>
      {line.qty} × {localize(line.translatedName)} {details ? <Caption> {details}</Caption> : null}
    </Text>
  );
}

export function OrderRow({ order }: { order: ListedOrder }) {
  const { t } = useTranslation();
  const open = () => router.push(`/orders/${order.id}`);
  const recipient = dotted(formatTableLabel(order.tableLabel), order.customer?.displayName);
  const remark = order.cancelReason ?? order.note;

  function offerStamp({ status, loyalty, number }: Order) {
    if (status !== 'done' || !loyalty) return;
    const onPress = loyalty.cardId ? () => router.push(`/cards/${loyalty.cardId}`) : open;
    showToast({
      kind: 'success',
      text: t('orders.finished', { number }),
      action: { label: t('orders.addStamp'), onPress },
    });
  }

  return (
    <Panel style={styles.panel}>
      <Touchable onPress={open} style={styles.summary}>
        <Inline gap="small" wrap>
          <Text variant="section" style={styles.number}>
            #{order.number}
          </Text>
          <SourceTag source={order.source} />
          <OrderTime order={order} />
        </Inline>
        <Column gap="none">
          {recipient ? (
            <Text variant="strong" numberOfLines={2}>
              {recipient}
            </Text>
          ) : null}
          {order.items.slice(0, linesShown).map((line, position) => (
            <LineSummary key={position} line={line} />
          ))}
          {order.items.length > linesShown && (
            <Caption>{t('orders.moreLines', { more: order.items.length - linesShown })}</Caption>
          )}
        </Column>
        {remark ? (
          <Inline gap="small">
            <Icon name="chatbubble-ellipses-outline" size={16} color="secondary" />
            <Caption numberOfLines={2} fill>
              {remark}
            </Caption>
          </Inline>
        ) : null}
      </Touchable>
      <Inline>
        <Text variant="strong" fill>
          {formatMoney(order.total, order.currency)}
        </Text>
        <AdvanceButton compact fill order={order} onMoved={offerStamp} />
      </Inline>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.small, paddingVertical: 14 },
  summary: { gap: space.tight },
  number: { flexGrow: 1 },
});
