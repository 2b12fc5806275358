import { createResourceInput, type CreateResourceInput } from '@mohur/contract';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../hooks/forms';
import { useDeleteResource, useSaveResource } from '../../hooks/resources';
import { announceSuccess } from '../../lib/announcements';
import { goBack } from '../../lib/navigation';
import { FormScreen, NumberField, TextField } from '../forms';
import { ConfirmButton } from '../ui';
import { TypeChips } from './TypeChips';

function DeleteButton({ id, label, onDeleted }: { id: string; label: string; onDeleted: () => void }) {
  const { t } = useTranslation();
  const remove = useDeleteResource(id);
  return (
    <ConfirmButton
      variant="danger"
      label={t('resources.delete', { label })}
      busy={remove.isPending}
      question={{
        title: t('resources.deleteTitle', { label }),
        message: t('resources.deleteMessage'),
        action: t('common.delete'),
        destructive: true,
      }}
      onAgreed={() => remove.mutate(undefined, { onSuccess: onDeleted })}
    />
  );
}

export function ResourceForm({ id, values }: { id?: string; values: CreateResourceInput }) {
  const { t } = useTranslation();
  const form = useSchemaForm(createResourceInput, values);
  const save = useSaveResource(id);
  const type = useWatch({ control: form.control, name: 'type' });
  const [isDeleted, setIsDeleted] = useState(false);

  function leave() {
    announceSuccess(isDeleted ? t('resources.deleted', { label: values.label }) : t('common.saved'));
    goBack();
  }

  return (
    <FormScreen
      title={id ? values.label : t(`resources.newTitles.${type}`)}
      form={form}
      // A deletion ends the form as a save does, with no question about unsaved changes.
      save={{ ...save, isSuccess: save.isSuccess || isDeleted }}
      onSaved={leave}
    >
      <TypeChips value={type} onChange={(chosen) => form.setValue('type', chosen, { shouldDirty: true })} />
      <TextField
        form={form}
        name="label"
        label={t('resources.label')}
        hint={t(`resources.labelHints.${type}`)}
        keyboard="name"
        next="capacity"
      />
      <NumberField
        form={form}
        name="capacity"
        label={t('resources.capacity')}
        hint={t('resources.capacityHint')}
      />
      {id ? <DeleteButton id={id} label={values.label} onDeleted={() => setIsDeleted(true)} /> : null}
    </FormScreen>
  );
}
