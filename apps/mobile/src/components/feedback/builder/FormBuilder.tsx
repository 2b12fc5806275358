import type { FeedbackForm } from '@mohur/contract';
import { useTranslation } from 'react-i18next';
import { useDeleteFeedbackForm, useDraftedForm, useSaveFeedbackForm } from '../../../hooks/form-builder';
import { discardQuestion } from '../../../lib/discard-question';
import { goBack } from '../../../lib/navigation';
import { FormFrame, TextField, ToggleField } from '../../forms';
import { Column, ConfirmButton, Notice, RowGroup, Section } from '../../ui';
import { FormPreview } from './FormPreview';
import { LanguagesField } from './LanguagesField';
import { QuestionList } from './QuestionList';

function RestoredDraftNotice({ onDiscard }: { onDiscard: () => void }) {
  const { t } = useTranslation();

  return (
    <Notice icon="create-outline" message={t('feedbackForms.draftRestored')}>
      <ConfirmButton
        compact
        variant="secondary"
        label={t('feedbackForms.discardDraft')}
        question={discardQuestion()}
        onAgreed={onDiscard}
      />
    </Notice>
  );
}

function DeleteFormButton({ formId }: { formId: string }) {
  const { t } = useTranslation();
  const deletion = useDeleteFeedbackForm(formId);

  return (
    <ConfirmButton
      variant="danger"
      label={t('feedbackForms.delete')}
      busy={deletion.isPending}
      question={{
        title: t('feedbackForms.deleteTitle'),
        message: t('feedbackForms.deleteMessage'),
        action: t('common.delete'),
        destructive: true,
      }}
      onAgreed={() => deletion.mutate(undefined, { onSuccess: goBack })}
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
