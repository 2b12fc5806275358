import type { OnlineOrdering, UpdateOrderingInput } from '@mohur/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { api } from '../lib/api/client';
import { keepRecord } from './requests';

const orderingPath = (branchId: string) => `/branches/${branchId}/ordering`;

/** Read again now and then, because pauses end and branches close with nobody touching anything. */
export function useOrdering(branchId: string): OnlineOrdering | undefined {
  const path = orderingPath(branchId);
  return useQuery({
    queryKey: [path, {}],
    queryFn: ({ signal }) => api.get<OnlineOrdering>(path, {}, signal),
    subscribed: useIsFocused(),
    staleTime: 0,
    refetchInterval: 30_000,
    meta: { background: true },
  }).data;
}

export function useChangeOrdering(branchId: string) {
  const path = orderingPath(branchId);
  return useMutation({
    mutationFn: async (input: UpdateOrderingInput) =>
      keepRecord(path, await api.patch<OnlineOrdering>(path, input)),
  });
}
