import type { FeedbackForm } from '@mohur/contract';
import { useTranslation } from 'react-i18next';
import { useDeleteFeedbackForm, useDraftedForm, useSaveFeedbackForm } from '../../../hooks/form-builder';
import { goBack } from '../../../lib/navigation';
import { confirm } from '../../../stores/confirmation';
import { FormFrame, TextField, ToggleField } from '../../forms';
import { Button, Column, Notice, RowGroup, Section } from '../../ui';
import { FormPreview } from './FormPreview';
import { LanguagesField } from './LanguagesField';
import { QuestionList } from './QuestionList';

function RestoredDraftNotice({ onDiscard }: { onDiscard: () => void }) {
  const { t } = useTranslation();

  async function askToDiscard() {
    const agreed = await confirm({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      action: t('common.discard'),
      dismissal: t('common.keepEditing'),
      destructive: true,
    });
    if (agreed) onDiscard();
  }

  return (
    <Notice icon="create-outline" message={t('feedbackForms.draftRestored')}>
      <Button compact variant="secondary" label={t('feedbackForms.discardDraft')} onPress={askToDiscard} />
    </Notice>
  );
}

function DeleteFormButton({ formId }: { formId: string }) {
  const { t } = useTranslation();
  const deletion = useDeleteFeedbackForm(formId);

  async function askToDelete() {
    const agreed = await confirm({
      title: t('feedbackForms.deleteTitle'),
      message: t('feedbackForms.deleteMessage'),
      action: t('common.delete'),
      destructive: true,
    });
    if (agreed) deletion.mutate(undefined, { onSuccess: goBack });
  }

  return (
    <Button
      variant="danger"
      label={t('feedbackForms.delete')}
      busy={deletion.isPending}
      onPress={askToDelete}
    />
  );
}

export function FormBuilder({ saved }: { saved?: FeedbackForm }) {
  const { t } = useTranslation();
  const { form, hasDraft, wasRestored, discardDraft } = useDraftedForm(saved);
  const save = useSaveFeedbackForm(saved?.id);

  return (
    <FormFrame
      title={t(saved ? 'feedbackForms.edit' : 'feedbackForms.add')}
      subtitle={hasDraft ? t('feedbackForms.draftKept') : undefined}
      action={<FormPreview form={form} />}
      form={form}
      save={save}
    >
      <QuestionList
        form={form}
        header={
          <Column gap="margin">
            {wasRestored && hasDraft && <RestoredDraftNotice onDiscard={discardDraft} />}
            <TextField
              form={form}
              name="name"
              label={t('feedbackForms.name')}
              hint={t('feedbackForms.nameHint')}
            />
            <LanguagesField form={form} />
            <Section title={t('feedbackForms.questions')} />
          </Column>
        }
        footer={
          <>
            <RowGroup>
              <ToggleField
                form={form}
                name="active"
                label={t('feedbackForms.active')}
                hint={t('feedbackForms.activeHint')}
              />
            </RowGroup>
            {saved && <DeleteFormButton formId={saved.id} />}
          </>
        }
      />
    </FormFrame>
  );
}
