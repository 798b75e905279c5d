import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';

import { baseApi } from '@/lib/api/baseApi';
import { selectRevision } from '@/lib/store/freshnessSlice';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';

import type { QueryResult } from './types';

interface RequestedState {
  revision: number;
  /** Null while the cache has no entry for the query, which its own hook then fetches. */
  cacheKey: string | null;
}

/**
 * Refetches `query` when its screen gains focus, and while it has focus whenever its arguments or
 * the store's revision change. Cached data stays visible meanwhile. RTK Query joins a refetch to a
 * request that is already running, so several components can wrap the same query.
 */
export function useFreshQuery<Query extends QueryResult>(query: Query): Query {
  const { endpointName, isFetching, isUninitialized, originalArgs } = query;
  const dispatch = useAppDispatch();
  const isActive = useIsFocused() && !isUninitialized;
  const revision = useAppSelector((state) => (isActive ? selectRevision(state) : null));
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

    const cacheKey = endpointName ? JSON.stringify([endpointName, originalArgs]) : null;
    const hasNewArguments = Boolean(previous?.cacheKey) && previous?.cacheKey !== cacheKey;
    requested.current = { revision, cacheKey };
    if (cacheKey && (previous === null || hasNewRevision || hasNewArguments)) {
      // Not `query.refetch`: in a child component, this effect runs before the query has subscribed.
      dispatch(
        baseApi.util.prefetch(endpointName as never, originalArgs as never, { force: true }),
      );
    }
  }, [dispatch, endpointName, isFetching, originalArgs, revision]);

  return query;
}
