import { orderLimits, priceItem, quantityOf, standingAt, type Menu, type Product } from '@mohur/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Basket } from '../../hooks/basket';
import { useMenuFilter } from '../../hooks/menu-filter';
import { useLocalize } from '../../hooks/wording';
import { haptics } from '../../lib/announcements';
import { space } from '../../theme';
import { EmptyMenu } from '../menu/EmptyMenu';
import { MenuList, MenuToolbar } from '../menu/MenuList';
import { ProductRow } from '../menu/ProductRow';
import { IconButton, Screen, Stepper, type Readable, type ScreenProps } from '../ui';
import { ItemSheet } from './ItemSheet';

const widthForPictureAndStepper = 360;

interface RowProps {
  product: Product;
  basket: Basket;
  branchId: string;
  onAdd: () => void;
}

function PickableProduct({ product, basket, branchId, onAdd }: RowProps) {
  const { t } = useTranslation();
  const name = useLocalize()(product.name);
  const { width, fontScale } = useWindowDimensions();
  const standing = standingAt(product, branchId);
  const isOnSale = standing === 'onSale';
  const lines = basket.lines.filter((line) => line.productId === product.id);
  const quantity = quantityOf(lines);
  const latest = lines.at(-1);

  function tapToAdd() {
    haptics.tick();
    onAdd();
  }

  const controls = latest ? (
    <Stepper
      label={name}
      value={quantity}
      min={0}
      max={isOnSale ? orderLimits.qty : quantity}
      onChange={(value) =>
        value > quantity ? onAdd() : basket.replace(latest, { ...latest, qty: latest.qty - 1 })
      }
    />
  ) : (
    <View style={styles.add}>
      <IconButton icon="add" label={t('basket.addNamed', { name })} disabled={!isOnSale} onPress={tapToAdd} />
    </View>
  );

  return (
    <ProductRow
      product={product}
      standing={standing}
      onPress={tapToAdd}
      disabled={!isOnSale}
      hidesPicture={quantity > 0 && width / fontScale < widthForPictureAndStepper}
      trailing={controls}
    />
  );
}

interface Props extends Pick<ScreenProps, 'title' | 'subtitle' | 'footer'> {
  menu: Readable<Menu>;
  basket: Basket;
  branchId: string;
}

export function ProductPicker({ menu, basket, branchId, ...frame }: Props) {
  const filter = useMenuFilter(menu.data);
  const [choosingFor, setChoosingFor] = useState<Product | null>(null);

  function add(product: Product) {
    if (product.optionGroups.length > 0) return setChoosingFor(product);
    const line = priceItem({ productId: product.id, qty: 1 }, product);
    if (line) basket.add(line);
  }

  return (
    <Screen {...frame} toolbar={<MenuToolbar filter={filter} />}>
      <MenuList
        query={menu}
        filter={filter}
        empty={<EmptyMenu />}
        renderProduct={(product) => (
          <PickableProduct product={product} basket={basket} branchId={branchId} onAdd={() => add(product)} />
        )}
      />
      {choosingFor && (
        <ItemSheet
          product={choosingFor}
          agreed={basket.agreed}
          onDone={basket.add}
          onClosed={() => setChoosingFor(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Matches the stepper's padding, so that the plus stays under the thumb for a second tap.
  add: { padding: space.tight },
});
