import type { ErrorCode } from '@mohur/contract';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { isCancel } from 'axios';
import { i18n } from '../../i18n';
import { useConnection } from '../../stores/offline';
import { hideToast, showToast, useToast } from '../../stores/toast';
import { haptics } from '../announcements';
import { describeFailure, isRefusedWith, refusalOf } from './failures';

declare module '@tanstack/react-query' {
  interface Register {
    /** A background query belongs to no screen: it fails quietly, isn't stored, and keeps its own schedule. */
    queryMeta: { background?: boolean };
    /** Refusals that the screen answers itself, in place of a toast. */
    mutationMeta: { handles?: ErrorCode[] };
  }
}

export const cacheLifetime = 7 * 24 * 60 * 60 * 1000;

export const membershipQueryKey = ['/me'];

const answeredByAScreen: ErrorCode[] = ['not_signed_in', 'no_active_business', 'update_needed'];

interface Report {
  retry?: () => Promise<unknown>;
  handled?: ErrorCode[];
  subject?: object;
}

function reportFailure(error: unknown, { retry, handled = [], subject }: Report) {
  if (isCancel(error) || [...answeredByAScreen, ...handled].some((code) => isRefusedWith(error, code)))
    return;
  // A retry that fails is reported here again.
  const onPress = () => void retry?.().catch(() => undefined);
  const action = retry && !refusalOf(error) ? { label: i18n.t('common.retry'), onPress } : undefined;
  showToast({ kind: 'problem', text: describeFailure(error), action, subject });
}

/** Writes whose screen has gone. They get no Retry, which would save what the person walked away from. */
const abandonedWrites = new WeakSet<object>();

const mutationCache = new MutationCache({
  // An older toast's Retry must not outlive the attempt that it belongs to.
  onMutate: hideToast,
  onError(error, input, _result, mutation) {
    haptics.problem();
    const retry = abandonedWrites.has(mutation) ? undefined : () => mutation.execute(input);
    reportFailure(error, { retry, handled: mutation.meta?.handles, subject: mutation });
  },
});

mutationCache.subscribe((event) => {
  if (event.type !== 'observerRemoved') return;
  abandonedWrites.add(event.mutation);
  const { message } = useToast.getState();
  if (message?.action && message.subject === event.mutation) hideToast();
});

export const queryClient: QueryClient = new QueryClient({
  // 'always' stops the library from holding requests back offline and sending them later by itself.
  defaultOptions: {
    queries: {
      networkMode: 'always',
      retry: false,
      refetchOnReconnect: true,
      staleTime: 10_000,
      gcTime: cacheLifetime,
    },
    mutations: { networkMode: 'always', retry: false, gcTime: 0 },
  },
  queryCache: new QueryCache({
    onError(error, query) {
      if (query.meta?.background || !useConnection.getState().hasNetwork) return;
      reportFailure(error, { retry: () => queryClient.refetchQueries({ type: 'active' }) });
    },
  }),
  mutationCache,
});
