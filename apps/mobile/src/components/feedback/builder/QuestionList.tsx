import { mostQuestions, type Question, type QuestionKind } from '@mohur/contract';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { BuilderForm } from '../../../hooks/form-builder';
import { useLocalize } from '../../../hooks/wording';
import { blankQuestion } from '../../../lib/feedback/form-drafts';
import { confirm } from '../../../stores/confirmation';
import { Field, firstProblem } from '../../forms';
import { Button, Column, ReorderList, Sheet } from '../../ui';
import { AddQuestionButtons } from './AddQuestionButtons';
import { QuestionFields } from './QuestionFields';
import { QuestionRow } from './QuestionRow';

/** The builder's scrolling body. A question is typed in a sheet, which keeps the rows short enough to drag. */
export function QuestionList({
  form,
  header,
  footer,
}: {
  form: BuilderForm;
  header: ReactElement;
  footer: ReactNode;
}) {
  const { t } = useTranslation();
  const localize = useLocalize();
  const { control } = form;
  const { append, remove, replace } = useFieldArray({ control, name: 'questions' });
  const [questions, languages] = useWatch({ control, name: ['questions', 'languages'] });
  const { errors, isSubmitted } = useFormState({ control });
  const [editedId, setEditedId] = useState<string>();
  const [isEditing, setIsEditing] = useState(false);

  const edited = questions.find(({ id }) => id === editedId);
  const positionOf = (question: Question) => questions.findIndex(({ id }) => id === question.id);
  const wordingOf = (question: Question) => localize(question.label) || t('feedbackForms.unwritten');

  function edit(question: Question) {
    setEditedId(question.id);
    setIsEditing(true);
  }

  function finishEditing() {
    setIsEditing(false);
    if (isSubmitted) void form.trigger();
  }

  function add(kind: QuestionKind) {
    const question = blankQuestion(kind);
    append(question, { shouldFocus: false });
    edit(question);
  }

  async function askToRemove(question: Question) {
    const agreed = await confirm({
      title: t('feedbackForms.removeTitle'),
      message: t('feedbackForms.removeMessage'),
      action: t('common.remove'),
      destructive: true,
    });
    if (agreed) remove(positionOf(question));
  }

  return (
    <>
      <ReorderList
        items={questions}
        nameOf={wordingOf}
        onReorder={replace}
        header={header}
        renderItem={(question, handle) => (
          <QuestionRow
            question={question}
            wording={wordingOf(question)}
            languages={languages}
            problem={firstProblem(errors.questions?.[positionOf(question)])}
            handle={handle}
            onEdit={() => edit(question)}
            onRemove={() => askToRemove(question)}
          />
        )}
        footer={
          <Column gap="margin">
            <Field
              label={t('feedbackForms.addQuestion')}
              problem={(errors.questions?.root ?? errors.questions)?.message}
            >
              <AddQuestionButtons
                disabled={languages.length === 0 || questions.length >= mostQuestions}
                onAdd={add}
              />
            </Field>
            {footer}
          </Column>
        }
      />
      <Sheet
        title={edited ? t(`feedbackForms.kinds.${edited.kind}`) : ''}
        isOpen={isEditing}
        onClose={finishEditing}
        onClosed={() => setEditedId(undefined)}
        footer={<Button label={t('common.done')} onPress={finishEditing} />}
      >
        {edited && (
          <QuestionFields
            key={edited.id}
            form={form}
            position={positionOf(edited)}
            kind={edited.kind}
            languages={languages}
          />
        )}
      </Sheet>
    </>
  );
}
