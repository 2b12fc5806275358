import type { Product, ProductStanding } from '@mohur/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLocalize, useMoney } from '../../hooks/wording';
import { dotted } from '../../lib/format';
import { space } from '../../theme';
import { Caption, Column, Inline, Panel, Tag, Text, Thumbnail, Touchable } from '../ui';

interface Props {
  product: Product;
  standing: ProductStanding;
  onPress: () => void;
  disabled?: boolean;
  hidesPicture?: boolean;
  trailing?: ReactNode;
}

export function StandingTag({ standing }: { standing: ProductStanding }) {
  const { t } = useTranslation();
  if (standing === 'onSale') return null;
  return (
    <Inline style={styles.standing}>
      <Tag label={t(`menu.standings.${standing}`)} tone={standing === 'soldOut' ? 'danger' : 'neutral'} />
    </Inline>
  );
}

export function ProductRow({ product, standing, onPress, disabled, hidesPicture, trailing }: Props) {
  const localize = useLocalize();
  const money = useMoney();
  const isOnSale = standing === 'onSale';
  const options = product.optionGroups.map((group) => localize(group.name)).join(', ');

  return (
    <Panel style={styles.panel}>
      <Touchable
        onPress={() => onPress()}
        disabled={disabled}
        style={[styles.summary, disabled && styles.readable]}
      >
        {!hidesPicture && (
          <View style={!isOnSale && styles.greyed}>
            <Thumbnail url={product.imageUrl} icon="restaurant-outline" />
          </View>
        )}
        <Column gap="none" fill style={hidesPicture && styles.inset}>
          <Text variant="strong" color={isOnSale ? 'navy' : 'secondary'} numberOfLines={2}>
            {localize(product.name)}
          </Text>
          <Caption numberOfLines={1}>{dotted(money(product.price), !trailing && options)}</Caption>
          <StandingTag standing={standing} />
        </Column>
      </Touchable>
      {trailing}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center', gap: space.small, padding: 10 },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.gap, minHeight: 56 },
  // Undoes the fade of a disabled control, so that the reason can still be read.
  readable: { opacity: 1 },
  inset: { paddingLeft: space.small },
  standing: { marginTop: space.tight },
  greyed: { opacity: 0.35 },
});
