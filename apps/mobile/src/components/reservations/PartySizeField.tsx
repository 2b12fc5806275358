import { partySizeRange } from '@mohur/contract';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NumberField, useField, type FieldProps } from '../forms';
import { IconButton } from '../ui';

/** Stepped for a couple, typed for a wedding. */
export function PartySizeField<Values extends FieldValues, Output>(props: FieldProps<Values, Output>) {
  const { t } = useTranslation();
  const {
    value,
    onChange,
    frame: { label },
  } = useField(props);
  const size = Number.isInteger(value) ? Number(value) : 0;

  const steps = (
    <>
      <IconButton
        icon="remove"
        variant="quiet"
        label={t('common.decrease', { label })}
        disabled={size <= partySizeRange.min}
        onPress={() => onChange(size - 1)}
      />
      <IconButton
        icon="add"
        variant="quiet"
        label={t('common.increase', { label })}
        disabled={size >= partySizeRange.max}
        onPress={() => onChange(size + 1)}
      />
    </>
  );
  return <NumberField {...props} maxLength={3} selectTextOnFocus trailing={steps} />;
}
