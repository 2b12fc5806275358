import type { FieldValues } from 'react-hook-form';
import { Chip, ChipGroup, Inline, Toggle, type Choice } from '../ui';
import { Field, useField, type FieldProps } from './Field';

type ChoiceValue = string | number | boolean | null;

interface Props<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  choices: Choice<ChoiceValue>[];
}

export function ChoiceField<Values extends FieldValues, Output>(props: Props<Values, Output>) {
  const { value, onChange, frame } = useField(props);
  return (
    <Field {...frame}>
      <ChipGroup choices={props.choices} value={value} onChange={onChange} />
    </Field>
  );
}

export function MultipleChoiceField<Values extends FieldValues, Output>(props: Props<Values, Output>) {
  const field = useField(props);
  const chosen: ChoiceValue[] = field.value;

  const toggle = (value: ChoiceValue) =>
    field.onChange(chosen.includes(value) ? chosen.filter((other) => other !== value) : [...chosen, value]);

  return (
    <Field {...field.frame}>
      <Inline gap="small" wrap>
        {props.choices.map(({ value, ...chip }) => (
          <Chip
            key={String(value)}
            {...chip}
            role="checkbox"
            selected={chosen.includes(value)}
            onPress={() => toggle(value)}
          />
        ))}
      </Inline>
    </Field>
  );
}

export function ToggleField<Values extends FieldValues, Output>(props: FieldProps<Values, Output>) {
  const { value, onChange } = useField(props);
  return <Toggle label={props.label} hint={props.hint} value={value} onChange={onChange} />;
}
