import {
  contentLanguage,
  formFields,
  optionLabel,
  questionSchema,
  type ContentLanguage,
  type FeedbackForm,
  type FormFields,
  type LocalizedText,
  type Question,
  type QuestionKind,
} from '@mohur/contract';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

/** A form as it is being typed, which may not be valid yet. */
export const formDraftSchema = z.object({
  name: z.string(),
  languages: z.array(contentLanguage),
  questions: z.array(questionSchema),
  active: z.boolean(),
});
export type FormDraft = z.infer<typeof formDraftSchema>;

export const draftOf = ({ name, languages, questions, active }: FeedbackForm): FormDraft => ({
  name,
  languages,
  questions,
  active,
});

export const blankDraft = (languages: ContentLanguage[]): FormDraft => ({
  name: '',
  languages,
  questions: [],
  active: true,
});

export const blankOption = () => ({ id: randomUUID() });

export function blankQuestion(kind: QuestionKind): Question {
  return {
    id: randomUUID(),
    kind,
    label: {},
    ...(kind === 'vote' && { options: [blankOption(), blankOption()] }),
  };
}

/** The draft holds on to the text of an unticked language, in case it is ticked again. Saving lets it go. */
function inChosenLanguages(draft: FormDraft): FormFields {
  const chosen = (translations: LocalizedText) =>
    Object.fromEntries(draft.languages.map((language) => [language, translations[language] ?? '']));

  const questions = draft.questions.map((question) => ({
    ...question,
    label: chosen(question.label),
    options: question.options?.map((option) => ({ id: option.id, ...chosen(optionLabel(option)) })),
  }));
  return { ...draft, questions };
}

export const finishedDraft = formDraftSchema.transform(inChosenLanguages).pipe(formFields);

export function missingLanguages({ label, options = [] }: Question, languages: ContentLanguage[]) {
  return languages.filter((language) =>
    [label, ...options.map(optionLabel)].some((wording) => !wording[language]?.trim()),
  );
}
