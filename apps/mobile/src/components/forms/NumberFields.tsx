import type { FieldValues } from 'react-hook-form';
import { Column, Inline, Stepper, Text } from '../ui';
import { FieldNote, useField, type FieldProps } from './Field';
import { TextField, type TextFieldProps } from './TextFields';

// Anything but digits stays as typed, for the schema to refuse: "1.5" must not turn into 15.
function toWholeNumber(typed: string) {
  if (typed.trim() === '') return null;
  return /^\d+$/.test(typed.trim()) ? Number(typed) : typed;
}

/** A whole number, or null while the field is empty. */
export function NumberField<Values extends FieldValues, Output>(props: TextFieldProps<Values, Output>) {
  const { value, onChange } = useField(props);
  return (
    <TextField
      inputMode="numeric"
      maxLength={9}
      value={String(value ?? '')}
      onChangeText={(typed) => onChange(toWholeNumber(typed))}
      {...props}
    />
  );
}

export function StepperField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output> & { min: number; max: number },
) {
  const { value, onChange, frame } = useField(props);
  return (
    <Inline>
      <Column gap="tight" fill>
        <Text variant="label">{frame.label}</Text>
        <FieldNote {...frame} />
      </Column>
      <Stepper label={frame.label} value={value} min={props.min} max={props.max} onChange={onChange} />
    </Inline>
  );
}
