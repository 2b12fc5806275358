import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMembership } from '../../hooks/membership';
import { currencySymbol, formatEditableAmount } from '../../lib/format';
import { colors, radius, sizes, space } from '../../theme';
import { Text, Touchable } from '../ui';
import { useField } from './Field';
import { TextField, type TextFieldProps } from './TextFields';

/** Holds a price as it is typed, for the form's schema to read with `parsePrice`. */
export function PriceField<Values extends FieldValues, Output>(props: TextFieldProps<Values, Output>) {
  const { currency } = useMembership().business;
  return (
    <TextField
      inputMode="decimal"
      maxLength={18}
      placeholder={formatEditableAmount(0, currency)}
      leading={<Text color="secondary">{currencySymbol(currency)}</Text>}
      {...props}
    />
  );
}

/** Has a button for the sign, because the decimal keypad has no minus. */
export function PriceDifferenceField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
) {
  const { t } = useTranslation();
  const { value, onChange } = useField(props);
  const typed: string = value ?? '';
  const isNegative = typed.startsWith('-');
  const sign = (
    <Touchable
      aria-label={t(isNegative ? 'menuOptions.makeDearer' : 'menuOptions.makeCheaper')}
      onPress={() => onChange(isNegative ? typed.slice(1) : `-${typed}`)}
      style={styles.sign}
    >
      <Text variant="label" centered>
        +/−
      </Text>
    </Touchable>
  );
  return <PriceField trailing={sign} {...props} />;
}

const styles = StyleSheet.create({
  sign: {
    justifyContent: 'center',
    minWidth: sizes.target,
    minHeight: sizes.target,
    borderRadius: radius.field - space.tight,
    backgroundColor: colors.recessed,
  },
});
