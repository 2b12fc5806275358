import type {
  CreateGroupInput,
  Group,
  GroupMembers,
  GroupRule,
  ListedGroup,
  RuleGroupInput,
} from '@mohur/contract';
import { useQuery } from '@tanstack/react-query';
import { api } from '../lib/api/client';
import { markPathsStale, useAction, useList, useRecord } from './requests';

export const useGroups = (enabled = true) => useList<ListedGroup>('/groups', { enabled });

export const useGroup = (id: string) => useRecord<Group>(`/groups/${id}`);

export const useRulePreview = (rule: GroupRule | undefined) =>
  useRecord<GroupMembers>('/groups/preview', {
    params: rule,
    enabled: rule !== undefined,
    keepsPrevious: true,
  });

export function useSaveGroup(id?: string) {
  return useAction((input: CreateGroupInput) =>
    id ? api.patch<ListedGroup>(`/groups/${id}`, input) : api.post<ListedGroup>('/groups', input),
  );
}

export const useDeleteGroup = (id: string) =>
  useAction(() => api.delete(`/groups/${id}`), { spares: () => `/groups/${id}` });

/** The group with this rule, made if need be. It isn't kept, since the group could be deleted later. */
export function useGroupWithRule(input: RuleGroupInput) {
  return useQuery({
    queryKey: ['group with rule', input.rule],
    async queryFn() {
      const group = await api.post<ListedGroup>('/groups/find-or-create', input);
      markPathsStale(['/groups']);
      return group;
    },
    staleTime: Infinity,
    gcTime: 0,
    meta: { background: true },
  });
}
