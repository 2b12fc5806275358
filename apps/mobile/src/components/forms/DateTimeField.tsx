import type { WallTime } from '@mohur/contract';
import type { FieldValues } from 'react-hook-form';
import { DateTimeInput } from '../ui';
import { Field, useField, type FieldProps } from './Field';

interface Props<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  /** For moving another field along with this one. */
  onMoved?: (to: WallTime, from: WallTime) => void;
}

export function DateTimeField<Values extends FieldValues, Output>(props: Props<Values, Output>) {
  const { value, onChange, frame } = useField(props);

  function change(picked: WallTime) {
    props.onMoved?.(picked, value);
    onChange(picked);
  }
  return (
    <Field {...frame}>
      <DateTimeInput label={frame.label} value={value} onChange={change} />
    </Field>
  );
}
