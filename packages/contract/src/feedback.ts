import { z } from 'zod';
import {
  contentLanguage,
  contentLanguages,
  localizedTextSchema,
  readerLanguage,
  requiredLocalizedText,
  type LocalizedText,
} from './languages';
import { pageQuery } from './paging';
import { flag, id, instant, requiredText, text, wallTime } from './values';

export const feedbackErrors = {
  form_needs_question: { status: 422, message: 'Add at least one question.' },
  vote_needs_options: { status: 422, message: 'Give at least two options to vote for.' },
  option_repeated: { status: 422, message: 'Two options have the same wording.' },
  question_kind_fixed: { status: 422, message: "A saved question can't change its kind. Add a new one." },
  form_not_active: { status: 409, message: "This form isn't taking responses." },
  form_has_responses: { status: 409, message: 'This form has responses, so it can only be switched off.' },
  too_few_responses: {
    status: 422,
    message: 'An analysis needs at least {{needed}} responses. This period has {{found}}.',
  },
  model_failed: { status: 424, message: "The AI model didn't give a usable answer in time. Try again." },
};

export const questionKinds = ['rating', 'comment', 'vote'] as const;
export type QuestionKind = (typeof questionKinds)[number];

export const ratingScale = [1, 2, 3, 4, 5];
export const highestLowRating = 2;
export const mostQuestions = 30;
export const mostOptions = 12;

/** Names a question within its form, or an option within its question. The sender may choose it. */
const partId = requiredText(80);

/** An option is a language map with its id beside the languages: `{id, az: 'Çay', en: 'Tea'}`. */
export function optionLabel(option: LocalizedText & { id?: string }): LocalizedText {
  return Object.fromEntries(Object.entries(option).filter(([key, wording]) => key !== 'id' && wording));
}

function areDistinct(values: (string | undefined)[]) {
  const given = values.filter(Boolean);
  return new Set(given).size === given.length;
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

/** A rating is 1 to 5, a comment is its text, and a vote is the option's id or its wording. */
const answerInput = z.object({ questionId: partId, value: z.union([z.int(), text(2000)]) });
export type AnswerInput = z.infer<typeof answerInput>;

export const responseInput = z.object({
  formId: id,
  branchId: id,
  language: readerLanguage,
  answers: z
    .array(answerInput)
    .min(1)
    .max(mostQuestions)
    .refine((answers) => areDistinct(answers.map((answer) => answer.questionId)), 'invalid'),
});
export type ResponseInput = z.infer<typeof responseInput>;

/** `label` and `optionLabel` are worded as they were when the customer answered. */
const answerSchema = z.object({
  questionId: z.string(),
  kind: z.enum(questionKinds),
  value: z.union([z.int(), z.string()]),
  label: localizedTextSchema,
  optionLabel: localizedTextSchema.optional(),
});
export type FeedbackAnswer = z.infer<typeof answerSchema>;

export const feedbackResponseSchema = z.object({
  id,
  formId: id,
  branchId: id,
  language: z.string(),
  answers: z.array(answerSchema),
  meanRating: z.number().nullable(),
  createdAt: instant,
  localCreatedAt: wallTime,
});
export type FeedbackResponse = z.infer<typeof feedbackResponseSchema>;

export const longestFeedbackPeriod = 3650;
export const feedbackPeriodDays = z.int().min(1).max(longestFeedbackPeriod);

export const responseFilters = z.object({
  formId: id.optional(),
  branchId: id.optional(),
  days: z.coerce.number().pipe(feedbackPeriodDays).optional(),
  lowRating: flag.optional(),
});
export type ResponseFilters = z.infer<typeof responseFilters>;

export const responsesQuery = pageQuery.extend(responseFilters.shape);
export type ResponsesQuery = z.infer<typeof responsesQuery>;

/** How many gave 1, 2, 3, 4 and 5. */
const ratingSpread = z.array(z.int());

const answeredQuestion = z.object({
  formId: id,
  questionId: z.string(),
  label: localizedTextSchema,
  removed: z.boolean(),
  count: z.int(),
});

const optionResult = z.object({
  id: z.string(),
  label: localizedTextSchema,
  removed: z.boolean(),
  count: z.int(),
});

const questionResultSchema = z.discriminatedUnion('kind', [
  answeredQuestion.extend({ kind: z.literal('rating'), average: z.number(), spread: ratingSpread }),
  answeredQuestion.extend({ kind: z.literal('vote'), options: z.array(optionResult) }),
]);
export type QuestionResult = z.infer<typeof questionResultSchema>;

export const responseSummarySchema = z.object({
  count: z.int(),
  averageRating: z.number().nullable(),
  spread: ratingSpread,
  questions: z.array(questionResultSchema),
});
export type ResponseSummary = z.infer<typeof responseSummarySchema>;
