import type { CreateResourceInput, Resource } from '@mohur/contract';
import { api } from '../lib/api/client';
import { useAction, useList, useRecord } from './requests';

export const useResources = (branchId: string) => useList<Resource>('/resources', { params: { branchId } });

export const useResource = (id: string) => useRecord<Resource>(`/resources/${id}`);

export function useSaveResource(id?: string) {
  return useAction((input: CreateResourceInput) =>
    id ? api.patch<Resource>(`/resources/${id}`, input) : api.post<Resource>('/resources', input),
  );
}

export function useDeleteResource(id: string) {
  const path = `/resources/${id}`;
  return useAction(() => api.delete(path), { spares: () => path });
}
