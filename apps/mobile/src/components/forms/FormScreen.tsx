import { useIsMutating, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useFormState, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAfterSave } from '../../hooks/forms';
import { imageUploadKey } from '../../hooks/images';
import { useAskBeforeLeaving } from '../../hooks/navigation';
import { announceProblem, announceSuccess } from '../../lib/announcements';
import { refusalOf } from '../../lib/api/failures';
import { goBack } from '../../lib/navigation';
import { Button, Screen, ScrollBody, type ScreenProps } from '../ui';

interface Props<Values extends FieldValues, Output, Result> extends ScreenProps {
  form: UseFormReturn<Values, unknown, Output>;
  save: Pick<UseMutationResult<Result>, 'isPending' | 'isSuccess' | 'data' | 'error'> & {
    mutate: (output: NoInfer<Output>) => void;
  };
  submitLabel?: string;
  isDestructive?: boolean;
  /** Asked after validation. Saving goes ahead if it resolves to true. */
  shouldSave?: (output: Output) => Promise<boolean>;
  /** By default, says "Saved" and goes back. */
  onSaved?: (result: Result) => void;
}

/** A form's screen and Save button, around a body that scrolls by itself. */
export function FormFrame<Values extends FieldValues, Output, Result>(props: Props<Values, Output, Result>) {
  const { form, save, submitLabel, isDestructive, shouldSave, onSaved, footer, children, ...frame } = props;
  const { t } = useTranslation();
  const isUploadingPhoto = useIsMutating({ mutationKey: imageUploadKey }) > 0;
  const { isSubmitting } = useFormState({ control: form.control });

  useAfterSave(save.isSuccess, () => {
    if (onSaved) return onSaved(save.data as Result);
    announceSuccess(t('common.saved'));
    goBack();
  });

  useEffect(() => {
    for (const [name, message] of Object.entries(refusalOf(save.error)?.fields ?? {})) {
      form.setError(name as FieldPath<Values>, { message }, { shouldFocus: true });
    }
  }, [form, save.error]);

  const submit = form.handleSubmit(
    async (output) => {
      if (!shouldSave || (await shouldSave(output))) save.mutate(output);
    },
    () => announceProblem(t('errors.invalid_input')),
  );

  return (
    <Screen
      {...frame}
      footer={
        <>
          {footer}
          <Button
            label={submitLabel ?? t('common.save')}
            variant={isDestructive ? 'danger' : 'primary'}
            disabled={isUploadingPhoto}
            busy={isSubmitting || save.isPending}
            onPress={submit}
          />
        </>
      }
    >
      {children}
    </Screen>
  );
}

export function FormScreen<Values extends FieldValues, Output, Result>(props: Props<Values, Output, Result>) {
  // Reading dirtyFields is also what lets react-hook-form keep them when fresher values arrive.
  const { isDirty, dirtyFields } = useFormState({ control: props.form.control });
  useAskBeforeLeaving(isDirty && Object.keys(dirtyFields).length > 0 && !props.save.isSuccess);

  return (
    <FormFrame {...props}>
      <ScrollBody>{props.children}</ScrollBody>
    </FormFrame>
  );
}
