import { z } from 'zod';
import { mostQuestions, partId, questionKinds } from './forms';
import { localizedTextSchema, readerLanguage } from './languages';
import { pageQuery } from './paging';
import { areDistinct, flag, id, instant, text, wallTime } from './values';

export const ratingScale = [1, 2, 3, 4, 5];
export const highestLowRating = 2;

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
