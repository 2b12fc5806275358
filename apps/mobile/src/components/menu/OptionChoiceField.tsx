import { parsePrice } from '@mohur/contract';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMembership } from '../../hooks/membership';
import type { ProductFormState } from '../../hooks/product-form';
import { useLocalize } from '../../hooks/wording';
import { withPriceDifference } from '../../lib/format';
import { sizes, space } from '../../theme';
import { LocalizedTextField, PriceDifferenceField } from '../forms';
import { Column, Divider, Icon, IconButton, Inline, Text, Touchable } from '../ui';

interface Props {
  form: ProductFormState;
  path: `optionGroups.${number}.choices.${number}`;
  number: number;
  onRemove?: () => void;
}

/** One line that unfolds into its fields. A new choice, or one with a problem, is unfolded already. */
export function OptionChoiceField({ form, path, number, onRemove }: Props) {
  const { t } = useTranslation();
  const localize = useLocalize();
  const { currency } = useMembership().business;
  const [name = {}, typed = ''] = useWatch({
    control: form.control,
    name: [`${path}.name`, `${path}.priceDifference`],
  });
  const { invalid } = form.getFieldState(path, useFormState({ control: form.control, name: path }));
  const [isUnfolded, setIsUnfolded] = useState(() => !form.getValues(`${path}.id`));
  if (invalid && !isUnfolded) setIsUnfolded(true);

  const title = localize(name) || t('menuOptions.choice', { number });
  const difference = parsePrice(typed, currency);

  return (
    <>
      <Divider />
      <Inline gap="none">
        <Touchable
          aria-expanded={isUnfolded}
          onPress={() => setIsUnfolded(!isUnfolded)}
          style={styles.summary}
        >
          <Icon name={isUnfolded ? 'chevron-down' : 'chevron-forward'} size={16} color="secondary" />
          <Text fill>
            {withPriceDifference(title, 'amount' in difference ? difference.amount : 0, currency)}
          </Text>
        </Touchable>
        {onRemove && (
          <IconButton
            variant="quiet"
            icon="close"
            label={t('menuOptions.removeChoice', { name: title })}
            onPress={onRemove}
          />
        )}
      </Inline>
      {isUnfolded && (
        <Column style={styles.fields}>
          <LocalizedTextField form={form} name={`${path}.name`} label={t('menuOptions.choiceName')} />
          <PriceDifferenceField
            form={form}
            name={`${path}.priceDifference`}
            label={t('menuOptions.difference')}
          />
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    minHeight: sizes.control,
  },
  fields: { paddingBottom: space.margin },
});
