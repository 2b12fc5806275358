import { lineTotal, orderLimits, standingAt, type PricedLine } from '@mohur/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Basket } from '../../hooks/basket';
import { useLocalize, useMoney } from '../../hooks/wording';
import { sizes } from '../../theme';
import { StandingTag } from '../menu/ProductRow';
import { LineDescription } from '../orders/OrderLines';
import { Button, Caption, Divider, Icon, Inline, Panel, Stepper, Touchable } from '../ui';
import { ItemSheet } from './ItemSheet';

interface Props {
  basket: Basket;
  branchId: string;
}

function BasketLine({ line, basket, branchId }: Props & { line: PricedLine }) {
  const { t } = useTranslation();
  const name = useLocalize()(line.translatedName);
  const money = useMoney();
  const [isChanging, setIsChanging] = useState(false);
  const product = basket.products.get(line.productId);
  const standing = product ? standingAt(product, branchId) : 'unavailable';

  return (
    <>
      <Inline gap="small">
        <Touchable
          accessibilityHint={t('basket.changeLine')}
          disabled={basket.hasMenu && !product}
          onPress={() => setIsChanging(true)}
          style={styles.description}
        >
          <LineDescription line={line} />
          <Inline gap="small">
            <Caption>{money(lineTotal(line))}</Caption>
            {product && <Icon name="create-outline" size={15} color="secondary" />}
          </Inline>
          {basket.hasMenu && <StandingTag standing={standing} />}
        </Touchable>
        <Stepper
          label={name}
          value={line.qty}
          min={0}
          max={standing === 'onSale' ? orderLimits.qty : line.qty}
          onChange={(qty) => basket.replace(line, { ...line, qty })}
        />
      </Inline>
      <Divider />
      {isChanging && product && (
        <ItemSheet
          product={product}
          line={line}
          agreed={basket.agreed}
          onDone={(changed) => basket.replace(line, changed)}
          onClosed={() => setIsChanging(false)}
        />
      )}
    </>
  );
}

export function BasketLines({ onAddMore, ...props }: Props & { onAddMore: () => void }) {
  const { t } = useTranslation();
  return (
    <Panel>
      {props.basket.lines.map((line, position) => (
        <BasketLine key={position} line={line} {...props} />
      ))}
      <Button compact variant="secondary" icon="add" label={t('basket.addMore')} onPress={onAddMore} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  description: { flex: 1, justifyContent: 'center', minHeight: sizes.target },
});
