import { mostBranches, type Branch, type BranchFields, type TimeZones } from '@mohur/contract';
import { useTranslation } from 'react-i18next';
import { api } from '../lib/api/client';
import { withFreshMembership } from './membership';
import { useAction, useList, useRecord } from './requests';

export const useBranches = () => useList<Branch>('/branches', { params: { limit: mostBranches } });

export const useBranch = (id: string) => useRecord<Branch>(`/branches/${id}`);

export const useTimeZones = () => useRecord<TimeZones>('/time-zones');

/** `America/New_York` is New York, in America. A place that the catalogue lacks keeps its English name. */
export function usePlaceOfZone() {
  const { t } = useTranslation();
  const localNames: Record<string, string> = t('timeZonePlaces', { returnObjects: true });
  return (zone: string) => {
    const parts = zone.split('/').map((part) => localNames[part] ?? part.replaceAll('_', ' '));
    return { city: parts.at(-1) ?? zone, region: parts.at(-2) };
  };
}

export function useSaveBranch(id?: string) {
  return useAction((fields: Partial<BranchFields>) =>
    withFreshMembership(
      id ? api.patch<Branch>(`/branches/${id}`, fields) : api.post<Branch>('/branches', fields),
    ),
  );
}
