import type { ErrorCode, Page } from '@mohur/contract';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { api } from '../lib/api/client';
import { refusalOf } from '../lib/api/failures';
import { queryClient } from '../lib/api/query-client';

interface ReadOptions {
  params?: object;
  enabled?: boolean;
  /** Shows the last answer while the next loads, as a search should. */
  keepsPrevious?: boolean;
}

function useReadOptions(path: string, { params = {}, enabled = true, keepsPrevious = false }: ReadOptions) {
  // A screen that is out of sight neither fetches nor renders, and catches up when it's shown again.
  const subscribed = useIsFocused();
  return {
    queryKey: [path, params],
    enabled,
    subscribed,
    placeholderData: keepsPrevious ? keepPreviousData : undefined,
  };
}

export function useRecord<Answer>(path: string, options: ReadOptions = {}) {
  return useQuery({
    ...useReadOptions(path, options),
    queryFn: ({ signal }) => api.get<Answer>(path, options.params, signal),
  });
}

const allItems = <Item>(list: InfiniteData<Page<Item>>) => list.pages.flatMap((page) => page.items);

export function useList<Item>(path: string, options: ReadOptions = {}) {
  return useInfiniteQuery({
    ...useReadOptions(path, options),
    queryFn: ({ pageParam, signal }) =>
      api.get<Page<Item>>(path, { ...options.params, cursor: pageParam }, signal),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: allItems<Item>,
  });
}

/** Puts a record from a write's answer where `useRecord(path)` finds it. */
export function keepRecord<Answer>(path: string, record: Answer): Answer {
  queryClient.setQueryData([path, {}], record);
  return record;
}

interface ActionOptions<Result, Input> {
  /** A path that needn't be read again, because the action kept or deleted its record. */
  spares?: (result: Result, input: Input) => string;
  handles?: ErrorCode[];
}

export function markPathsStale(prefixes: string[]) {
  void queryClient.invalidateQueries({
    predicate: ({ queryKey: [path] }) => prefixes.some((prefix) => String(path).startsWith(prefix)),
  });
}

function markStale(sparedPath?: string) {
  void queryClient.invalidateQueries({
    predicate: ({ meta, queryKey }) => !meta?.background && queryKey[0] !== sparedPath,
  });
}

/**
 * A write. Afterwards everything cached counts as stale, so no list can be forgotten; only the screen
 * in view reads again. A refusal does the same, since it often means that the screen was out of date.
 */
export function useAction<Result, Input = void>(
  send: (input: Input) => Promise<Result>,
  { spares, handles }: ActionOptions<Result, Input> = {},
) {
  return useMutation({
    mutationFn: (input: Input) => send(input),
    meta: { handles },
    onSuccess: (result, input) => markStale(spares?.(result, input)),
    onError: (error) => refusalOf(error) && markStale(),
  });
}

/** Posts with an idempotency key that is kept until the server answers, so a retry can't act twice. */
export function usePostOnce() {
  const [unansweredKeys] = useState(() => new Map<string, string>());

  return async <Answer>(path: string, body: object) => {
    const request = JSON.stringify([path, body]);
    const key = unansweredKeys.get(request) ?? randomUUID();
    unansweredKeys.set(request, key);
    try {
      const answer = await api.post<Answer>(path, body, key);
      unansweredKeys.delete(request);
      return answer;
    } catch (error) {
      if (refusalOf(error)) unansweredKeys.delete(request);
      throw error;
    }
  };
}

/** Sends files, and follows the share of the latest one that has gone. */
export function useUpload() {
  const [progress, setProgress] = useState(0);
  function send<Answer>(path: string, form: FormData, key?: string) {
    setProgress(0);
    return api.upload<Answer>(path, form, setProgress, key);
  }
  return { send, progress };
}
