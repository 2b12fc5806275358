import type {
  AnalyseInput,
  FeedbackAnalysis,
  FeedbackForm,
  FeedbackResponse,
  Opinion,
  ResponseFilters,
  ResponseSummary,
} from '@mohur/contract';
import { useTranslation } from 'react-i18next';
import { api } from '../lib/api/client';
import { useAction, useList, useRecord } from './requests';
import { useLocalize } from './wording';

export type InboxFilters = ResponseFilters & { days: number };

export const useFeedbackForms = () => useList<FeedbackForm>('/forms', { params: { limit: 100 } });

export const useFeedbackForm = (id: string) => useRecord<FeedbackForm>(`/forms/${id}`);

export const useResponses = (params: InboxFilters) => useList<FeedbackResponse>('/responses', { params });

export const useResponseSummary = (params: InboxFilters) =>
  useRecord<ResponseSummary>('/responses/summary', { params });

const useReader = () => ({ language: useTranslation().i18n.language });

export const useAnalyses = () => useList<FeedbackAnalysis>('/analyses', { params: useReader() });

export const useAnalysis = (id: string) =>
  useRecord<FeedbackAnalysis>(`/analyses/${id}`, { params: useReader() });

export const useThemeResponses = (analysisId: string, params: Opinion) =>
  useList<FeedbackResponse>(`/analyses/${analysisId}/responses`, { params });

export function useAnalyse() {
  const reader = useReader();
  return useAction(({ formId, ...input }: AnalyseInput & { formId: string }) =>
    api.post<FeedbackAnalysis>(`/forms/${formId}/analyse`, { ...input, ...reader }),
  );
}

/** A form without a name goes by its first question. */
export function useFormTitle() {
  const localize = useLocalize();
  return (form: FeedbackForm) => form.name || localize(form.questions[0]?.label ?? {});
}

export function useFormTitleById() {
  const forms = useFeedbackForms().data;
  const titleOf = useFormTitle();
  return (formId: string) => {
    const form = forms?.find(({ id }) => id === formId);
    return form && titleOf(form);
  };
}
