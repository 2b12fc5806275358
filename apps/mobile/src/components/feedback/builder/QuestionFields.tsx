import { mostOptions, type ContentLanguage, type QuestionKind } from '@mohur/contract';
import { useFieldArray, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BuilderForm } from '../../../hooks/form-builder';
import { blankOption } from '../../../lib/feedback/form-drafts';
import { FieldNote, LocalizedTextField } from '../../forms';
import { Button, IconButton } from '../../ui';

interface Props {
  form: BuilderForm;
  position: number;
  languages: ContentLanguage[];
}

function OptionFields({ form, position, languages }: Props) {
  const { t } = useTranslation();
  const name = `questions.${position}.options` as const;
  const { fields, append, remove } = useFieldArray({ control: form.control, name });
  const error = useFormState({ control: form.control }).errors.questions?.[position]?.options;

  return (
    <>
      {fields.map((field, index) => {
        const label = t('feedbackForms.option', { number: index + 1 });
        return (
          <View key={field.id}>
            <LocalizedTextField form={form} name={`${name}.${index}`} label={label} languages={languages} />
            {fields.length > 2 && (
              <View style={styles.besideLabel}>
                <IconButton
                  variant="quiet"
                  icon="remove-circle-outline"
                  label={t('feedbackForms.remove', { name: label })}
                  onPress={() => remove(index)}
                />
              </View>
            )}
          </View>
        );
      })}
      <FieldNote problem={(error?.root ?? error)?.message} />
      {fields.length < mostOptions && (
        <Button
          compact
          variant="secondary"
          icon="add"
          label={t('feedbackForms.addOption')}
          onPress={() => append(blankOption(), { focusName: `${name}.${fields.length}` })}
        />
      )}
    </>
  );
}

export function QuestionFields({ kind, ...props }: Props & { kind: QuestionKind }) {
  const { t } = useTranslation();
  return (
    <>
      <LocalizedTextField
        form={props.form}
        name={`questions.${props.position}.label`}
        label={t('feedbackForms.question')}
        hint={t(`feedbackForms.kindHints.${kind}`)}
        languages={props.languages}
      />
      {kind === 'vote' && <OptionFields {...props} />}
    </>
  );
}

const styles = StyleSheet.create({
  besideLabel: { position: 'absolute', top: -14, right: 0 },
});
