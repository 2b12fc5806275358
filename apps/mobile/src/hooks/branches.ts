import { mostBranches, type Branch, type BranchFields, type TimeZones } from '@mohur/contract';
import { api } from '../lib/api/client';
import { withFreshMembership } from './membership';
import { useAction, useList, useRecord } from './requests';

export const useBranches = () => useList<Branch>('/branches', { params: { limit: mostBranches } });

export const useBranch = (id: string) => useRecord<Branch>(`/branches/${id}`);

export const useTimeZones = () => useRecord<TimeZones>('/time-zones');

export function useSaveBranch(id?: string) {
  return useAction((fields: Partial<BranchFields>) =>
    withFreshMembership(
      id ? api.patch<Branch>(`/branches/${id}`, fields) : api.post<Branch>('/branches', fields),
    ),
  );
}
