import type { ContentLanguage, LocalizedText } from '@mohur/contract';
import { useRef } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { useMembership } from '../../hooks/membership';
import { Text, TextBox } from '../ui';
import { Field, useField, type FieldProps } from './Field';

interface Props<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  /** By default, the languages that the business writes in. */
  languages?: ContentLanguage[];
  multiline?: boolean;
}

/** One box for each language. An empty one shows the default language's text, which its readers will get. */
export function LocalizedTextField<Values extends FieldValues, Output>(props: Props<Values, Output>) {
  const { t } = useTranslation();
  const { business } = useMembership();
  const { value, onChange, onBlur, attachInput, frame } = useField(props);
  const translations: LocalizedText = value ?? {};
  const { languages = business.languages, multiline } = props;
  const inputs = useRef<(TextInput | null)[]>([]);

  const movesOnFrom = (position: number) => !multiline && position < languages.length - 1;

  return (
    <Field {...frame}>
      {languages.map((language, position) => (
        <TextBox
          key={language}
          ref={(input) => {
            inputs.current[position] = input;
            if (position === 0) attachInput(input);
          }}
          label={`${frame.label} (${t(`common.languages.${language}`)})`}
          value={translations[language] ?? ''}
          placeholder={translations[business.defaultLanguage]}
          onChangeText={(text) => onChange({ ...translations, [language]: text })}
          onBlur={onBlur}
          isInvalid={frame.problem !== undefined}
          multiline={multiline}
          returnKeyType={movesOnFrom(position) ? 'next' : undefined}
          submitBehavior={movesOnFrom(position) ? 'submit' : undefined}
          onSubmitEditing={() => movesOnFrom(position) && inputs.current[position + 1]?.focus()}
          leading={
            languages.length > 1 && (
              <Text variant="tiny" color="secondary" aria-hidden style={styles.language}>
                {language.toUpperCase()}
              </Text>
            )
          }
        />
      ))}
    </Field>
  );
}

const styles = StyleSheet.create({
  language: { alignSelf: 'flex-start', minWidth: 20, marginTop: 17 },
});
