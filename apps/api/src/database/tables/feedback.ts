import type {
  ContentLanguage,
  FeedbackAnswer,
  FeedbackTheme,
  Instant,
  Opinion,
  Question,
} from '@mohur/contract';
import type { Generated } from 'kysely';

export type StoredAnswer = Pick<FeedbackAnswer, 'questionId' | 'kind' | 'value'>;
export type StoredTheme = Omit<FeedbackTheme, 'label'>;

export interface FeedbackTables {
  forms: {
    id: Generated<string>;
    businessId: string;
    name: Generated<string>;
    languages: ContentLanguage[];
    version: Generated<number>;
    active: Generated<boolean>;
    createdAt: Instant;
  };
  /** Never changed once written, so a response keeps the wording that it answered. */
  formVersions: { businessId: string; formId: string; version: number; questions: Question[] };
  responses: {
    id: Generated<string>;
    businessId: string;
    formId: string;
    formVersion: number;
    branchId: string;
    language: string;
    answers: StoredAnswer[];
    meanRating: number | null;
    lowestRating: number | null;
    createdAt: Instant;
  };
  analyses: {
    id: Generated<string>;
    businessId: string;
    formId: string;
    branchIds: string[];
    periodDays: number;
    responseCount: number;
    commentCount: number;
    readCount: number;
    averageRating: number | null;
    previousAverageRating: number | null;
    themes: StoredTheme[];
    /** Kept apart from `themes`, so that listing analyses doesn't read thousands of ids. */
    themeSources: (Opinion & { responseIds: string[] })[];
    modelName: string | null;
    /** By language. Empty unless a model wrote one. */
    modelSummary: Partial<Record<string, string>>;
    createdAt: Instant;
  };
}
