import { useState } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton, TextBox, type TextBoxProps } from '../ui';
import { Field, useField, type FieldProps } from './Field';

const keyboards = {
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel' },
  url: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
  code: { autoCapitalize: 'characters', autoCorrect: false, autoComplete: 'off' },
} as const;

export interface TextFieldProps<Values extends FieldValues, Output>
  extends FieldProps<Values, Output>, TextBoxProps {
  keyboard?: keyof typeof keyboards;
  /** The field that Return moves to. */
  next?: FieldPath<Values>;
}

export function TextField<Values extends FieldValues, Output>(props: TextFieldProps<Values, Output>) {
  const { form, name, hint, keyboard, next, ...box } = props;
  const { value, onChange, onBlur, attachInput, frame } = useField(props);

  return (
    <Field {...frame}>
      <TextBox
        ref={attachInput}
        value={value ?? ''}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={frame.problem !== undefined}
        {...(keyboard && keyboards[keyboard])}
        {...(next && {
          returnKeyType: 'next',
          submitBehavior: 'submit',
          onSubmitEditing: () => form.setFocus(next),
        })}
        {...box}
      />
    </Field>
  );
}

export function PasswordField<Values extends FieldValues, Output>(props: TextFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const [isShown, setIsShown] = useState(false);
  const toggle = (
    <IconButton
      variant="quiet"
      icon={isShown ? 'eye-off-outline' : 'eye-outline'}
      label={t(isShown ? 'common.hideTyped' : 'common.showTyped')}
      onPress={() => setIsShown(!isShown)}
    />
  );
  return (
    <TextField
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={toggle}
      {...props}
    />
  );
}
