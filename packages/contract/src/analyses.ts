import { z } from 'zod';
import { readerLanguage } from './languages';
import { pageQuery } from './paging';
import { feedbackPeriodDays } from './responses';
import { id, instant } from './values';

export const analysisErrors = {
  too_few_responses: {
    status: 422,
    message: 'An analysis needs at least {{needed}} responses. This period has {{found}}.',
  },
  model_failed: { status: 424, message: "The AI model didn't give a usable answer in time. Try again." },
};

export const fewestResponsesToAnalyse = 5;

export const themeKeys = [
  'food',
  'drinks',
  'service',
  'waiting',
  'price',
  'ambience',
  'cleanliness',
  'room',
  'facilities',
  'location',
  'general',
] as const;
export type ThemeKey = (typeof themeKeys)[number];

export const sentiments = ['pos', 'neg', 'neutral'] as const;
export type Sentiment = (typeof sentiments)[number];

export const opinionSchema = z.object({ key: z.enum(themeKeys), sentiment: z.enum(sentiments) });
export type Opinion = z.infer<typeof opinionSchema>;

/** The reader's language. Without it, the business's default language is used. */
export const analysisReader = z.object({ language: readerLanguage.optional() });
export type AnalysisReader = z.infer<typeof analysisReader>;

export const analyseInput = analysisReader.extend({
  periodDays: feedbackPeriodDays,
  branchId: id.optional(),
});
export type AnalyseInput = z.infer<typeof analyseInput>;

export const analysesQuery = pageQuery.extend({ ...analysisReader.shape, formId: id.optional() });
export type AnalysesQuery = z.infer<typeof analysesQuery>;

export const themeResponsesQuery = pageQuery.extend(opinionSchema.shape);
export type ThemeResponsesQuery = z.infer<typeof themeResponsesQuery>;

/** `count` is the number of responses that hold the opinion, and `comments` quotes the latest few. */
const themeSchema = opinionSchema.extend({
  label: z.string(),
  count: z.int(),
  comments: z.array(z.string()),
});
export type FeedbackTheme = z.infer<typeof themeSchema>;

const analyserKind = z.enum(['built_in', 'model']);

export const feedbackAnalysisSchema = z.object({
  id,
  formId: id,
  branchIds: z.array(id),
  periodDays: z.int(),
  summary: z.string(),
  themes: z.array(themeSchema),
  responseCount: z.int(),
  /** Responses with a comment, and how many of the latest of those the analyser read. */
  commentCount: z.int(),
  readCount: z.int(),
  averageRating: z.number().nullable(),
  previousAverageRating: z.number().nullable(),
  labelledBy: analyserKind,
  summarisedBy: analyserKind,
  modelName: z.string().nullable(),
  createdAt: instant,
});
export type FeedbackAnalysis = z.infer<typeof feedbackAnalysisSchema>;
