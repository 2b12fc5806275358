import type { ReactNode } from 'react';
import { refusalOf } from '../../lib/api/failures';
import { StaleBanner } from './OfflineBanner';
import { Screen, type ScreenProps } from './Screen';
import { ScrollBody } from './ScrollBody';
import { Skeleton } from './Skeleton';
import { FailedState } from './States';

export interface Readable<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

interface Props<Data> {
  query: Readable<Data>;
  children: (data: Data) => ReactNode;
}

/** Cached data stands in for a failed read, but not for a refused one. */
export const shownData = <Data,>(query: Readable<Data>) => (refusalOf(query.error) ? undefined : query.data);

export function SkeletonOrFailure({ query }: { query: Readable<unknown> }) {
  return query.error ? <FailedState error={query.error} onRetry={query.refetch} /> : <Skeleton />;
}

/** One part of a screen that waits for a query. */
export function QueryView<Data>({ query, children }: Props<Data>) {
  const data = shownData(query);
  if (data === undefined) return <SkeletonOrFailure query={query} />;
  return (
    <>
      <StaleBanner error={query.error} />
      {children(data)}
    </>
  );
}

/** A whole screen that waits for a query. `children` draws its own `Screen`. */
export function QueryScreen<Data>({
  query,
  children,
  ...frame
}: Props<Data> & Omit<ScreenProps, 'children'>) {
  const data = shownData(query);
  if (data !== undefined) return children(data);
  return (
    <Screen {...frame}>
      <ScrollBody>
        <SkeletonOrFailure query={query} />
      </ScrollBody>
    </Screen>
  );
}
