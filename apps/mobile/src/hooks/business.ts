import { setupSteps, type Business, type BusinessFields, type SetupProgress } from '@mohur/contract';
import { useTranslation } from 'react-i18next';
import { api } from '../lib/api/client';
import { useCan, withFreshMembership } from './membership';
import { keepRecord, useAction, useRecord } from './requests';

export const useSaveBusiness = () =>
  useAction((fields: BusinessFields) => withFreshMembership(api.patch<Business>('/business', fields)));

/** `unfinished` is there for an owner until set-up is done or dismissed. */
export function useSetup() {
  const isOwner = useCan('business.manage');
  const { data, isLoading } = useRecord<SetupProgress>('/setup', { enabled: isOwner });
  const next = setupSteps.find((step) => !data?.done[step]);
  const unfinished = isOwner && data && !data.dismissed && next ? { done: data.done, next } : undefined;
  return { unfinished, isLoading };
}

export const useDismissSetup = () =>
  useAction(async () => keepRecord('/setup', await api.post<SetupProgress>('/setup/dismiss')), {
    spares: () => '/setup',
  });

/** The categories that the app offers, and the name of any. One that came through the API is shown as written. */
export function useBusinessCategories() {
  const { t } = useTranslation();
  const names = new Map(Object.entries(t('business.categoryNames', { returnObjects: true })));
  return { offered: [...names.keys()], nameOf: (category: string) => names.get(category) ?? category };
}
