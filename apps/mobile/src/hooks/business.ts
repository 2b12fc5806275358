import { setupSteps, type Business, type BusinessFields, type SetupProgress } from '@mohur/contract';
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
