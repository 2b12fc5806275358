import type { Program, ProgramFields, ProgramStatus, TargetImpact } from '@mohur/contract';
import { api } from '../lib/api/client';
import { useAction, useList, useRecord } from './requests';

export const usePrograms = (params: { branchId?: string; status?: ProgramStatus } = {}) =>
  useList<Program>('/programs', { params });

export const useProgram = (id: string) => useRecord<Program>(`/programs/${id}`);

export const useTargetImpact = (id: string, stampsRequired: number) =>
  useRecord<TargetImpact>(`/programs/${id}/target-impact`, {
    params: { stampsRequired },
    keepsPrevious: true,
  });

export function useSaveProgram(id?: string) {
  return useAction((fields: ProgramFields) =>
    id ? api.patch<Program>(`/programs/${id}`, fields) : api.post<Program>('/programs', fields),
  );
}
