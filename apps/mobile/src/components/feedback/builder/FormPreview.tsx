import {
  optionLabel,
  pickTranslation,
  ratingScale,
  type ContentLanguage,
  type LocalizedText,
  type Question,
} from '@mohur/contract';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { BuilderForm } from '../../../hooks/form-builder';
import { useMembership } from '../../../hooks/membership';
import {
  Caption,
  ChipTabs,
  Column,
  IconButton,
  Inline,
  OptionRow,
  Panel,
  Sheet,
  Text,
  TextBox,
} from '../../ui';

interface ControlProps {
  question: Question;
  translate: (translations: LocalizedText) => string;
}

function AnswerControl({ question, translate }: ControlProps) {
  const { t } = useTranslation();
  const [rating, setRating] = useState(0);
  const [optionId, setOptionId] = useState<string>();

  switch (question.kind) {
    case 'comment':
      return <TextBox multiline label={translate(question.label)} />;
    case 'rating':
      return (
        <Inline gap="tight">
          {ratingScale.map((value) => (
            <IconButton
              key={value}
              icon={value <= rating ? 'star' : 'star-outline'}
              label={t('feedback.outOfFive', { rating: value })}
              onPress={() => setRating(value)}
            />
          ))}
        </Inline>
      );
    case 'vote':
      return (
        <Column gap="none" role="radiogroup">
          {question.options?.map((option) => (
            <OptionRow
              key={option.id}
              label={translate(optionLabel(option))}
              selected={option.id === optionId}
              onPress={() => setOptionId(option.id)}
            />
          ))}
        </Column>
      );
  }
}

/** A button that shows the form as a customer would get it, in each of its languages. */
export function FormPreview({ form }: { form: BuilderForm }) {
  const { t } = useTranslation();
  const { defaultLanguage } = useMembership().business;
  const [questions, languages] = useWatch({ control: form.control, name: ['questions', 'languages'] });
  const [isOpen, setIsOpen] = useState(false);
  const [chosen, setChosen] = useState<ContentLanguage>();

  const language = languages.find((candidate) => candidate === chosen) ?? languages[0] ?? defaultLanguage;
  const translate = (translations: LocalizedText) => pickTranslation(translations, language, defaultLanguage);
  const choices = languages.map((value) => ({ value, label: t(`common.languages.${value}`) }));

  return (
    <>
      <IconButton
        icon="eye-outline"
        label={t('feedbackForms.preview')}
        disabled={questions.length === 0}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        title={t('feedbackForms.preview')}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        toolbar={choices.length > 1 && <ChipTabs choices={choices} value={language} onChange={setChosen} />}
      >
        <Caption>{t('feedbackForms.previewHint')}</Caption>
        {questions.map((question) => (
          <Panel key={question.id}>
            <Text variant="strong">{translate(question.label)}</Text>
            <AnswerControl question={question} translate={translate} />
          </Panel>
        ))}
      </Sheet>
    </>
  );
}
