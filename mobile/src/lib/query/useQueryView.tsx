import type { ReactNode } from 'react';

import { Skeleton, SkeletonHeading, SkeletonRows } from '@/components';
import { isRefusal, toRequestError, type RequestError } from '@/lib/api/errors';
import { useIsOnline } from '@/lib/store/useIsOnline';

import { QueryErrorState } from './QueryErrorState';
import { QueryStatusBanner } from './QueryStatusBanner';
import type { QueryResult } from './types';
import { useFreshQuery } from './useFreshQuery';

export interface QueryViewOptions<Data> {
  query: QueryResult<Data>;
  /** A `Skeleton` in the shape of the content. */
  skeleton?: ReactNode;
  /** Replaces the error state for an expected error, such as a 404; return undefined for others. */
  renderError?: (error: RequestError) => ReactNode;
  /** Shows the previous arguments' data while the new ones load, as when typing a search. */
  keepPreviousData?: boolean;
}

interface QueryView<Data> {
  data: Data | undefined;
  /** The skeleton or error state to show while `data` is undefined. */
  placeholder: ReactNode;
  /** Explains cached `data` that could not be updated; otherwise null. */
  banner: ReactNode;
  onRefresh: () => Promise<unknown>;
}

const DEFAULT_SKELETON = (
  <Skeleton>
    <SkeletonHeading />
    <SkeletonRows />
  </Skeleton>
);

/** Keeps `query` fresh, and returns what a screen shows for its current state. */
export function useQueryView<Data>({
  query,
  skeleton = DEFAULT_SKELETON,
  renderError,
  keepPreviousData = false,
}: QueryViewOptions<Data>): QueryView<Data> {
  useFreshQuery(query);
  const isOnline = useIsOnline();
  const error = query.error ? toRequestError(query.error) : undefined;
  const cachedData = keepPreviousData && !error ? query.data : query.currentData;
  // Cached data outlasts a failure, but not a refusal: the resource is gone or forbidden.
  const data = isRefusal(error) ? undefined : cachedData;
  const isOutdated = data !== undefined && (!isOnline || error !== undefined);
  const onRefresh = async () => !query.isUninitialized && query.refetch();

  const placeholder = error
    ? (renderError?.(error) ?? <QueryErrorState error={error} onRetry={onRefresh} />)
    : skeleton;

  return {
    data,
    placeholder,
    banner: isOutdated ? <QueryStatusBanner query={query} /> : null,
    onRefresh,
  };
}

/** Stacks a screen's own banner under the status banner. Null when both are absent. */
export function joinBanners(statusBanner: ReactNode, screenBanner: ReactNode): ReactNode {
  if (!statusBanner && !screenBanner) return null;
  return (
    <>
      {statusBanner}
      {screenBanner}
    </>
  );
}
