import { z } from 'zod';
import {
  contentLanguage,
  contentLanguages,
  localizedTextSchema,
  requiredLocalizedText,
  type LocalizedText,
} from './languages';
import { areDistinct, id, instant, requiredText, text } from './values';

export const formErrors = {
  form_needs_question: { status: 422, message: 'Add at least one question.' },
  vote_needs_options: { status: 422, message: 'Give at least two options to vote for.' },
  option_repeated: { status: 422, message: 'Two options have the same wording.' },
  question_kind_fixed: { status: 422, message: "A saved question can't change its kind. Add a new one." },
  form_not_active: { status: 409, message: "This form isn't taking responses." },
  form_has_responses: { status: 409, message: 'This form has responses, so it can only be switched off.' },
};

export const questionKinds = ['rating', 'comment', 'vote'] as const;
export type QuestionKind = (typeof questionKinds)[number];

export const mostQuestions = 30;
export const mostOptions = 12;

/** Names a question within its form, or an option within its question. The sender may choose it. */
export const partId = requiredText(80);

/** An option is a language map with its id beside the languages: `{id, az: 'Çay', en: 'Tea'}`. */
export function optionLabel(option: LocalizedText & { id?: string }): LocalizedText {
  return Object.fromEntries(Object.entries(option).filter(([key, wording]) => key !== 'id' && wording));
}

const haveDistinctIds = (parts: { id?: string }[]) => areDistinct(parts.map((part) => part.id));

const haveDistinctWording = (options: LocalizedText[]) =>
  contentLanguages.every((language) => areDistinct(options.map((option) => option[language])));

const optionInput = z
  .partialRecord(z.enum(['id', ...contentLanguages]), text(80))
  .refine((option) => Object.keys(optionLabel(option)).length > 0, 'required');

const questionInput = z
  .object({
    id: partId.optional(),
    kind: z.enum(questionKinds),
    label: requiredLocalizedText(200),
    options: z
      .array(optionInput)
      .max(mostOptions)
      .refine(haveDistinctIds, 'invalid')
      .refine(haveDistinctWording, 'option_repeated')
      .nullish(),
  })
  .refine(({ kind, options }) => kind !== 'vote' || (options ?? []).length >= 2, {
    path: ['options'],
    error: 'vote_needs_options',
  });
export type QuestionInput = z.infer<typeof questionInput>;

export const formFields = z.object({
  name: text(80),
  languages: z
    .array(contentLanguage)
    .min(1)
    .max(contentLanguages.length)
    .overwrite((languages) => [...new Set(languages)]),
  questions: z
    .array(questionInput)
    .min(1, 'form_needs_question')
    .max(mostQuestions)
    .refine(haveDistinctIds, 'invalid'),
  active: z.boolean(),
});
export type FormFields = z.infer<typeof formFields>;

export const createFormInput = formFields.partial({ name: true, active: true });
export type CreateFormInput = z.infer<typeof createFormInput>;

export const updateFormInput = formFields.partial();
export type UpdateFormInput = z.infer<typeof updateFormInput>;

const voteOptionSchema = z.object({ id: z.string() }).catchall(z.string());
export type VoteOption = z.infer<typeof voteOptionSchema>;

export const questionSchema = z.object({
  id: z.string(),
  kind: z.enum(questionKinds),
  label: localizedTextSchema,
  options: z.array(voteOptionSchema).optional(),
});
export type Question = z.infer<typeof questionSchema>;

export const feedbackFormSchema = z.object({
  id,
  businessId: id,
  name: z.string(),
  languages: z.array(contentLanguage),
  questions: z.array(questionSchema),
  active: z.boolean(),
  createdAt: instant,
});
export type FeedbackForm = z.infer<typeof feedbackFormSchema>;

/** What a customer may see of a form. Its name is the team's own. */
export const activeFormSchema = feedbackFormSchema.omit({ name: true, createdAt: true });
export type ActiveForm = z.infer<typeof activeFormSchema>;
