import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';

import { selectRevision } from '@/lib/store/freshnessSlice';
import { useAppSelector } from '@/lib/store/hooks';

import type { QueryResult } from './types';

interface RequestedState {
  revision: number;
  /** Undefined until the cache has an entry for the query. */
  argumentsKey: string | undefined;
}

/**
 * Refetches `query` when its screen gains focus, and while it has focus whenever its arguments or
 * the store's revision change. Cached data stays visible meanwhile. RTK Query joins a refetch to a
 * request that is already running, so several components can wrap the same query.
 */
export function useFreshQuery<Query extends QueryResult>(query: Query): Query {
  const { isFetching, isUninitialized, originalArgs, refetch } = query;
  const isActive = useIsFocused() && !isUninitialized;
  const revision = useAppSelector((state) => (isActive ? selectRevision(state) : null));
  const argumentsKey = originalArgs === undefined ? undefined : JSON.stringify(originalArgs);
  const requested = useRef<RequestedState | null>(null);

  useEffect(() => {
    const previous = requested.current;
    if (revision === null) {
      requested.current = null;
      return;
    }
    const hasNewRevision = previous !== null && previous.revision !== revision;
    // A running request may predate the change, so the refetch waits for it instead of joining it.
    if (hasNewRevision && isFetching) return;

    const hasNewArguments =
      previous?.argumentsKey !== undefined && previous.argumentsKey !== argumentsKey;
    requested.current = { revision, argumentsKey };
    if (previous === null || hasNewRevision || hasNewArguments) void refetch();
  }, [argumentsKey, isFetching, refetch, revision]);

  return query;
}
