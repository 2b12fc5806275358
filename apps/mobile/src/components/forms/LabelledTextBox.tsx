import { TextBox, type TextBoxProps } from '../ui';
import { Field } from './Field';

/** A `TextField` for text that no form holds. */
export function LabelledTextBox({ hint, ...box }: TextBoxProps & { hint?: string }) {
  return (
    <Field label={box.label} hint={hint}>
      <TextBox {...box} />
    </Field>
  );
}
