import type { Waiting } from '@mohur/contract';
import { useQuery } from '@tanstack/react-query';
import { api } from '../lib/api/client';
import { useConnection } from '../stores/offline';
import { useCurrentBranch } from './membership';

const pollInterval = 3000;

/** What waits for an answer at the current branch. Polling stops while the app is in the background. */
export function useWaiting({ polls = false } = {}): Waiting | undefined {
  const branchId = useCurrentBranch()?.id;
  const hasNetwork = useConnection((connection) => connection.hasNetwork);
  return useQuery({
    queryKey: ['/waiting', { branchId }],
    queryFn: ({ signal }) => api.get<Waiting>('/waiting', { branchId }, signal),
    enabled: branchId !== undefined && hasNetwork,
    staleTime: 0,
    refetchInterval: polls && pollInterval,
    meta: { background: true },
  }).data;
}
